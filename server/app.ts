import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { requireSession } from './accounts/requireSession';
import { accountRoutes, signInRoutes } from './accounts/routes';
import { billingRoutes } from './billing/routes/billingRoutes';
import { catalogRoutes } from './catalog/routes';
import { checkInRoutes } from './checkin/routes';
import { doorRoutes } from './door/routes';
import type { Api } from './http/api';
import { answerError } from './http/errors';
import { addHeaders } from './http/headers';
import { healthRoute } from './http/health';
import { BODY_LIMIT_BYTES, readInput } from './http/input';
import { describeRoutes } from './http/openapi';
import { answerRepeatedWrites } from './http/repeatedWrites';
import { type SandboxOptions, sandboxRoutes } from './sandbox/routes';
import { serviceRoutes } from './service/routes';
import type { Services } from './services';

export interface AppOptions {
  /** The app's web build. A file's `.br` or `.gz` twin is sent in its place. */
  webDir?: string;
  /** Ignored unless the services are the sandbox's. */
  sandbox?: SandboxOptions;
  /** The addresses or ranges of the proxies whose forwarded headers are believed. */
  trustProxy?: string | string[];
  publicUrl?: string;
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
  answerRepeatedWrites(app, services);
  if (!services.sandbox) {
    // The clock refuses while it is wrong, and not every write would otherwise ask it.
    app.addHook(
      'preHandler',
      async ({ method }) => void (method === 'GET' || (await services.clock.now())),
    );
  }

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
