import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { awkwardService, type AwkwardSetup } from './awkwardService';
import { failed } from './serviceBooks';

const EXAMPLE_ADAPTER = fileURLToPath(new URL('../../../examples/gateway.js', import.meta.url));

/** The made-up service on a loopback port, for several processes. Its controls stay in this one. */
export async function serveAwkwardGateway(setup?: AwkwardSetup) {
  const { answer, controls } = awkwardService(setup);
  const key = randomUUID();

  const server = createServer(async (request, response) => {
    const { method = '', url: path = '', headers } = request;
    // A caller that is killed may leave its request half sent.
    const sent = await text(request).catch(() => null);
    if (sent === null) return;
    const idempotencyKey = headers['idempotency-key'] as string | undefined;
    const reply =
      headers.authorization === `Bearer ${key}`
        ? await answer({ method, path, idempotencyKey, body: sent && JSON.parse(sent) })
        : failed(401, 'UNAUTHORIZED');
    if (!reply) response.destroy();
    else response.writeHead(reply.status).end(JSON.stringify(reply.body));
  });
  await once(server.listen({ port: 0, host: '127.0.0.1', backlog: 4096 }), 'listening');

  return {
    ...controls,
    /** The environment in which a process reaches it, through the example adapter. */
    settings: {
      GATEWAY_ADAPTER: EXAMPLE_ADAPTER,
      GATEWAY_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      GATEWAY_KEY: key,
      GATEWAY_CARD_FIELDS: controls.habits.cardFields.join(),
    },
    async close(): Promise<void> {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

export type ServedGateway = Awaited<ReturnType<typeof serveAwkwardGateway>>;
