import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import * as contract from '@gym-finder/core/contract/accounts';
import type { Api } from '../http/api';
import { bearerToken } from './requireSession';
import type { Services } from '../services';
import { takeAttempt } from '../db/attempts';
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

export function accountRoutes(api: Api, services: Services): void {
  api.post('/auth/sign-out', { schema: { response: NO_CONTENT } }, async (request, reply) => {
    await endSession(services, bearerToken(request));
    return reply.code(204).send();
  });
  api.post(
    '/verify/sms',
    {
      preHandler: limitedPerAddress(services),
      schema: { body: contract.verifyRequest, response: { 200: contract.codeSent } },
    },
    ({ profileId, body }) => sendVerificationCode(services, profileId, body),
  );
  api.post(
    '/verify/confirm',
    { schema: { body: contract.verifyConfirmRequest, response: { 200: contract.verified } } },
    async ({ profileId, body }) => ({
      profile: await confirmVerification(services, profileId, body.code),
    }),
  );
  api.get('/me', { schema: { response: { 200: contract.me } } }, ({ profileId }) =>
    readMe(services, profileId),
  );
  api.put(
    '/me/language',
    { schema: { body: contract.languageRequest, response: { 200: contract.me } } },
    ({ profileId, body }) => setLanguage(services, profileId, body.language),
  );
  api.post('/account/delete', { schema: { response: NO_CONTENT } }, async (request, reply) => {
    await deleteAccount(services, request.profileId);
    return reply.code(204).send();
  });
}
