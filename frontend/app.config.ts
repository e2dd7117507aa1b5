import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.fodderdistribution.app';
const RED = '#ab1e24';
const BLUSH = '#fff3f4';

// The server has the web build under /app/. Expo would put a base URL into the
// phones' links and asset paths too, so only `export --platform web` gets it.
const isWebExport = process.argv.join(' ').includes('export --platform web');

const mapsKey = process.env.GOOGLE_MAPS_API_KEY as string | undefined;

/** What iOS shows with each question. Android words its own. */
const REASONS = {
  en: {
    camera:
      'The camera takes the fodder photo and the bill photo that prove a delivery.',
    photos: 'You can choose a picture to send with a bug report or an enquiry.',
    location:
      'Your location marks where delivery photos were taken, and shows the supervisor where a delivery is.',
    background:
      'While a delivery is on its way, the supervisor can see where it is even with the app closed. This stops when it is delivered.',
  },
  gu: {
    camera: 'ડિલિવરીના પુરાવા માટે ઘાસચારાનો અને બિલનો ફોટો પાડવા કૅમેરા જોઈએ છે.',
    photos: 'ખામી કે પૂછપરછ સાથે મોકલવા માટે તમે ફોટો પસંદ કરી શકો છો.',
    location:
      'ફોટો ક્યાં પાડ્યો તે નોંધવા અને ડિલિવરી ક્યાં પહોંચી તે સુપરવાઇઝરને બતાવવા લોકેશન જોઈએ છે.',
    background:
      'ડિલિવરી રસ્તામાં હોય ત્યારે ઍપ બંધ હોય તો પણ સુપરવાઇઝર તે ક્યાં છે તે જોઈ શકે છે. ડિલિવરી પહોંચે એટલે આ બંધ થાય છે.',
  },
};

function infoStrings(reasons: typeof REASONS.en): Record<string, string> {
  return {
    NSCameraUsageDescription: reasons.camera,
    NSPhotoLibraryUsageDescription: reasons.photos,
    NSLocationWhenInUseUsageDescription: reasons.location,
    NSLocationAlwaysUsageDescription: reasons.background,
    NSLocationAlwaysAndWhenInUseUsageDescription: reasons.background,
  };
}

const config: ExpoConfig = {
  name: 'Fodder',
  slug: 'fodder',
  scheme: 'fodder',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: {
    en: { ios: infoStrings(REASONS.en) },
    gu: { ios: infoStrings(REASONS.gu) },
  },
  ios: { bundleIdentifier: APP_ID, infoPlist: infoStrings(REASONS.en) },
  android: {
    package: APP_ID,
    // The cache holds delivery codes, which must not leave the phone.
    allowBackup: false,
    // Android refuses a job that outlasts a restart without this.
    permissions: [
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
    ],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: RED,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: RED },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    ['expo-localization', { supportedLocales: ['en', 'gu'] }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 120, backgroundColor: BLUSH },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: RED }],
    'expo-background-task',
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey },
    ],
  ],
  extra: { hasMapsKey: Boolean(mapsKey) },
  experiments: isWebExport ? { baseUrl: '/app' } : {},
};

export default config;
