import { createApp } from '@stationsklar/mobile/src/create-app';
import { deviceServices } from '@stationsklar/mobile/src/services/device/device-services';
import { createPortableServices } from '@stationsklar/mobile/src/services/portable-services';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { browserServices } from './browser-services';
import { createLocalBilling } from './local-billing';

// Removes inactive tabs from the layout in a browser too, as is the default on iOS and Android.
enableScreens();

// Unlike a value in the app config, this one is not held in Metro's cache from one `npm run dev` to the next.
const portable = createPortableServices(String(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(
  createApp({
    ...portable,
    ...(Platform.OS === 'web' ? browserServices : deviceServices),
    billing: createLocalBilling(portable.storage),
  }),
);
