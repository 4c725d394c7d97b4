import { onTestFinished } from 'vitest';
import { PASSWORD, registration } from '../../server/test/client';
import { createAuth } from '../src/features/auth/auth';
import { createAccounts } from '../src/services/accounts';
import { createHttp } from '../src/services/http';
import { memoryFiles, memoryStore } from './memory-storage';
import { forwardRequest } from './networks';

const READ_METHODS = ['getItem', 'readText', 'uriOf', 'namesIn'];
const WRITE_METHODS = ['setItem', 'removeItem', 'write', 'remove', 'removeDirectory'];

/** Returns a `diskHook` that fails every `operation` ('read' or 'write') on a path containing `pathSubstring`. */
export function failDiskAccess(operation, pathSubstring) {
  return (actualOperation, path) => {
    if (actualOperation === operation && path.includes(pathSubstring)) {
      throw new Error(`Injected ${operation} error for ${path}`);
    }
  };
}

/**
 * The app without its screens, on in-memory storage that survives `kill`. A test injects faults by assigning
 * `network`, `clockSkewMs` and `diskHook`, which is awaited before each storage access.
 */
export function createPhone(server, billing = null) {
  const phone = {
    storage: memoryStore(),
    secrets: memoryStore(),
    files: memoryFiles(),
    network: forwardRequest,
    diskHook: null,
    clockSkewMs: 0,
    requests: [],
    auth: null,
    accounts: null,
    now: () => new Date(server.context.clock().getTime() + phone.clockSkewMs),
    get authState() {
      return phone.auth?.state.getState();
    },
    get learner() {
      return phone.authState?.learner;
    },
    get state() {
      return phone.learner.records.state.getState();
    },
    getRequests: (routePrefix) => phone.requests.filter(({ route }) => route.startsWith(routePrefix)),
    sync: () => phone.learner.sync.flush(),
    kill() {
      const { learner } = phone;
      phone.auth = null;
      // Only stops the timers: the killed instance can no longer write or send.
      learner?.close();
    },
    async restart() {
      phone.kill();
      launchApp();
      await phone.auth.start();
    },
    async register() {
      await phone.auth.startSession(await phone.accounts.register(registration()));
      await phone.sync();
      return phone;
    },
    async signIn(email) {
      await phone.auth.startSession(await phone.accounts.login({ email, password: PASSWORD }));
      await phone.sync();
      return phone;
    },
    signOut: () => phone.auth.signOut(phone.learner),
  };

  function launchApp() {
    function assertRunning() {
      if (phone.auth !== auth) throw new Error('I/O by an app instance after kill()');
    }
    function wrapStore(store) {
      const wrapped = { ...store };
      for (const method of [...READ_METHODS, ...WRITE_METHODS]) {
        wrapped[method] = async (path, content) => {
          assertRunning();
          await phone.diskHook?.(READ_METHODS.includes(method) ? 'read' : 'write', path, content);
          assertRunning();
          return store[method](path, content);
        };
      }
      return wrapped;
    }
    const http = createHttp(server.apiUrl, async (fetchRequest) => {
      const { url, method, headers } = fetchRequest;
      const body = (await fetchRequest.text()) || undefined;
      assertRunning();
      const request = { route: `${method} ${new URL(url).pathname}`, headers, body };
      phone.requests.push(request);
      return phone.network(() => fetch(url, { method, headers, body }), request);
    });
    const [storage, secrets, files] = [phone.storage, phone.secrets, phone.files].map(wrapStore);
    const accounts = createAccounts(http);
    const auth = createAuth({ http, accounts, storage, secrets, files, billing }, phone.now);
    Object.assign(phone, { auth, accounts });
  }

  launchApp();
  onTestFinished(phone.kill);
  return phone;
}
