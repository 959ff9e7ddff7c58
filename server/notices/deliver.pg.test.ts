import { expect, test } from 'vitest';
import { addresses, queueNotices } from '../testing/notices';
import { useSandbox } from '../testing/useSandbox';
import { deliverNotices } from './deliver';

const box = useSandbox({ engine: 'postgres' });

test('six deliveries at once send each e-mail once', async () => {
  const all = addresses('member', 5000);
  await queueNotices(box.db, all);
  const runs = await Promise.all(Array.from({ length: 6 }, () => deliverNotices(box.services)));
  expect(runs.filter(({ sent }) => sent > 0).length).toBeGreaterThan(1);
  expect((await box.outbox()).map(({ to }) => to).sort()).toEqual(all.sort());
});
