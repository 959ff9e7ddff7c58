import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { ok } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { runCommand, startServer } from './testing/command';
import { caller, sandboxMember, subscribe } from '../testing/remote';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const BUILD_AND_INSTALL_MS = 600_000;
const run = promisify(execFile);

let installed: { cwd: string; bin: string };

beforeAll(async () => {
  const cwd = await mkdtemp(join(tmpdir(), 'package-'));
  installed = { cwd, bin: join(cwd, 'node_modules/.bin/gym-finder') };
  const { stdout } = await run('npm', ['pack', '--json', '--pack-destination', cwd], { cwd: ROOT });
  await writeFile(join(cwd, 'package.json'), '{"type": "module"}');
  const tarball = join(cwd, JSON.parse(stdout)[0].filename);
  await run('npm', ['install', '--engine-strict', '--no-audit', '--no-fund', tarball], { cwd });
}, BUILD_AND_INSTALL_MS);

afterAll(() => rm(installed.cwd, { recursive: true }));

test('the package pulls in neither Expo nor React Native', async () => {
  const names = await readdir(join(installed.cwd, 'node_modules'));
  expect(names).toContain('gym-finder');
  expect(names.filter((name) => /expo|react/.test(name))).toEqual([]);
});

test('the package lists the licences of what it bundles', async () => {
  const file = join(installed.cwd, 'node_modules/gym-finder/dist/THIRD-PARTY-LICENSES.txt');
  const [, server, web] = (await readFile(file, 'utf8')).split(/^# Bundled in .*$/m);
  for (const name of ['fastify', 'drizzle-orm', 'proj4', 'wkt-parser']) {
    expect(server).toMatch(new RegExp(`^## ${name} \\d`, 'm'));
  }
  for (const name of ['react-native-web', '@reduxjs/toolkit', '@expo/vector-icons', 'zxing-wasm']) {
    expect(web).toMatch(new RegExp(`^## ${name} \\d`, 'm'));
  }
  expect(server).toMatch(/^## fastify .*\(MIT\)\n[^]{0,500}Permission is hereby granted/m);
});

test.each(['embedded', 'postgres'])(
  'it serves the app and takes a purchase: %s',
  async (engine) => {
    const database = engine === 'postgres' ? await createTestDatabase() : undefined;
    const settings = { DATABASE_URL: database?.url };
    const server = await startServer(['--sandbox'], settings, installed);
    onTestFinished(async () => {
      await server.stop();
      await database?.drop();
    });

    const guest = caller(server.url);
    const [, script] = /<script src="([^"]+)"/.exec(await ok(guest('GET', '/')))!;
    for (const path of [script!, '/sandbox/console', '/openapi.json']) await ok(guest('GET', path));
    expect(await subscribe((await sandboxMember(server)).call)).toMatchObject({
      status: 201,
      body: { membership: { status: 'active' } },
    });

    expect((await server.stop()).status).toBe(0);
    expect(
      (await runCommand(['export', 'plans', `${engine}.csv`], settings, installed)).status,
    ).toBe(0);
    const region = 'name,centroidLng,centroidLat\nJongno,198599,451963';
    await writeFile(join(installed.cwd, 'regions.csv'), region);
    for (const args of [
      ['import', 'plans', `${engine}.csv`],
      ['import', 'regions', 'regions.csv', '--crs', 'EPSG:5174'],
      ['qr', 'Anvil Gym City Hall'],
      ['audit'],
    ]) {
      expect(await runCommand(args, settings, installed)).toMatchObject({ status: 0 });
    }
  },
);

test("its exports type an operator's adapter", async () => {
  await writeFile(
    join(installed.cwd, 'adapter.ts'),
    `import type { Messenger, PaymentGateway } from 'gym-finder';
     export const sms: Messenger = { send: async ({ to }) => void to.length };
     // @ts-expect-error An approval must come with its reference.
     export const charge: PaymentGateway['charge'] = async () => ({ result: 'approved' });`,
  );
  const check = ['--noEmit', '--strict', '--module', 'nodenext', 'adapter.ts'];
  const tsc = join(ROOT, 'node_modules/.bin/tsc');
  expect(await run(tsc, check, { cwd: installed.cwd })).toMatchObject({ stdout: '' });
});
