import { screen } from '@testing-library/react-native';
import { expectText, holding, tap } from '../testing/memberships';
import { list, renderScreen, settle } from '../testing/render';
import {
  CENTER,
  MONTHLY,
  PASS,
  PLANS,
  PREMIUM_CENTER,
  PREMIUM_MONTHLY,
  TODAY,
} from '../testing/samples';

const span = (open, close) => ({ open, close });

function open(changes, seoulTime = '12:00', plans = PLANS) {
  const now = new Date(`${TODAY}T${seoulTime}:00+09:00`).toISOString();
  const replies = {
    'GET /health': { status: 'ok', sandbox: true, today: TODAY, now },
    [`GET /centers/${CENTER.id}`]: { ...CENTER, ...changes },
    'GET /plans': list(plans),
  };
  return renderScreen('CenterDetail', { centerId: CENTER.id }, { replies });
}

test('it shows photos, each weekday’s hours, what is on offer and which plans admit', async () => {
  const hours = {
    ...CENTER.hours,
    mon: [span('00:00', '24:00')],
    tue: [span('05:00', '02:00')],
    thu: [span('06:00', '12:00'), span('14:00', '00:00')],
    sun: [],
  };
  await open({ hours, photos: ['/one.svg', '/two.svg'], acceptedPlanTypes: ['period'] }, '01:30');
  const texts = [CENTER.address, 'Standard', 'Period pass', 'Yoga', 'Showers', 'Wed · Today'];
  const times = ['Open 24 hours', '05:00 – 02:00 next day', '06:00 – 12:00 14:00 – 24:00'];
  for (const text of [...texts, ...times, 'Closed', 'Open now']) expectText(text);
  expect(screen.getByLabelText('Photo 2 of 2')).toBeOnTheScreen();
  expect(screen.queryByText(/Monthly subscription|away/)).toBeNull();
});

test('“Open now” follows the server’s clock, and turns at closing time', async () => {
  const { replies } = await open({}, '22:59');
  expectText('Open now');
  delete replies['GET /health'];
  await settle(80_000);
  expectText('Closed now');
});

test('a center that has left cannot be bought at', async () => {
  await open({ active: false });
  expectText('This center is no longer affiliated');
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
});

const buttons = () =>
  screen
    .queryAllByRole('button', { name: /^(Check in|Buy)$/ })
    .map((it) => it.props.accessibilityLabel);

test.each([
  ['a standard center', {}, 'From ₩59,000'],
  ['a premium center', { tier: 'premium' }, 'From ₩99,000'],
  ['a center that takes only passes', { acceptedPlanTypes: ['period'] }, 'From ₩99,000'],
])('%s shows the lowest price of a plan that admits to it', async (_, changes, price) => {
  await open(changes);
  expectText(price);
  expect(buttons()).toEqual(['Buy']);
});

test('with no plan that admits, it names no price', async () => {
  await open({ tier: 'premium' }, '12:00', [MONTHLY, PASS]);
  expectText('No plan is on sale here yet');
});

test('where the member can enter, Check in leads and Buy stays', async () => {
  const held = await holding(PREMIUM_MONTHLY);
  await held.show('CenterDetail', { centerId: PREMIUM_CENTER.id });
  expectText('Your plan admits you here');
  expect(buttons()).toEqual(['Check in', 'Buy']);
  await tap('Check in');
  expect(screen.getByRole('heading', { name: 'Check-In' })).toBeOnTheScreen();
});

test('a plan that does not cover the center offers no Check in', async () => {
  await (await holding(MONTHLY)).show('CenterDetail', { centerId: PREMIUM_CENTER.id });
  expect(buttons()).toEqual(['Buy']);
  expect(screen.queryByText(/Your plan/)).toBeNull();
});

test('a plan that has not started says when it will admit', async () => {
  const held = await holding(MONTHLY, { startDate: '2027-03-20' });
  await held.show('CenterDetail', { centerId: CENTER.id });
  expectText('Your plan admits you here from 20 Mar');
  expect(buttons()).toEqual(['Buy']);
});

test('a past-due plan says that check-in is paused', async () => {
  const held = await holding(MONTHLY);
  await held.decline();
  await held.show('CenterDetail', { centerId: CENTER.id });
  expectText(/check-in is paused until you pay/);
  expect(buttons()).toEqual(['Buy']);
});

test('tiers and plan types from a newer server are named plainly, and given no price', async () => {
  await open({ tier: 'elite', acceptedPlanTypes: ['monthly', 'day'] });
  for (const text of ['Other tier', 'Other plans', /Update the app/]) expectText(text);
  expect(screen.queryByText(/From|undefined/)).toBeNull();
});

test('a cheaper plan of an unknown kind is not the lowest price', async () => {
  const unknown = [{ tier: 'lite' }, { tier: 'premium', type: 'day' }];
  await open({}, '12:00', [
    ...PLANS,
    ...unknown.map((it) => ({ ...MONTHLY, ...it, priceKrw: 9_000 })),
  ]);
  expectText('From ₩59,000');
});
