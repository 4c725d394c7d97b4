import { createContext, type ComponentType } from 'react';
import type { PickerProps } from '../components/PickerPanel';
import { useProvided } from '../lib/use-provided';
import type { Accounts } from './accounts';
import type { Billing } from './billing';
import type { Http } from './http';
import type { Player } from './player';
import type { Reminders } from './reminders';
import type { Files, KeyValueStore } from './storage';

/** What runs the same on phones and in the browser. */
export interface PortableServices {
  http: Http;
  accounts: Accounts;
  storage: KeyValueStore;
  player: Player;
  /** Reports when the device gains or loses its connection. Returns the way to stop. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}

/** What only a phone has. */
export interface DeviceServices {
  secrets: KeyValueStore;
  files: Files;
  reminders: Reminders;
  /** Open for as long as it is mounted. */
  Picker: ComponentType<PickerProps>;
  openSystemSettings(): Promise<void>;
  /** Offers a file that `files` wrote to other apps. */
  shareJsonFile(uri: string): Promise<void>;
}

export interface Services extends PortableServices, DeviceServices {
  billing: Billing | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext, 'services');
}
