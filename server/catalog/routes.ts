import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { addOn, center, plan, region } from '@gym-finder/core/contract/catalog';
import { id, idParams, listOf } from '@gym-finder/core/contract/common';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import type { Api } from '../http/api';
import type { Services } from '../services';
import {
  activeCenters,
  listAddOns,
  listCenters,
  listPlans,
  listRegions,
  withoutSecret,
} from './lists';
import { DRAWINGS, DRAWINGS_PATH } from './samples/drawings';

interface ReadyBody {
  plain: Buffer;
  gzipped: Buffer;
  etag: string;
}

async function prepareBody(items: object[]): Promise<ReadyBody> {
  const plain = Buffer.from(JSON.stringify({ items, nextCursor: null }));
  // From the content, so that all servers agree and an edit elsewhere leaves it unchanged.
  const etag = `W/"${createHash('sha256').update(plain).digest('base64url').slice(0, 22)}"`;
  return { plain, gzipped: await promisify(gzip)(plain), etag };
}

/** Builds a list's body once per region, for as long as what it is made from stays the same. */
function kept<Source extends object>(
  list: (source: Source, regionId?: string) => object[],
): (source: Source, regionId?: string) => Promise<ReadyBody> {
  const bodiesOf = memoizeByOwner<Source, Map<string | undefined, Promise<ReadyBody>>>(
    () => new Map(),
  );
  return (source, regionId) => {
    const bodies = bodiesOf(source);
    const body = bodies.get(regionId) ?? prepareBody(list(source, regionId));
    bodies.set(regionId, body);
    return body;
  };
}

function sendReady(reply: FastifyReply, { plain, gzipped, etag }: ReadyBody): FastifyReply {
  const { 'if-none-match': held, 'accept-encoding': accepted } = reply.request.headers;
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'Accept-Encoding' });
  if (held?.includes(etag)) return reply.code(304).send();
  reply.type('application/json; charset=utf-8');
  return /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(accepted ?? '')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(plain);
}

export function catalogRoutes(api: Api, { catalog, sandbox }: Services): void {
  const tags = ['Catalogue'];
  const querystring = z.object({ regionId: id.optional() });
  const regionsBody = kept(listRegions);
  const centersBody = kept(listCenters);
  const plansBody = kept(listPlans);
  const emptyBody = prepareBody([]);

  api.get('/regions', { schema: { tags, response: { 200: listOf(region) } } }, async (_, reply) =>
    sendReady(reply, await regionsBody(await catalog())),
  );

  api.get(
    '/centers',
    { schema: { tags, querystring, response: { 200: listOf(center) } } },
    async ({ query }, reply) => {
      const centers = activeCenters(await catalog(), query.regionId);
      return sendReady(reply, await (centers ? centersBody(centers) : emptyBody));
    },
  );

  // Also a closed center, which a membership or a receipt may still name.
  api.get(
    '/centers/:id',
    { schema: { tags, params: idParams, response: { 200: center } } },
    async ({ params }) => {
      const found = (await catalog()).centers.get(params.id);
      if (!found) throw new Refusal('not_found');
      return withoutSecret(found);
    },
  );

  api.get(
    '/plans',
    { schema: { tags, querystring, response: { 200: listOf(plan) } } },
    async ({ query: { regionId } }, reply) => {
      const snapshot = await catalog();
      const isKnown = regionId === undefined || snapshot.regions.has(regionId);
      return sendReady(reply, await (isKnown ? plansBody(snapshot, regionId) : emptyBody));
    },
  );

  api.get(
    '/add-ons',
    {
      schema: {
        tags,
        querystring: z.object({ centerId: id.optional() }),
        response: { 200: listOf(addOn) },
      },
    },
    async ({ query }) => ({ items: listAddOns(await catalog(), query.centerId), nextCursor: null }),
  );

  if (!sandbox) return;
  api.get(
    `${DRAWINGS_PATH}/:file`,
    { schema: { hide: true, params: z.object({ file: z.string() }) } },
    ({ params }, reply) => {
      const drawing = DRAWINGS.get(params.file);
      if (!drawing) throw new Refusal('not_found');
      return reply
        .type('image/svg+xml')
        .headers({
          'cache-control': 'max-age=86400',
          'cross-origin-resource-policy': 'cross-origin',
        })
        .send(drawing);
    },
  );
}
