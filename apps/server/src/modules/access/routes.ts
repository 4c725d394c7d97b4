import { receiptRequestSchema, redeemRequestSchema } from '@stationsklar/core';
import { Router } from 'express';
import type { Context } from '../../context';
import { parseBody } from '../../http/parse-body';
import { authenticate } from '../accounts/authenticate';
import { limitAddress } from '../limits/limit-address';
import { entitlementsOf } from './entitlements';
import { acceptReceipt } from './purchases';
import { redeemCode } from './seats';

export function accessRoutes(context: Context): Router {
  return Router()
    .get('/entitlements', async (request, response) => {
      const { entitlements } = await authenticate(context, request);
      response.json({ entitlements });
    })
    .post('/institution/redeem', limitAddress(context), async (request, response) => {
      const { userId } = await authenticate(context, request);
      const { code } = parseBody(request, redeemRequestSchema);
      await context.attempts.count('institutionCode', userId);
      response.json(await redeemCode(context, userId, code));
    })
    .post('/billing/receipts', async (request, response) => {
      const { userId } = await authenticate(context, request);
      await acceptReceipt(context, userId, parseBody(request, receiptRequestSchema).receipt);
      response.json({ entitlements: await entitlementsOf(context, userId) });
    });
}
