import { ERROR_STATUS, packChanges } from '@stationsklar/core';
import { Failure } from '../src/lib/failure';
import { createMemoryAccounts } from './memory-accounts';
import { CONTENT, EXAMS, LISTING } from './memory-course';

export const INSTITUTION_CODE = 'PFLEGE27';

const ENTITLEMENT = {
  source: 'institution',
  productId: null,
  institutionId: 'klinik',
  institutionName: 'Klinik am Park',
  expiresAt: null,
  active: true,
};

/** In-memory API that serves the sample course. It acknowledges every sync and stores no records. */
export function createMemoryServer() {
  const { accounts, getUser } = createMemoryAccounts();

  async function handleRequest(request: Request) {
    const user = getUser(request.headers.get('authorization')?.replace('Bearer ', ''));
    const [, route, id] = new URL(request.url).pathname.split('/');
    switch (route) {
      case 'modules':
        return Response.json(id ? CONTENT[id] : LISTING);
      case 'exams':
        return Response.json(id ? EXAMS.find((exam) => exam.id === id) : LISTING);
      case 'media':
        return new Response('audio', { headers: { 'content-type': 'audio/mpeg' } });
      case 'account':
        return Response.json({ profile: user.profile });
      case 'institution':
        if ((await request.json()).code !== INSTITUTION_CODE) throw new Failure('unknown');
        user.entitlements = [ENTITLEMENT];
        return Response.json(ENTITLEMENT);
      case 'sync':
        return Response.json({
          ...packChanges([]),
          streak: { days: {}, current: 0, longest: 0, lastActiveDate: null },
          cursor: '0',
          hasMore: false,
          rejected: [],
          entitlements: user.entitlements,
          serverTime: new Date().toISOString(),
        });
      default:
        throw new Failure('not_found');
    }
  }

  const server = {
    accounts,
    isReachable: true,
    async fetch(request) {
      if (!server.isReachable) throw new Error('Network request failed');
      return handleRequest(request).catch(({ code, message }) =>
        Response.json({ error: { code, message } }, { status: ERROR_STATUS[code] }),
      );
    },
    async addOnboardedUser(credentials, { hasPremium = false } = {}) {
      const disclaimerAcceptedAt = new Date().toISOString();
      const { accessToken } = await accounts.register({ ...credentials, disclaimerAcceptedAt });
      const user = getUser(accessToken);
      user.profile.onboarded = true;
      user.entitlements = hasPremium ? [ENTITLEMENT] : [];
    },
  };
  return server;
}
