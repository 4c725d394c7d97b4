import app from '@stationsklar/mobile/app.json';
import type { ExpoConfig } from 'expo/config';

const ASSETS = '../apps/mobile/assets';
const release: ExpoConfig = JSON.parse(JSON.stringify(app.expo).replaceAll('./assets', ASSETS));

export default {
  ...release,
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'de', favicon: `${ASSETS}/favicon.png` },
} satisfies ExpoConfig;
