import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    webDir: string;
  }
}

/** Exports the web build once for all tests, unless E2E_WEB_DIR names one that is already made. */
export default async function exportWebBuild(project: TestProject) {
  if (process.env.E2E_WEB_DIR) return project.provide('webDir', process.env.E2E_WEB_DIR);

  const webDir = await mkdtemp(join(tmpdir(), 'gym-finder-web-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', webDir],
    {
      cwd: fileURLToPath(new URL('../../app', import.meta.url)),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  project.provide('webDir', webDir);
  return () => rm(webDir, { recursive: true, force: true });
}
