import { QueryClient } from '@tanstack/react-query';
import type { Http } from '../../services/http';
import type { Services } from '../../services/services';
import type { Credentials } from '../auth/credentials';
import { createTokenManager, type SignOutReason, type TokenManager } from '../auth/token-manager';
import { openLibrary, type Library } from '../course/library';
import { createPurchases, type Purchases } from '../paywall/purchases';
import { openRecordStore, type RecordStore } from '../records/record-store';
import { createSyncScheduler, type SyncScheduler } from '../sync/sync-scheduler';
import { createAccountData, type AccountData } from './account-data';

/** Everything that belongs to the signed-in account. Nothing of it outlives the sign-in. */
export interface Learner {
  email: string;
  api: Http;
  tokens: TokenManager;
  data: AccountData;
  records: RecordStore;
  sync: SyncScheduler;
  library: Library;
  /** `null` where the app was built without a store. */
  purchases: Purchases | null;
  queries: QueryClient;
  /** Does all that waited for a connection. Never rejects. */
  catchUp(): Promise<void>;
  /** Resolves when nothing is written for this account any more. */
  close(): Promise<void>;
}

export type LearnerServices = Pick<
  Services,
  'http' | 'accounts' | 'secrets' | 'storage' | 'files' | 'billing'
>;

interface Options {
  onRejected: (reason: SignOutReason) => void;
  now: () => Date;
}

/** Reads from the device only, so that the app starts without a connection. */
export async function openLearner(
  credentials: Credentials,
  services: LearnerServices,
  { onRejected, now }: Options,
): Promise<Learner> {
  const tokens = createTokenManager(credentials, { ...services, onRejected });
  const api: Http = (call) => tokens.sendRequest((token) => services.http({ ...call, token }));
  const data = createAccountData(credentials.userId, services);
  const [records, library] = await Promise.all([openRecordStore(data, now), openLibrary(api, data)]);
  const sync = createSyncScheduler({ api, data, records, now });
  const purchases = services.billing && createPurchases({ billing: services.billing, api, data, records });
  // Most queries read the disk first, so they must run offline too. What a screen loaded stays as it is until it closes.
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  return {
    email: credentials.email,
    api,
    tokens,
    data,
    records,
    sync,
    library,
    purchases,
    queries,
    async catchUp() {
      await Promise.allSettled([
        sync.flush(),
        library.refresh(),
        purchases?.deliverPending(),
        queries.refetchQueries({ predicate: (query) => query.state.status === 'error' }),
      ]);
    },
    async close() {
      tokens.releaseTokens();
      await Promise.all([sync.stop(), library.downloads.stop()]);
      await records.save();
    },
  };
}
