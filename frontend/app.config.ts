import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fodder',
  slug: 'fodder',
  scheme: 'fodder',
  version: '0.1.0',
  plugins: ['expo-router'],
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
