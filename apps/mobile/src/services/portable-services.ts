import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, configure } from '@react-native-community/netinfo';

import { createAccounts } from './accounts';
import { createHttp } from './http';
import { createPlayer } from './player';
import type { PortableServices } from './services';

export function createPortableServices(apiUrl: string): PortableServices {
  const http = createHttp(apiUrl);
  // Left alone, NetInfo would probe an address of Google's.
  configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async (response) => response.ok });
  return {
    http,
    accounts: createAccounts(http),
    storage: AsyncStorage,
    player: createPlayer(),
    watchConnection: (listener) =>
      addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
