import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";

export async function addHeaders(app: FastifyInstance, live: boolean): Promise<void> {
  await app.register(helmet, {
    // The sandbox is opened over plain http from other machines, where browsers reject these.
    strictTransportSecurity: live,
    crossOriginOpenerPolicy: live,
    originAgentCluster: live,
    // Expo's dev server shows the centers' photos from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The QR decoder is WebAssembly, and react-native-web writes its styles into the page.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:', 'https:'],
        fontSrc: [SELF, 'data:'],
        mediaSrc: [SELF, 'blob:'],
        workerSrc: [SELF, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
  });
  // Any origin may call: sessions travel in a header, which no browser adds by itself.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after', 'etag'],
    maxAge: 7200,
  });
}
