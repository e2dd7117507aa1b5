import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const Marker = (props: object) => <View testID="marker" {...props} />;

export default function MapView(props: object) {
  return <View testID="google map" {...props} />;
}
