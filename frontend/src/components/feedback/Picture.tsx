import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { radius, tints } from '@/styles/theme';

interface PictureProps {
  uri: string;
  label: string;
  height: number;
}

export function Picture({ uri, label, height }: PictureProps): ReactElement {
  return (
    <Image
      accessibilityLabel={label}
      source={{ uri }}
      resizeMode="contain"
      style={[styles.picture, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    borderRadius: radius.tile,
    backgroundColor: tints.closed.line,
  },
});
