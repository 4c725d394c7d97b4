import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

export interface Listener {
  url: string;
  /** Takes no new request and finishes those in flight. */
  close(): Promise<void>;
}

const GRACE_MS = 20_000;
// Longer than a proxy's usual minute, so that the proxy never reuses a connection that is just closing.
const KEEP_ALIVE_MS = 65_000;

export async function listen(handler: RequestListener, port: number, host: string): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, handler);
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      const sweeper = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(sweeper);
      clearTimeout(deadline);
    },
  };
}
