import { randomUUID } from 'node:crypto';
import { ERROR_STATUS, signInSchema, syncResponseSchema } from '@stationsklar/core';

export const PASSWORD = 'Frühdienst 6:00';

/** For `toMatchObject`: an error answer with this code and its status. */
export const refusal = (code) => ({ status: ERROR_STATUS[code], body: { error: { code } } });

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** How many answers had each error code, or `ok`. */
export function tally(answers) {
  const counts = {};
  for (const outcome of answers.map(({ body }) => body?.error?.code ?? 'ok'))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Calls the API as `call('POST /auth/login', body)`. A Buffer is sent as it is, anything else as JSON. */
export function clientOf(url, accessToken?) {
  return async (route, body?, headers = {}) => {
    const [method, path] = route.split(' ');
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: isJson ? JSON.parse(text) : undefined,
    };
  };
}

export const registration = (fields = {}) => ({
  email: `${randomUUID()}@example.org`,
  password: PASSWORD,
  disclaimerAcceptedAt: '2027-01-07T09:00:00.000Z',
  ...fields,
});

/** A signed-in device, from any answer that signs in. */
export function deviceOf(url, answer) {
  const signIn = signInSchema.parse(answer.body);
  const call = clientOf(url, signIn.accessToken);
  const sync = async (request = {}) => syncResponseSchema.parse((await call('PUT /sync', request)).body);
  return { ...signIn, id: signIn.profile.id, email: signIn.profile.email, call, sync };
}

export async function registerAt(url, fields?) {
  return deviceOf(url, await clientOf(url)('POST /auth/register', registration(fields)));
}
