import { expect, test, vi } from 'vitest';
import { ok } from '../testing/client';
import { useSandbox } from '../testing/useSandbox';

// Among 15,000 centers, two share a code about once a year.
vi.mock('./code', () => ({ entryCodeFor: () => 'AC34XY79' }));

const box = useSandbox();

test('a typed code that several centers share admits at the one that the plan covers', async () => {
  const gyms = [await box.addGym(), await box.addGym()];
  for (const { center, monthly } of gyms) {
    const member = await box.newMember();
    await member.buy({ planId: monthly.id, homeCenterId: center.id });
    await ok(member.post('/checkin', { code: 'AC34XY79', method: 'code' }));
    const { items } = await ok(member.get('/checkins'));
    expect(items).toMatchObject([{ result: 'ok', centerId: center.id }]);
  }
});
