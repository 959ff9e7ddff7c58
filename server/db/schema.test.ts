import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';

// Its ES module build does not load.
const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
  'drizzle-kit/api',
);

// The partial indexes list statuses from core's table, so a new status needs a migration too.
it('has a migration for all that the schema says', async () => {
  const modules = await Promise.all(
    readdirSync(new URL('schema', import.meta.url)).map((file) => import(`./schema/${file}`)),
  );
  const schema = generateDrizzleJson(
    Object.assign({}, ...modules),
    undefined,
    undefined,
    'snake_case',
  );
  const meta = new URL('migrations/meta/', import.meta.url);
  const latest = readdirSync(meta)
    .filter((file) => file.endsWith('_snapshot.json'))
    .sort()
    .at(-1)!;
  const migrated = JSON.parse(readFileSync(new URL(latest, meta), 'utf8'));
  expect(await generateMigration(migrated, schema)).toEqual([]);
});
