import {
  loginRequestSchema,
  passwordChangeRequestSchema,
  refreshRequestSchema,
  registerRequestSchema,
  resetConfirmRequestSchema,
  resetRequestSchema,
} from '@stationsklar/core';
import { Router } from 'express';
import type { Context } from '../../context';
import { parseBody } from '../../http/parse-body';
import { limitAddress } from '../limits/limit-address';
import { changePassword, deleteAccount, exportAccount, login, register } from './accounts';
import { authenticate } from './authenticate';
import { confirmReset, requestReset } from './password-reset';
import { endSignIn, refreshSignIn } from './sign-ins';

export function accountRoutes(context: Context): Router {
  const limited = limitAddress(context);
  return Router()
    .post('/auth/register', limited, async (request, response) => {
      const body = parseBody(request, registerRequestSchema, { password: 'weak_password' });
      response.status(201).json(await register(context, body));
    })
    .post('/auth/login', limited, async (request, response) => {
      response.json(await login(context, parseBody(request, loginRequestSchema)));
    })
    .post('/auth/refresh', async (request, response) => {
      response.json(await refreshSignIn(context, parseBody(request, refreshRequestSchema).refreshToken));
    })
    .post('/auth/logout', async (request, response) => {
      await endSignIn(context, parseBody(request, refreshRequestSchema).refreshToken);
      response.sendStatus(204);
    })
    .post('/auth/reset', limited, async (request, response) => {
      await requestReset(context, parseBody(request, resetRequestSchema).email);
      response.sendStatus(204);
    })
    .post('/auth/reset/confirm', limited, async (request, response) => {
      const body = parseBody(request, resetConfirmRequestSchema, { password: 'weak_password' });
      response.json(await confirmReset(context, body));
    })
    .get('/account/export', async (request, response) => {
      response.json(await exportAccount(context, await authenticate(context, request)));
    })
    .post('/account/password', async (request, response) => {
      const { userId } = await authenticate(context, request);
      const body = parseBody(request, passwordChangeRequestSchema, { newPassword: 'weak_password' });
      response.json(await changePassword(context, userId, body));
    })
    .delete('/account', async (request, response) => {
      const { userId } = await authenticate(context, request);
      await deleteAccount(context, userId);
      response.sendStatus(204);
    });
}
