import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { health } from '@gym-finder/core/contract/common';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import { accountRoutes, signInRoutes } from './accounts/routes';
import { billingRoutes } from './billing/routes/billingRoutes';
import { catalogRoutes } from './catalog/routes';
import { checkInRoutes } from './checkin/routes';
import { doorRoutes } from './door/routes';
import { type SandboxOptions, sandboxRoutes } from './sandbox/routes';
import { serviceRoutes } from './service/routes';
import type { Services } from './services';
import type { Api } from './http/api';
import { answerError } from './http/errors';
import { addHeaders } from './http/headers';
import { BODY_LIMIT_BYTES, readInput } from './http/input';
import { describeRoutes } from './http/openapi';
import { requireSession } from './accounts/requireSession';

export interface AppOptions {
  /** The app's web build. A file's `.br` or `.gz` twin is sent in its place. */
  webDir?: string;
  /** Ignored unless the services are the sandbox's. */
  sandbox?: SandboxOptions;
  /** The addresses or ranges of the proxies whose forwarded headers are believed. */
  trustProxy?: string | string[];
  publicUrl?: string;
}

function healthRoute(api: Api, { db, clock, sandbox }: Services): void {
  api.get('/health', { schema: { response: { 200: health } } }, async (_request, reply) => {
    await db.execute(sql`select 1`);
    reply.header('cache-control', 'no-store');
    const now = (await clock.now()).toISOString();
    return { status: 'ok' as const, sandbox, today: seoulDay(now), now };
  });
}

export async function buildApp(
  services: Services,
  { webDir, sandbox, trustProxy, publicUrl }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    trustProxy: trustProxy ?? false,
    frameworkErrors: answerError,
    // A request that arrives while the server drains is served, and its connection then closed.
    return503OnClosing: false,
  });
  readInput(app);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
  await addHeaders(app, !services.sandbox);
  await describeRoutes(app, publicUrl);

  await app.register(async (api: Api) => {
    healthRoute(api, services);
    serviceRoutes(api, services);
    signInRoutes(api, services);
    catalogRoutes(api, services);
    doorRoutes(api, services);
  });
  await app.register(async (api: Api) => {
    requireSession(api, services);
    accountRoutes(api, services);
    checkInRoutes(api, services);
    billingRoutes(api, services);
  });
  if (services.sandbox && sandbox) {
    await app.register((api: Api) => sandboxRoutes(api, services, sandbox), { prefix: '/sandbox' });
  }
  if (webDir !== undefined) {
    const root = resolve(webDir);
    await app.register(staticFiles, { root, preCompressed: true, decorateReply: false });
  }
  return app;
}
