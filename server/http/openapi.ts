import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { refusalBody } from '@gym-finder/core/contract/common';
import type { Api } from './api';

const SCHEMES = {
  session: { type: 'http', scheme: 'bearer' },
  sandboxKey: { type: 'apiKey', in: 'header', name: 'X-Sandbox-Key' },
} as const;

function withRefusals(schema: FastifySchema = {}): FastifySchema {
  return { ...schema, response: { ...(schema.response as object), default: refusalBody } };
}

/** Describes every route that is registered afterwards. */
export async function describeRoutes(app: FastifyInstance, publicUrl?: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gym Membership Finder', version: '1' },
      servers: publicUrl ? [{ url: publicUrl }] : [],
      components: { securitySchemes: SCHEMES },
    },
    transform: (route) => jsonSchemaTransform({ ...route, schema: withRefusals(route.schema) }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

/** Says in the description what the routes of this scope need. */
export function describeGuard(api: Api, scheme: keyof typeof SCHEMES): void {
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ [scheme]: [] }] };
  });
}
