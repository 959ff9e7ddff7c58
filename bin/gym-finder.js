#!/usr/bin/env node
import { existsSync } from 'node:fs';

// A checkout runs its TypeScript source, so it is never stale. The package has only the bundle.
const source = new URL('../server/cli/main.ts', import.meta.url);
if (existsSync(source)) {
  (await import('tsx/esm/api')).register({ tsconfig: false });
  await import(source.href);
} else {
  await import('../dist/server/main.js');
}
