import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { databaseName } from './database';
import { readSettings } from './settings';
import { runCommand } from './testing/command';

const cwd = mkdtempSync(join(tmpdir(), 'database-'));
writeFileSync(join(cwd, 'regions.csv'), 'name,centroidLat,centroidLng\nSeoul,37.5,127');
const IMPORT = ['import', 'regions', 'regions.csv'];

afterAll(() => rmSync(cwd, { recursive: true }));

test('outside a checkout, a forgotten DATABASE_URL creates no database', async () => {
  mkdirSync(join(cwd, '.data'));
  for (const args of [IMPORT, ['export', 'payments'], ['member', 'Sample']]) {
    expect(await runCommand(args, {}, { cwd })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('DATABASE_URL is not set'),
    });
  }
  expect(readdirSync(join(cwd, '.data'))).toEqual([]);
});

test('an import creates the database that DATA_DIR names, and says which it changed', async () => {
  const DATA_DIR = join(cwd, 'trial');
  expect(await runCommand(IMPORT, { DATA_DIR }, { cwd })).toMatchObject({
    status: 0,
    stderr: expect.stringContaining(`Database: embedded, in ${DATA_DIR}\n`),
  });
});

test.each([
  ['postgres://gyms:s3cret@db.example.com/gyms', 'db.example.com:5432'],
  ['postgresql://db.example.com:6432/gyms?user=gyms&password=s3cret', 'db.example.com:6432'],
  ['postgres://gyms:s3c@ret@/gyms?host=/run/postgresql', '/run/postgresql:5432'],
])('%s is named without its password', (DATABASE_URL, place) => {
  expect(databaseName(readSettings({ DATABASE_URL }))).toBe(`gyms, on PostgreSQL at ${place}`);
});
