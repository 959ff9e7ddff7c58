import { screen } from '@testing-library/react-native';
import { expectText, tap } from '../testing/memberships';
import { refusal, renderScreen } from '../testing/render';
import { PASS, PROFILE } from '../testing/samples';
import { sensors } from '../testing/sensors';

const QUOTE = {
  memberships: [
    { membershipId: 'pass', plan: PASS, homeCenterName: 'Sample Gym', refundKrw: 116_217 },
  ],
  refundKrw: 116_217,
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
});
