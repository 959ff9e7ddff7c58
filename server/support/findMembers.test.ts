import { beforeAll, expect, test } from 'vitest';
import { ok } from '../testing/client';
import type { Member } from '../testing/sandbox';
import { useSandbox } from '../testing/useSandbox';
import { findMembers } from './findMembers';
import { memberReport } from './memberReport';

const box = useSandbox();
const idsFor = async (clue: string) => (await findMembers(box.db, clue)).map(({ id }) => id).sort();

async function verified(legalName: string, phone: string, email?: string) {
  const member = await box.signUp(email);
  const identity = { legalName, phone, birthDate: '1994-05-17' };
  const { sandboxCode } = await ok(member.post('/verify/sms', identity));
  await ok(member.post('/verify/confirm', { code: sandboxCode }));
  return member.profileId;
}

let twoAccounts: string[];
let foreigner: string;
let buyer: Member;
let choice: { planId: string; homeCenterId: string };

beforeAll(async () => {
  twoAccounts = [
    await verified('김하늘', '01023456789'),
    await verified('김 하늘', '010-2345-6789'),
  ].sort();
  foreigner = await verified("Sample O'Neil", '011-234-5678', 'sample_o@example.com');
  const gym = await box.addGym();
  choice = { planId: gym.monthly.id, homeCenterId: gym.center.id };
  buyer = await box.newMember();
});

test.each([
  '010-2345-6789',
  ' 010 2345 6789 ',
  '010.2345.6789',
  '+82-10-2345-6789',
  '０１０２３４５６７８９',
  '김하늘',
  '김 하 늘',
  '김하늘'.normalize('NFD'),
])('finds both accounts of one person by %j', async (clue) => {
  expect(await idsFor(clue)).toEqual(twoAccounts);
});

test.each([' Sample_O@Example.com', "sample  o'neil", '0112345678'])(
  'finds one by %j',
  async (clue) => {
    expect(await idsFor(clue)).toEqual([foreigner]);
  },
);

test.each(['', '김', '%', 'sample_%@example.com', '6789', '0'.repeat(32)])(
  'says what it takes when nobody matches %j',
  async (clue) => {
    await expect(findMembers(box.db, clue)).rejects.toThrow('Give a whole e-mail address');
  },
);

test('finds a member by any id of theirs, and never gives their password hash', async () => {
  const { membership, payment } = await buyer.buy(choice);
  for (const id of [buyer.profileId, membership.id, payment.id, payment.orderId.toUpperCase()]) {
    expect(await idsFor(id)).toEqual([buyer.profileId]);
  }
  expect((await findMembers(box.db, foreigner))[0]).not.toHaveProperty('passwordHash');
});

test('reports a refund that the gateway has not confirmed, which its order number finds', async () => {
  const member = await box.newMember();
  const { membership } = await member.buy({ ...choice, startDate: '2027-03-20' });
  await box.setGateway('unavailable');
  await ok(member.post(`/memberships/${membership.id}/cancel`));

  const [profile] = await findMembers(box.db, member.email);
  const { openOrders } = await memberReport(box.services, profile!);
  expect(openOrders).toMatchObject([{ purpose: 'refund', amountKrw: 59_000 }]);
  expect(await idsFor(openOrders[0]!.orderId)).toEqual([member.profileId]);
});
