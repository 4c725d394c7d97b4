import { createApp } from '@stationsklar/mobile/src/create-app';
import { deviceServices } from '@stationsklar/mobile/src/services/device/device-services';
import { createPortableServices } from '@stationsklar/mobile/src/services/portable-services';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { browserServices } from './browser-services';
import { createLocalBilling } from './local-billing';

// Unlike a value in the app config, this one is not held in Metro's cache from one `npm run dev` to the next.
const portable = createPortableServices(String(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(
  createApp({
    ...portable,
    ...(Platform.OS === 'web' ? browserServices : deviceServices),
    billing: createLocalBilling(portable.storage),
  }),
);
