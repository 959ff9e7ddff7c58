import { expect, test } from 'vitest';
import { ok } from '../testing/client';
import { useSandbox } from '../testing/useSandbox';

const box = useSandbox({ engine: 'postgres' });

test('50 simultaneous check-ins by one member at one center admit one', async () => {
  const { center, monthly } = await box.addGym();
  const { code } = await box.centerCode(center.id);
  for (const member of await box.newMembers(5)) {
    await member.buy({ planId: monthly.id, homeCenterId: center.id });
    const answers = await Promise.all(
      Array.from({ length: 50 }, () => ok(member.post('/checkin', { code, method: 'code' }))),
    );
    const outcomes = answers.map(({ result, reasonCode }) => reasonCode ?? result);
    expect(outcomes.sort()).toEqual(['ok', ...Array(49).fill('too_soon')]);
    const { items } = await ok(member.get('/checkins?limit=200'));
    expect([items.length, items.filter(({ result }) => result === 'ok').length]).toEqual([50, 1]);
  }
});
