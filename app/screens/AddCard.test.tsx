import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { expectText, tap } from '../testing/memberships';
import { list, refusal, renderScreen, SERVICE } from '../testing/render';
import { CARD } from '../testing/samples';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const saves = (calls) => calls.filter(({ route }) => route === 'POST /cards');

test("a Korean gateway's fields are asked for in place of the CVC, and kept nowhere", async () => {
  const { calls, store } = await renderScreen('AddCard', undefined, {
    replies: {
      'GET /service': { ...SERVICE, cardFields: ['passwordDigits', 'birthOrBusinessNumber'] },
      'POST /cards': refusal('invalid_request', { field: 'birthOrBusinessNumber' }),
    },
  });
  expect(screen.queryByLabelText('CVC')).toBeNull();
  expect(screen.getByLabelText(/^Card password/)).toHaveProp('secureTextEntry', true);
  await tap('Fill in the approved card');
  type(/^Card password/, '97');
  await tap('Save card');
  expect(saves(calls)[0].body).toEqual({
    number: '4242 4242 4242 4242',
    expMonth: 12,
    expYear: 2032,
    passwordDigits: '97',
    birthOrBusinessNumber: '900517',
  });
  expect(screen.getByHintText(/Enter a date such as 900517/)).toHaveDisplayValue('900517');
  const kept = [store.getState(), await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())];
  expect(JSON.stringify(kept)).not.toMatch(/"97|4242 4242|900517/);
});

test('leaving without saving sends nothing', async () => {
  const { calls } = await renderScreen('AddCard');
  await tap('Fill in the approved card');
  await tap('Later');
  expectText('Leave without saving?');
  await tap('Leave');
  expect(screen.queryByLabelText('Card number')).toBeNull();
  expect(saves(calls)).toEqual([]);
});

test('leaving is not called "without saving" once the card has been sent', async () => {
  await renderScreen('AddCard', undefined, {
    replies: { 'POST /cards': () => new Promise(() => {}) },
  });
  await tap('Fill in the approved card');
  await tap('Save card');
  await tap('Later');
  expectText('This may already be saved');
  expect(screen.queryByText('Leave without saving?')).toBeNull();
});

test('an unusable card is flagged, and saving it again renews it', async () => {
  const card = { ...CARD, isDefault: false };
  const { replies } = await renderScreen('Cards', undefined, {
    replies: { 'GET /cards': list([{ ...card, unusable: true }]), 'POST /cards': card },
  });
  expectText("Can't be used");
  expect(screen.queryByRole('button', { name: 'Set as default' })).toBeNull();
  await tap('Save it again');
  await tap('Fill in the approved card');
  replies['GET /cards'] = list([card]);
  await tap('Save card');
  expect(screen.getByTestId('card')).not.toHaveTextContent(/Can't be used/);
});
