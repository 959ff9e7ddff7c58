import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { expectText, tap } from '../testing/memberships';
import { refusal, renderScreen, SERVICE } from '../testing/render';
import { PASS, PROFILE } from '../testing/samples';
import { sensors } from '../testing/sensors';

const QUOTE = {
  memberships: [
    {
      membershipId: 'pass',
      plan: PASS,
      homeCenterName: 'Sample Gym',
      refundKrw: 116_217,
      paidKrw: 150_000,
      paidPeriod: { start: '2027-03-01', end: '2027-05-31' },
    },
  ],
  refundKrw: 116_217,
  chargeInProgressKrw: 0,
  fingerprint: 'first',
};

test('it shows the profile and each permission, and asks for neither', async () => {
  sensors.permissions = { location: 'granted', camera: 'undetermined' };
  await renderScreen('Account');
  for (const text of [PROFILE.email, '010-1234-5678', '17 May 1990', 'Allowed', 'Not asked yet']) {
    expectText(text);
  }
  expect(sensors.asked).toEqual([]);
});

test('an unverified member can verify from here', async () => {
  const profile = { ...PROFILE, legalName: null, phone: null, birthDate: null, verifiedAt: null };
  await renderScreen('Account', undefined, { profile });
  await tap('Verify identity');
  expect(screen.getByRole('heading', { name: 'Identity Verification' })).toBeOnTheScreen();
});

test('deletion waits for its preview, and a refusal leaves the member signed in', async () => {
  const { replies, store } = await renderScreen('Account', undefined, {
    replies: {
      'GET /account/delete-quote': refusal('service_unavailable'),
      'POST /account/delete': refusal('payment_in_progress'),
    },
  });
  await tap('Delete my data');
  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();

  replies['GET /account/delete-quote'] = QUOTE;
  await tap('Try again');
  expectText('₩116,217 refund');
  await tap('Delete for good');
  expectText(/A payment is still being confirmed/);
  expect(store.getState().session.member).not.toBeNull();

  replies['POST /account/delete'] = new Response(null, { status: 204 });
  await tap('Delete for good');
  expect(store.getState().session.member).toBeNull();
  for (const text of ['Your data has been deleted', '₩116,217 is coming back to your card.'])
    expectText(text);
});

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const bodiesOf = (calls, route) => calls.filter((it) => it.route === route).map((it) => it.body);

test('the seller shows with links to support and the terms, and nothing shows if unset', async () => {
  await renderScreen('Account');
  expectText(/Seller: Sample Seller Business number: 000-00-00000/);
  for (const name of ['02-0000-0000', 'help@example.com', 'Terms of service'])
    await tap(name, 'link');
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:0200000000',
    'mailto:help@example.com',
    SERVICE.termsUrl,
  ]);
  openURL.mockRejectedValueOnce(new Error('No mail app'));
  await tap('help@example.com', 'link');
  expectText('No app on this phone opens help@example.com');

  const unset = { seller: {}, support: {}, termsUrl: null, privacyUrl: null };
  await renderScreen('Account', undefined, { replies: { 'GET /service': unset } });
  expect(screen.queryByTestId('seller')).toBeNull();
});

test('after too many wrong codes a new one is offered, which confirms the address', async () => {
  const { calls, replies } = await renderScreen('Account', undefined, {
    profile: { ...PROFILE, emailConfirmedAt: null },
    replies: {
      'POST /verify/email': {},
      'POST /verify/email/confirm': refusal('too_many_attempts', { retryAfterSeconds: 800 }),
    },
  });
  expectText('Not confirmed');
  await tap('Confirm e-mail');
  await tap('Send code');
  type('6-digit code', '000000');
  await tap('Confirm');
  expect(screen.getByHintText(/Too many wrong codes/)).toBeOnTheScreen();
  await tap('Send a new code');
  expect(bodiesOf(calls, 'POST /verify/email')).toHaveLength(2);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');

  replies['POST /verify/email/confirm'] = replies['GET /me'] = { profile: PROFILE };
  type('6-digit code', '123456');
  await tap('Confirm');
  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  expectText('Confirmed');
});

test.each([
  ['email', 'Change e-mail', 'New e-mail', 'new@example.com', 'new@example.com'],
  ['phone', 'Change number', 'New mobile number', '01099998888', '010-9999-8888'],
])('the %s changes with the password and a code', async (field, action, label, typed, shown) => {
  const changed = { profile: { ...PROFILE, [field]: typed } };
  const route = `POST /me/${field}`;
  const { calls, replies } = await renderScreen('Account', undefined, {
    replies: { [route]: refusal('wrong_password'), [`${route}/confirm`]: changed },
  });
  await tap(action);
  type(label, typed);
  type('Password', 'wrong');
  await tap('Send code');
  expect(screen.getByHintText('The password is wrong')).toHaveDisplayValue('wrong');

  Object.assign(replies, { [route]: { sandboxCode: '123456' }, 'GET /me': changed });
  type('Password', 'right');
  await tap('Send code');
  await tap('Fill in the code');
  await tap('Confirm');
  expect(bodiesOf(calls, route).at(-1)).toEqual({ [field]: typed, password: 'right' });
  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  expectText(shown);
});
