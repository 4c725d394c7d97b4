import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '@stationsklar/mobile/src/services/services';
import { SWITCHES } from '../switches';
import { browserFiles } from './browser-files';
import { BrowserPicker } from './BrowserPicker';

const isAllowed = async (): Promise<boolean> => localStorage.getItem(SWITCHES.notifications) === 'granted';

/** Stand-ins for what only a phone has. */
export const browserServices: DeviceServices = {
  secrets: AsyncStorage,
  files: browserFiles,
  Picker: BrowserPicker,
  reminders: {
    isAllowed,
    askPermission() {
      localStorage.setItem(SWITCHES.notifications, localStorage.getItem(SWITCHES.notifications) ?? 'granted');
      return isAllowed();
    },
    schedule: async (reminder) => localStorage.setItem(SWITCHES.reminder, JSON.stringify(reminder)),
    cancel: async () => localStorage.removeItem(SWITCHES.reminder),
  },
  openSystemSettings: async () => alert('Auf einem Handy öffnen sich jetzt die Systemeinstellungen.'),
  async shareJsonFile(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: 'stationsklar-daten.json' }).click();
  },
};
