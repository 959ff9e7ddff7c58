import pg from 'pg';
import { createLogger } from '../http/logger';
import { createTestDatabase } from '../testing/database';
import { describeFormat1, FORMAT_1_DUMP } from '../testing/openFormat1';
import { openPostgres } from './open';

describeFormat1(async () => {
  const { url, drop } = await createTestDatabase();
  const client = new pg.Client(url);
  await client.connect();
  await client.query(FORMAT_1_DUMP);
  await client.end();
  const { db, close } = await openPostgres(url, createLogger('silent', process.stderr));
  return { db, close: () => close().then(drop) };
});
