process.env.EXPO_PUBLIC_API_URL ??= 'https://fodder.test';

// The FormData that a phone has, which jest-expo leaves out.
globalThis.FormData = jest
  .requireActual('expo/src/winter/FormData')
  .installFormDataPatch(
    require('react-native/Libraries/Network/FormData').default,
  );
