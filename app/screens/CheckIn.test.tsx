import { ENTRY_REJECTIONS } from '@gym-finder/core/contract/refusals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { api } from '../store/api';
import { expectText, holding, tap } from '../testing/memberships';
import { refusal, renderScreen, settle } from '../testing/render';
import { MONTHLY, PROFILE, TOWEL } from '../testing/samples';
import { sensors } from '../testing/sensors';
import { TEXTS } from '../utils/text/i18n';

const CENTER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const ADMITTED = { result: 'ok', centerName: 'Sample Gym', at: '2027-03-10T22:05:00.000Z' };
const rejected = (reasonCode, reason = ENTRY_REJECTIONS[reasonCode]) => ({
  ...ADMITTED,
  result: 'rejected',
  reasonCode,
  reason,
});

beforeEach(() => jest.setSystemTime(new Date(ADMITTED.at)));

async function open(answer, options?) {
  const app = await renderScreen('CheckIn', undefined, {
    replies: { 'POST /checkin': answer },
    ...options,
  });
  const sent = () =>
    app.calls.filter(({ route }) => route === 'POST /checkin').map(({ body }) => body);
  return { ...app, sent };
}

async function type(code) {
  fireEvent.changeText(screen.getByLabelText('Type code'), code);
  await tap('Check in');
}

test('a code that the camera repeats is sent once, and its success outlasts a visit to another tab', async () => {
  Object.assign(sensors, { permissions: { camera: 'undetermined' }, answer: 'granted' });
  const { sent } = await open(ADMITTED);
  const { onBarcodeScanned } = screen.getByTestId('camera', { includeHiddenElements: true }).props;
  await act(async () => {
    for (let frame = 0; frame < 5; frame++)
      onBarcodeScanned({ data: `fitpass:${CENTER_ID}:ACDE3467` });
  });
  await settle();
  expect(sent()).toEqual([{ centerId: CENTER_ID, code: 'ACDE3467', method: 'qr' }]);
  for (const text of ['Checked in', 'Sample Gym', '11 Mar, 07:05']) expectText(text);

  const cameras = () => screen.queryAllByTestId('camera', { includeHiddenElements: true });
  await tap('My Memberships', 'tab');
  expect(cameras()).toHaveLength(0);
  await tap('Check-In', 'tab');
  expectText('Checked in');
  await tap('Scan again');
  expect(cameras()).toHaveLength(1);
});

test('every reason reads as the server words it, and one that this app does not know still shows', async () => {
  expect(TEXTS.en.translation.entryRejection).toEqual(ENTRY_REJECTIONS);
  const { replies } = await open(rejected('past_due'));
  await type('ACDE3467');
  expectText('Your payment is past due');
  expect(screen.getByRole('button', { name: 'View memberships' })).toBeOnTheScreen();
  replies['POST /checkin'] = rejected('flooded', 'The center is flooded');
  await tap('Check in');
  expectText('The center is flooded');
});

test.each([
  [rejected('verification_required'), 'Identity Verification'],
  [rejected('card_required'), 'Add Card'],
])('the gate opens the missing step (%#)', async (answer, name) => {
  await open(answer, { profile: { ...PROFILE, verifiedAt: null } });
  await type('ACDE3467');
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('a short code is not sent, and a failed one can be tried again', async () => {
  const { sent, replies } = await open(refusal('too_many_attempts', { retryAfterSeconds: 90 }));
  await type('acde-346');
  expectText('The code has 8 characters');
  await type(' acde-3467');
  expectText('Too many attempts. Try again in 2 minutes');
  replies['POST /checkin'] = ADMITTED;
  await tap('Try again');
  expectText('Checked in');
  expect(sent()).toEqual(Array(2).fill({ code: 'ACDE3467', method: 'code' }));
});

test('offline, neither the camera nor the keyboard’s Go sends anything', async () => {
  sensors.permissions.camera = 'granted';
  const { sent } = await open(ADMITTED, { offline: true });
  fireEvent.changeText(screen.getByLabelText('Type code'), 'ACDE3467');
  fireEvent(screen.getByLabelText('Type code'), 'submitEditing');
  await settle();
  expectText('Needs connection');
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  expect(sent()).toEqual([]);
});

test('a success names the member, plan and add-ons for the desk, and is gone by the next visit', async () => {
  await open({ ...ADMITTED, admitted: { memberName: '김하늘', plan: MONTHLY, addOns: [TOWEL] } });
  await type('ACDE3467');
  expect(screen.getByTestId('entry-result')).toHaveTextContent(
    /김하늘Standard monthlyAdd-ons: Towel/,
  );
  jest.setSystemTime(Date.parse(ADMITTED.at) + 3 * 3_600_000);
  await settle(20_000);
  expect(screen.queryByTestId('entry-result')).toBeNull();
});

test('an ending by declines says so, and VoiceOver is told what TalkBack reads by itself', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await open(rejected('ended_by_declines'));
  await type('ACDE3467');
  expectText(ENTRY_REJECTIONS.ended_by_declines);
  expect(screen.getByRole('button', { name: 'View memberships' })).toBeOnTheScreen();
  const heard = `Entry refused. ${ENTRY_REJECTIONS.ended_by_declines}. Sample Gym`;
  expect(announce.mock.calls.map(([words]) => words)).toEqual(Platform.OS === 'ios' ? [heard] : []);
});

test('a past-due refusal goes once the subscription is paid', async () => {
  const held = await holding(MONTHLY);
  await held.decline();
  const replies = { 'POST /checkin': rejected('past_due') };
  const { store } = await held.show('CheckIn', undefined, { replies });
  await type('ACDE3467');
  expectText('Entry refused');
  held.billing.answerCharges('approve');
  await held.billing.payNow(held.id, {}, 'key');
  act(() => void store.dispatch(api.util.invalidateTags(['Billing'])));
  await settle();
  expect(screen.queryByText('Entry refused')).toBeNull();
});
