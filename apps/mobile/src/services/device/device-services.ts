import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { DeviceServices } from '../services';
import { deviceFiles } from './device-files';
import { deviceReminders } from './device-reminders';
import { deviceSecrets } from './device-secrets';
import { DevicePicker } from './DevicePicker';

export const deviceServices: DeviceServices = {
  secrets: deviceSecrets,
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
