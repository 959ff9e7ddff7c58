import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { api } from '../store/api';
import { sampleBilling } from '../testing/localBilling';
import { chooseCenter, expectText, holding, tap } from '../testing/memberships';
import { list, renderScreen, settle } from '../testing/render';
import { CENTER, MONTHLY, PLANS, PREMIUM_CENTER, PREMIUM_MONTHLY, TODAY } from '../testing/samples';

const open = (options?, params?) =>
  renderScreen('PlanPicker', { centerId: CENTER.id, ...params }, options);
const radio = (name) => screen.getByRole('radio', { name });
const total = () => screen.getByTestId('running-total');

test('the total and the dates follow every tap, with no request', async () => {
  const { calls } = await open();
  const asked = calls.length;
  expect(total()).toHaveTextContent('₩59,000 /moFrom 10 Mar, renews 10 Apr');
  expect(screen.getByRole('checkbox', { name: /Towel/ })).not.toBeChecked();

  fireEvent.press(radio(/3-month pass/));
  fireEvent.press(screen.getByRole('checkbox', { name: /Towel/ }));
  expect(screen.getByRole('checkbox', { name: /Towel/ })).toHaveTextContent(/\+₩15,000/);
  expect(total()).toHaveTextContent('₩165,00010 Mar – 9 Jun');

  fireEvent.press(radio('Tomorrow'));
  expect(total()).toHaveTextContent('₩165,00011 Mar – 10 Jun');
  fireEvent.press(radio(/^Premium/));
  expect(total()).toHaveTextContent('₩104,000 /moFrom 11 Mar, renews 11 Apr');
  await settle();
  expect(calls).toHaveLength(asked);
});

test('a pass shows its price per month and its saving, and a plan where it admits', async () => {
  await open();
  expect(radio(/3-month pass/)).toHaveTextContent(/₩150,000Paid once · ₩50,000\/moSave ₩27,000/);
  expect(radio(/^Monthly/)).toHaveTextContent(/Renews automatically/);
  expect(screen.getByText('Lets you into 1 center in Seoul')).toBeOnTheScreen();
  expectText('Wherever your plan lets you in');
  expect(screen.queryByText('Pilates')).toBeNull();
});

test('standard plans are disabled at a premium center, with the reason', async () => {
  await open({}, { centerId: PREMIUM_CENTER.id });
  expect(radio(/^Standard/)).toBeDisabled();
  expect(radio(/^Standard/)).toHaveTextContent(/Plan does not cover premium centers/);
  expect(total()).toHaveTextContent(/₩99,000/);
});

test('a plan type that the center does not take is disabled, and is not the default', async () => {
  await open({ replies: { 'GET /centers/center': { ...CENTER, acceptedPlanTypes: ['period'] } } });
  expect(radio(/^Monthly/)).toBeDisabled();
  expect(radio(/^Monthly/)).toHaveTextContent(/does not accept this plan type/);
  expect(radio(/3-month pass/)).toBeChecked();
  expect(screen.queryByText(/against monthly/)).toBeNull();
});

test("the phone's date picker runs from the server's today to 30 days on", async () => {
  const android = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await open();
  fireEvent.press(screen.getByRole('button', { name: /Start date/ }));
  const picker =
    Platform.OS === 'android'
      ? android.mock.calls[0][0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.minimumDate).toEqual(new Date(2027, 2, 10, 12));
  expect(picker.maximumDate).toEqual(new Date(2027, 3, 9, 12));
  act(() => picker.onValueChange({}, new Date(2027, 2, 20, 23, 59)));
  expect(total()).toHaveTextContent(/From 20 Mar, renews 20 Apr/);
});

test.each([
  ['2027-04-09', 'From 9 Apr'],
  ['2027-04-10', 'From 10 Mar'],
])('a start date of %s brought from Home gives "%s"', async (startDate, shown) => {
  await open({}, { startDate });
  expect(total()).toHaveTextContent(new RegExp(shown));
});

test('offline, plans can be compared but not bought', async () => {
  await open({ offline: true });
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a center with no plans on sale says so', async () => {
  await open({ replies: { 'GET /plans': list([]) } });
  expect(screen.getByText('No plans are on sale at this center now')).toBeOnTheScreen();
});

test('a change starts from the current plan, and takes effect on the billing date', async () => {
  const { billing } = await sampleBilling();
  const [card] = await billing.listCards();
  const confirmation = { homeCenterId: CENTER.id, expectedTotalKrw: 64_000, idempotencyKey: 'key' };
  const { membership }: any = await billing.startSubscription(
    MONTHLY.id,
    ['towel'],
    TODAY,
    card.id,
    confirmation,
  );
  await open({ billing }, { changeMembershipId: membership.id });
  expect(screen.getByRole('checkbox', { name: /Towel/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
  expect(screen.queryByText('Start date')).toBeNull();

  fireEvent.press(radio(/^Premium/));
  expect(total()).toHaveTextContent('₩104,000 /moFrom 10 Apr');
  expect(screen.getByRole('button', { name: 'Review' })).toBeEnabled();
  fireEvent.press(screen.getByRole('checkbox', { name: /Towel/ }));
  expect(total()).toHaveTextContent(/₩99,000/);
});

test('Korean amounts and dates read as Korean', async () => {
  await open({ language: 'ko' });
  expect(total()).toHaveTextContent('59,000원 /월3월 10일 시작, 4월 10일 갱신');
});

test('with another center named, the cheapest plan for both is marked, and the rest say what they miss', async () => {
  await open();
  await tap('Other centers');
  await chooseCenter(PREMIUM_CENTER);
  expect(radio(/^Monthly/)).toHaveTextContent(/Misses Sample Club/);
  await tap('Choose Premium monthly');
  expect(radio(/^Monthly/)).toHaveTextContent(/₩99,000.*Cheapest for all your centers/);
  await tap('Remove Sample Club');
  expect(screen.queryByText(/Misses|Cheapest/)).toBeNull();
});

test('a tier that lacks the chosen term says which plan took its place', async () => {
  await open();
  await tap(/3-month pass/, 'radio');
  await tap(/^Premium/, 'radio');
  expectText('Premium 3-month pass is not on offer here, so Premium monthly is selected.');
  await tap(/Towel/, 'checkbox');
  expect(screen.queryByText('Your choice has changed')).toBeNull();
});

test('choices that leave the catalogue are told of, and do not come back with it', async () => {
  const { replies, store } = await open();
  await tap(/3-month pass/, 'radio');
  await tap(/Towel/, 'checkbox');
  const published = { ...replies };
  async function publish(lists) {
    Object.assign(replies, lists);
    act(() => void store.dispatch(api.util.invalidateTags(['Catalog'])));
    for (let step = 0; step < 3; step++) await settle();
  }
  await publish({ 'GET /plans': list([MONTHLY]), 'GET /add-ons': list([]) });
  expectText(/Standard 3-month pass is not on offer here.*taken off: Towel/);
  await publish(published);
  expect(radio(/3-month pass/)).not.toBeChecked();
  expect(total()).toHaveTextContent(/^₩59,000/);
});

test('a plan of a kind that only a newer server knows is not sold', async () => {
  const daily = { ...MONTHLY, id: 'daily', type: 'daily', priceKrw: 9_000 };
  await open({ replies: { 'GET /plans': list([daily, ...PLANS]) } });
  expect(screen.queryByText(/₩9,000/)).toBeNull();
});

describe('a member who has a plan', () => {
  const wayOn = () => screen.getByTestId('way-on');
  const at = (held, { id }) => held.show('PlanPicker', { centerId: id });

  test('is told where it admits already', async () => {
    await at(await holding(PREMIUM_MONTHLY), PREMIUM_CENTER);
    expect(wayOn()).toHaveTextContent(/Your Premium monthly already lets you in here/);
    await tap('Check in');
    expect(screen.getByRole('tab', { name: 'Check-In' })).toBeSelected();
  });

  test('is offered premium today or from the next cycle where it does not', async () => {
    const held = await holding(MONTHLY);
    await at(held, PREMIUM_CENTER);
    expect(wayOn()).toHaveTextContent(/Start Premium monthly today₩99,000 today/);
    await tap('Nothing today. ₩99,000 on 10 Apr');
    await tap(/^I agree/, 'checkbox');
    await tap('Confirm change');
    expectText('Changes to Premium monthly on 10 Apr for ₩99,000');
  });

  test('can keep a canceled subscription', async () => {
    const held = await holding(MONTHLY);
    await held.billing.cancel(held.id);
    await at(held, CENTER);
    await tap('Nothing today. ₩59,000 on 10 Apr');
    await tap('Keep subscription');
    expect(wayOn()).toHaveTextContent(/Renews on 10 Apr for ₩59,000/);
  });

  test('can pay one that is past due', async () => {
    const held = await holding(MONTHLY);
    await held.decline();
    held.billing.answerCharges('approve');
    await at(held, CENTER);
    await tap('₩59,000 for 10 Apr – 9 May');
    await tap('Pay ₩59,000');
    await tap('Done');
    expect(wayOn()).toHaveTextContent(/already lets you in here/);
  });
});
