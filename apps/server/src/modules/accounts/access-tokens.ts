import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../context';
import { Refusal } from '../../failures';

const LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

interface Claims {
  userId: string;
  signInId: string;
}

export function issueAccessToken({ secrets, clock }: Context, { userId, signInId }: Claims): Promise<string> {
  const now = clock();
  return new SignJWT({ sub: userId, sid: signInId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, LIFETIME_MINUTES))
    .sign(secrets.signingKey);
}

export async function readAccessToken({ secrets, clock }: Context, token: string): Promise<Claims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, secrets.signingKey, {
      algorithms: [ALGORITHM],
      requiredClaims: ['sub', 'sid', 'exp'],
      currentDate: clock(),
    });
    return { userId: payload.sub, signInId: payload.sid };
  } catch {
    throw new Refusal('unauthorized', 'The access token is missing, expired or not valid.');
  }
}
