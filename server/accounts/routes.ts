import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import * as contract from '@gym-finder/core/contract/accounts';
import { confirmation } from '@gym-finder/core/contract/quotes';
import type { Api } from '../http/api';
import { bearerToken } from './requireSession';
import type { Services } from '../services';
import { takeAttempt } from '../db/attempts';
import {
  confirmEmailChange,
  confirmPhoneChange,
  requestEmailChange,
  requestPhoneChange,
} from './changeContact';
import { confirmEmail, sendEmailCode } from './confirmEmail';
import { deleteAccount } from './deleteAccount';
import { LIMITS } from './limits';
import { readMe, setLanguage } from './profile';
import { confirmReset, requestReset } from './resetPassword';
import { endSession } from './sessions';
import { signIn } from './signIn';
import { signUp } from './signUp';
import { confirmVerification, sendVerificationCode } from './verifyIdentity';

const NO_CONTENT = { 204: z.undefined() };

function limitedPerAddress(services: Services): (request: FastifyRequest) => Promise<void> {
  return async ({ ip }) => {
    if (!services.sandbox) await takeAttempt(services, `address:${ip}`, LIMITS.networkAddress);
  };
}

/** The routes that need no session. */
export function signInRoutes(api: Api, services: Services): void {
  const preHandler = limitedPerAddress(services);

  api.post(
    '/auth/sign-up',
    { preHandler, schema: { body: contract.signUpRequest, response: { 200: contract.signedIn } } },
    ({ body }) => signUp(services, body),
  );
  api.post(
    '/auth/sign-in',
    { preHandler, schema: { body: contract.signInRequest, response: { 200: contract.signedIn } } },
    ({ body }) => signIn(services, body),
  );
  api.post(
    '/auth/reset',
    { preHandler, schema: { body: contract.resetRequest, response: { 200: contract.codeSent } } },
    async ({ body }) => {
      await requestReset(services, body.email);
      return {};
    },
  );
  api.post(
    '/auth/reset/confirm',
    { preHandler, schema: { body: contract.resetConfirmRequest, response: NO_CONTENT } },
    async ({ body }, reply) => {
      await confirmReset(services, body);
      return reply.code(204).send();
    },
  );
}

/** Each pair sends a code, and then takes it. */
function codeRoutes(api: Api, services: Services): void {
  const preHandler = limitedPerAddress(services);
  const response = { 200: contract.codeSent };
  api.post(
    '/verify/sms',
    { preHandler, schema: { body: contract.verifyRequest, response } },
    ({ profileId, body }) => sendVerificationCode(services, profileId, body),
  );
  api.post('/verify/email', { preHandler, schema: { response } }, ({ profileId }) =>
    sendEmailCode(services, profileId),
  );
  api.post(
    '/me/email',
    { preHandler, schema: { body: contract.emailChangeRequest, response } },
    ({ profileId, body }) => requestEmailChange(services, profileId, body),
  );
  api.post(
    '/me/phone',
    { preHandler, schema: { body: contract.phoneChangeRequest, response } },
    ({ profileId, body }) => requestPhoneChange(services, profileId, body),
  );

  for (const [path, confirm] of Object.entries({
    '/verify/confirm': confirmVerification,
    '/verify/email/confirm': confirmEmail,
    '/me/email/confirm': confirmEmailChange,
    '/me/phone/confirm': confirmPhoneChange,
  })) {
    api.post(
      path,
      { schema: { body: contract.codeRequest, response: { 200: contract.confirmed } } },
      async ({ profileId, body }) => ({ profile: await confirm(services, profileId, body.code) }),
    );
  }
}

export function accountRoutes(api: Api, services: Services): void {
  api.post('/auth/sign-out', { schema: { response: NO_CONTENT } }, async (request, reply) => {
    await endSession(services, bearerToken(request));
    return reply.code(204).send();
  });
  codeRoutes(api, services);
  api.get('/me', { schema: { response: { 200: contract.me } } }, ({ profileId }) =>
    readMe(services, profileId),
  );
  api.put(
    '/me/language',
    { schema: { body: contract.languageRequest, response: { 200: contract.me } } },
    ({ profileId, body }) => setLanguage(services, profileId, body.language),
  );
  api.post(
    '/account/delete',
    { schema: { body: confirmation, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteAccount(services, request.profileId, request.body);
      return reply.code(204).send();
    },
  );
}
