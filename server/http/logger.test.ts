import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { profiles } from '../db/schema/accounts';
import { useSandbox } from '../testing/useSandbox';
import { createLogger } from './logger';

const box = useSandbox();

/** What is logged of a failure, in each way that pino takes one. */
async function logOf(work: () => unknown): Promise<string> {
  const lines: string[] = [];
  const log = createLogger('info', { write: (line) => void lines.push(line) });
  try {
    await work();
  } catch (error) {
    log.error({ err: error }, 'failed');
    log.error({ error }, 'failed');
    log.child({}).error({ err: error });
    log.error(error);
  }
  expect(lines).toHaveLength(4);
  return lines.join('');
}

test('a failed query is logged with its cause, and without its values', async () => {
  const row = { legalName: 'Hidden\n    at Name', passwordHash: 'Hidden', createdAt: null as any };
  const logged = await logOf(() => box.db.insert(profiles).values(row));
  expect(logged).toContain('violates not-null constraint');
  expect(logged).toContain('insert into');
  expect(logged).toContain('logger.test.ts');
  expect(logged).not.toMatch(/Hidden|Name/);
});

test('a value that PostgreSQL or JSON.parse quotes is left out', async () => {
  expect(await logOf(() => box.db.execute(sql`select ${'Hidden'}::uuid`))).not.toContain('Hidden');
  expect(await logOf(() => JSON.parse('{"password": Hidden}'))).not.toContain('Hidden');
});

test("an adapter's error loses its addresses, numbers and extra fields, but keeps ids", async () => {
  const id = '12345678-1234-4234-9234-123456789012';
  const message = `No <kim@example.com>, 010-2345-6789 or 4242 4242 4242 4242 for ${id}`;
  const error = Object.assign(new Error(message), { request: { cvc: 'Hidden' } });
  const logged = await logOf(() => Promise.reject(error));
  expect(logged).toContain(`No <[address]>, [number] or [number] for ${id}`);
  expect(logged).not.toMatch(/Hidden|kim@|6789 |4242 /);
});
