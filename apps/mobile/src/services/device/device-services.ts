import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { DeviceServices } from '../services';
import { deviceFiles } from './device-files';
import { deviceReminders } from './device-reminders';
import { DevicePicker } from './DevicePicker';

export const deviceServices: DeviceServices = {
  secrets: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  files: deviceFiles,
  reminders: deviceReminders,
  Picker: DevicePicker,
  openSystemSettings: () => Linking.openSettings(),
  async shareJsonFile(uri) {
    await shareAsync(uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
      dialogTitle: 'Daten speichern',
    });
  },
};
