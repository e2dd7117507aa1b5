import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.fodderdistribution.app';
const RED = '#ab1e24';
const BLUSH = '#fff3f4';

// The server has the web build under /app/. Expo would put a base URL into the
// phones' links and asset paths too, so only `export --platform web` gets it.
const isWebExport = process.argv.join(' ').includes('export --platform web');

const config: ExpoConfig = {
  name: 'Fodder',
  slug: 'fodder',
  scheme: 'fodder',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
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
  ],
  experiments: isWebExport ? { baseUrl: '/app' } : {},
};

export default config;
