import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { readSettings } from '../cli/settings';
import { loadLiveSetup } from './setup';

const adapter = (name: string) => fileURLToPath(new URL(`testing/${name}.js`, import.meta.url));
const WHOLE = {
  DATABASE_URL: 'postgres://127.0.0.1/gyms',
  GATEWAY_ADAPTER: adapter('gateway'),
  SMS_ADAPTER: adapter('sms'),
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  PUBLIC_URL: 'https://gyms.example.com/',
};
const ASKS_FOR_A_PIN = `data:text/javascript,${encodeURIComponent(
  `export default { cardFields: ['pin'], registerCard() {}, charge() {}, refund() {}, lookUp() {}, listOrders() {}, removeCard() {} }`,
)}`;
const load = async (environment: NodeJS.ProcessEnv) => loadLiveSetup(readSettings(environment));

test('lists all that is missing at once', async () => {
  const { message } = await load({ SMTP_URL: '' }).catch((error) => error);
  expect(message.match(/(?<=^ {2}- )\w+/gm).sort()).toEqual(Object.keys(WHOLE).sort());
});

test('trusts no proxy unless told to', async () => {
  expect(await load(WHOLE)).toMatchObject({
    publicUrl: 'https://gyms.example.com',
    trustedProxies: [],
  });
  const told = await load({ ...WHOLE, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' });
  expect(told.trustedProxies).toEqual(['127.0.0.1', '10.0.0.0/8']);
});

test.each([
  [{ PUBLIC_URL: 'http://gyms.example.com' }, /PUBLIC_URL must be the public https address/],
  [{ SMTP_URL: 'user:secret@mail.example.com' }, /SMTP_URL must name/],
  [{ GATEWAY_ADAPTER: adapter('sms') }, /lacks registerCard, charge, refund/],
  [{ GATEWAY_ADAPTER: ASKS_FOR_A_PIN }, /cardFields is not a list of any of cvc, passwordDigits/],
  [{ SMS_ADAPTER: adapter('absent') }, /SMS_ADAPTER .* did not load/],
  [{ TRUSTED_PROXIES: 'true' }, /TRUSTED_PROXIES must list addresses/],
  [{ DATABASE_URL: 'mysql://user:secret@127.0.0.1' }, /DATABASE_URL must start with postgres/],
  [{ PORT: 'http' }, /PORT must be a whole number/],
])('refuses %o', async (wrong, cause) => {
  const { message } = await load({ ...WHOLE, ...wrong }).catch((error) => error);
  expect(message).toMatch(cause);
  expect(message).not.toContain('secret');
});
