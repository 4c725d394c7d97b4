import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from './src/create-app';
import { deviceServices } from './src/services/device/device-services';
import { createPortableServices } from './src/services/portable-services';

const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

registerRootComponent(createApp({ ...createPortableServices(apiUrl), ...deviceServices, billing: null }));
