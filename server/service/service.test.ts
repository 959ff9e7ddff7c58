import { expect, test } from 'vitest';
import { readSettings } from '../cli/settings';
import type { Message } from '../ports';
import { ok } from '../testing/client';
import { useSandbox } from '../testing/useSandbox';
import { businessOf, unsetBusinessSettings } from './business';
import { signedMessenger } from './signedMessenger';

const box = useSandbox({
  settings: readSettings({ SELLER_NAME: ' (주)샘플 ', SELLER_NUMBER: '1234567890' }),
});

test('anyone can read the seller, with samples for what the sandbox was not given', async () => {
  expect(await ok(box.guest.get('/service'))).toEqual({
    seller: {
      name: '(주)샘플',
      representative: 'Sample Representative',
      number: '123-45-67890',
      mailOrderNumber: '0000-Sample-0000',
      address: '1 Sample Street, Seoul',
    },
    support: { phone: '02-000-0000', email: 'sample-support@example.com' },
    termsUrl: 'https://example.com/sample-terms',
    privacyUrl: 'https://example.com/sample-privacy',
    cardFields: ['cvc'],
  });
});

test("notices and codes end with the seller and support, in the member's language", async () => {
  const { center, pass } = await box.addGym();
  const [buyer, korean] = [await box.newMember(), await box.signUp(undefined, 'ko')];
  await buyer.buy({ planId: pass.id, homeCenterId: center.id });
  await ok(box.guest.post('/auth/reset', { email: korean.email }));
  expect((await box.outbox(buyer.email))[0]!.text).toMatch(
    /\n\nSeller: \(주\)샘플\n.*\nSupport: 02-000-0000, sample-support@example.com$/s,
  );
  expect((await box.outbox(korean.email))[0]!.text).toMatch(
    /\n사업자등록번호: 123-45-67890\n.*\n고객센터: 02-000-0000, sample-support@example.com$/s,
  );
});

test.each([
  ['sms', { SUPPORT_EMAIL: 'help@example.com' }, { text: 'Hello' }],
  ['email', {}, { text: 'Hello' }],
  [
    'email',
    { SUPPORT_EMAIL: 'help@example.com' },
    { text: 'Hello\n\nSupport: help@example.com', replyTo: 'help@example.com' },
  ],
] as const)('an %s with the settings %j is sent as %j', async (channel, settings, expected) => {
  const sent: Message[] = [];
  const messenger = signedMessenger(
    { send: async (message) => void sent.push(message) },
    businessOf(settings),
  );
  const message = { channel, to: 'someone', profileId: 'id', kind: 'greeting', text: 'Hello' };
  await messenger.send({ ...message, language: 'en' });
  expect(sent).toEqual([{ ...message, ...expected }]);
});

test('an empty setting counts among those that are not set', () => {
  const unset = unsetBusinessSettings(readSettings({ SELLER_NAME: 'Gyms', TERMS_URL: ' ' }));
  expect(unset).toContain('TERMS_URL');
  expect(unset).not.toContain('SELLER_NAME');
});
