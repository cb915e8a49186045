import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ordering Queue',
  slug: 'restaurant-ordering-queue',
  scheme: 'roq',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: '/app' },
};

export default config;
