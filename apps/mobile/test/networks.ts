// A network is a function `(send, request) => Response` between the app and the server.
// `send` forwards the request to the server.

export const forwardRequest = (send) => send();

/** Throws a plain `Error`, as React Native's fetch does. */
export async function dropRequest() {
  throw new Error('Network request failed');
}

export async function dropResponse(send) {
  await (await send()).arrayBuffer();
  return dropRequest();
}

export async function duplicateRequest(send) {
  const [first, second] = await Promise.all([send(), send()]);
  await first.arrayBuffer();
  return second;
}

export async function truncateResponse(send) {
  const response = await send();
  const bytes = await response.arrayBuffer();
  return new Response(bytes.slice(0, bytes.byteLength / 2), response);
}

export function respondWith(body, contentType, status = 200) {
  return async () => new Response(body, { status, headers: { 'content-type': contentType } });
}

export const returnPortalPage = respondWith('<html>Willkommen im Klinik-WLAN</html>', 'text/html');
export const returnProxy401 = respondWith('<html>Bitte anmelden</html>', 'text/html', 401);
export const returnServerError = respondWith(
  '{"error":{"code":"internal","message":""}}',
  'application/json',
  500,
);

/** Applies `network` to the routes that start with `routePrefix`, and forwards all other requests. */
export function interceptRoute(routePrefix, network) {
  return (send, request) => (request.route.startsWith(routePrefix) ? network(send, request) : send());
}

/** `gate.network` withholds responses until `gate.open()`. `gate.reached` resolves at the first one. */
export function createResponseGate() {
  let resolveReached, resolveOpened;
  const reached = new Promise((resolve) => (resolveReached = resolve));
  const opened = new Promise((resolve) => (resolveOpened = resolve));
  async function withholdResponse(send) {
    const response = await send();
    resolveReached();
    await opened;
    return response;
  }
  return { network: withholdResponse, reached, open: resolveOpened };
}
