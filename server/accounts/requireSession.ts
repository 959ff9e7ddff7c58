import type { FastifyRequest } from 'fastify';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { memberOfSession } from './sessions';
import type { Services } from '../services';
import type { Api } from '../http/api';
import { describeGuard } from '../http/openapi';
import { repeatKeyOf } from '../http/repeatedWrites';

declare module 'fastify' {
  interface FastifyRequest {
    /** Gives the session's member, or refuses if it has ended, as it may during a slow request. */
    checkSession(): Promise<string>;
  }
}

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) throw new Refusal('session_required');
  return token;
}

/** Every route of this scope then has `request.profileId`. */
export function requireSession(api: Api, services: Services): void {
  describeGuard(api, 'session');
  api.decorateRequest('profileId', '');
  api.decorateRequest('checkSession', function () {
    return memberOfSession(services, bearerToken(this));
  });
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (!repeatKeyOf(request)) request.profileId = await request.checkSession();
  });
  // A repeat is answered before this, since the first copy may have ended the session.
  api.addHook('preValidation', async (request) => {
    request.profileId ||= await request.checkSession();
  });
}
