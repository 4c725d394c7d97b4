import { gzipSync } from 'node:zlib';
import { ERROR_STATUS, errorBodySchema, MAX_BODY_BYTES } from '@stationsklar/core';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { startApi } from '../../test/api';
import { PASSWORD, refusal, registration } from '../../test/client';
import { oneOfEach } from '../../test/records';
import { createApp } from '../server';

const api = await startApi();

/** Read from the app itself, so that a new route is tried with no change here. */
const routesOf = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route ? `${route.stack[0].method.toUpperCase()} ${route.path}` : routesOf(handle),
  );
const ROUTES = routesOf(createApp(api.context).router);
const takesBody = (route) => !route.startsWith('GET');

const awkwardText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    'abcdefg\0',
    '\ud800'.repeat(8),
    '__proto__',
    "' or 1=1 --",
    '9'.repeat(20),
    'x'.repeat(200_000),
  ),
  fc.constantFrom(
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '9999-12-31T23:59:59-23:59',
  ),
);
const awkwardValue = fc.oneof(
  awkwardText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, -1, 0.5, 2 ** 31, 1e308, [], {}),
);

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[key], ...pathsIn(value[key]).map((path) => [key, ...path])])
    : [];

const withValueAt = (target, [key, ...path], value) =>
  Object.assign(structuredClone(target), {
    [key]: path.length > 0 ? withValueAt(target[key], path, value) : value,
  });

/** A body that is right but for one field gets past the first checks, which a random one seldom does. */
function almostValidBody(route, { email, refreshToken }) {
  const valid = {
    'PUT /sync': { ...oneOfEach(), cursor: '0' },
    'POST /auth/register': registration(),
    'POST /auth/login': { email, password: PASSWORD },
    'POST /auth/reset': { email },
    'POST /auth/reset/confirm': { email, code: '12345678', password: PASSWORD },
    'POST /account/password': { currentPassword: 'wrong', newPassword: PASSWORD },
    'POST /institution/redeem': { code: 'FALSCH24' },
    'POST /billing/receipts': { receipt: 'made up' },
  }[route] ?? { refreshToken };
  return fc
    .tuple(fc.constantFrom(...pathsIn(valid)), awkwardValue)
    .map(([path, value]) => withValueAt(valid, path, value));
}

const brokenBytes = fc
  .oneof(
    fc.uint8Array(),
    fc.constantFrom('{"email":', '['.repeat(50_000) + ']'.repeat(50_000), ' '.repeat(MAX_BODY_BYTES + 1)),
  )
  .map((bytes) => Buffer.from(bytes));

const pathSegment = fc.oneof(
  fc.constantFrom('frei', 'clip-shared'),
  fc.constantFrom('%', '%00', '%ff', '%ED%A0%80', 'x'.repeat(5000)),
  fc.string({ unit: 'grapheme' }).map(encodeURIComponent),
);

const oddHeaders = fc.constantFrom(
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=nonsense' },
  { 'Content-Type': ';;' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'nonsense' },
  { 'Accept-Encoding': '*;q=0' },
  { Range: 'bytes=99999-' },
  { 'If-Match': '"other"' },
  { Authorization: 'Bearer a.b.c' },
);

test('the routes are found', () => {
  expect(ROUTES).toEqual(expect.arrayContaining(['PUT /sync', 'GET /media/:audioKey', 'GET /health']));
});

test.each(ROUTES.filter((route) => !/ \/(auth\/|health)/.test(route)))('%s needs a token', async (route) => {
  expect(await api.call(route.replace(/:\w+/, 'frei'))).toMatchObject(refusal('unauthorized'));
});

test.each(ROUTES)('%s never fails on malformed or oversized input', async (route) => {
  const phone = await api.register();
  const bodies = takesBody(route)
    ? fc.oneof({ weight: 4, arbitrary: almostValidBody(route, phone) }, awkwardValue, brokenBytes)
    : fc.constant(undefined);

  const neverFails = fc.asyncProperty(
    pathSegment,
    bodies,
    fc.option(oddHeaders, { freq: 2, nil: {} }),
    async (segment, body, headers) => {
      // A rate limit would shield the route from the input.
      await api.query('delete from rate_limits');
      const answer = await phone.call(
        route.replace(/:\w+/, () => segment),
        body,
        headers,
      );
      expect(answer.status).toBeLessThan(500);
      if (answer.status >= 400)
        expect(ERROR_STATUS[errorBodySchema.parse(answer.body).error.code]).toBe(answer.status);
    },
  );
  await fc.assert(neverFails, { seed: 7, numRuns: route === 'PUT /sync' ? 300 : 50 });
});

test.each([
  ['too_large', /1048576 bytes/, gzipSync(' '.repeat(2 * MAX_BODY_BYTES)), { 'Content-Encoding': 'gzip' }],
  ['invalid_request', /valid JSON/, Buffer.from('{"email":'), {}],
  ['invalid_request', /application\/json/, registration(), { 'Content-Type': 'text/plain' }],
  ['invalid_request', /^email/, registration({ email: 'a@example.org\r\nBcc: b@example.org' }), {}],
  ['invalid_request', /^disclaimerAcceptedAt/, registration({ disclaimerAcceptedAt: undefined }), {}],
  [
    'invalid_request',
    /^disclaimerAcceptedAt/,
    registration({ disclaimerAcceptedAt: '0000-01-01T00:00:00Z' }),
    {},
  ],
])('%s names its cause: %s', async (code, cause, body, headers) => {
  const answer = await api.call('POST /auth/register', body, headers);
  expect(answer).toMatchObject(refusal(code));
  expect(answer.body.error.message).toMatch(cause);
});
