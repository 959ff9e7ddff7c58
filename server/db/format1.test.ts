import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { expect, onTestFinished, test } from 'vitest';
import { describeFormat1, FORMAT_1_DUMP } from '../testing/openFormat1';
import { openEmbedded } from './open';

describeFormat1(async () => {
  const folder = mkdtempSync(join(tmpdir(), 'format1-'));
  const client = await PGlite.create(join(folder, 'database'), { extensions: { btree_gist } });
  await client.exec(FORMAT_1_DUMP);
  await client.close();
  const { db, close } = await openEmbedded(folder);
  return { db, close: () => close().then(() => rmSync(folder, { recursive: true })) };
});

// A data folder opens only under the major version that wrote it.
test("the embedded database is still the major version that wrote format 1's folders", async () => {
  const client = await PGlite.create();
  onTestFinished(() => client.close());
  expect((await client.query('show server_version')).rows).toEqual([
    { server_version: expect.stringMatching(/^19\./) },
  ]);
});
