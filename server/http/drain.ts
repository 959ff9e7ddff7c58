import type { Server, ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';

/** Time for a request that is on its way in to arrive whole. */
const GRACE_MS = 2_000;
/** Longer than any handler waits, so that only a client that does not read its answer is cut off. */
const LIMIT_MS = 20_000;
const SWEEP_MS = 100;

function answersUnderWay(server: Server): () => boolean {
  const open = new Set<ServerResponse>();
  server.on('request', (_request, response) => {
    open.add(response.once('close', () => open.delete(response)));
  });
  return () => [...open].some(({ req }) => req.complete);
}

/** Returns a way to close the server that finishes whole requests, and waits for no half-sent one. */
export function drainerOf(app: FastifyInstance): () => Promise<void> {
  const { server } = app;
  const isAnswering = answersUnderWay(server);
  return async () => {
    const since = performance.now();
    const sweep = setInterval(() => {
      if (performance.now() - since > (isAnswering() ? LIMIT_MS : GRACE_MS))
        server.closeAllConnections();
      else server.closeIdleConnections();
    }, SWEEP_MS);
    await app.close().finally(() => clearInterval(sweep));
  };
}
