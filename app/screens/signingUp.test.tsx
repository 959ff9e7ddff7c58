import { act, fireEvent, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { readExpiry } from '../components/forms/fieldKinds';
import { api } from '../store/api';
import { list, refusal, renderScreen, settle } from '../testing/render';
import { CARD, PROFILE } from '../testing/samples';

const NEWCOMER = { ...PROFILE, verifiedAt: null };

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const heading = (name) => screen.getByRole('heading', { name });
async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  for (let step = 0; step < 3; step++) await settle();
}

test('a newcomer goes from sign-up through verification and Add Card to the tabs', async () => {
  const { calls, replies } = await renderScreen('SignUp', undefined, {
    profile: null,
    replies: {
      'POST /auth/sign-up': { token: 'new', profile: NEWCOMER },
      'GET /me': { profile: NEWCOMER },
      'GET /cards': list([]),
      'POST /verify/sms': { sandboxCode: '123456' },
      'POST /verify/confirm': { profile: PROFILE },
      'POST /cards': CARD,
    },
  });
  type('E-mail', 'member@example.com');
  type('New password', 'long enough');
  await tap('Sign up');
  expect(JSON.parse((await getItemAsync('session'))!).token).toBe('new');

  type('Legal name', 'Sample Member');
  type('Date of birth', '19900517');
  type('Mobile number', '+82 10-1234-5678');
  fireEvent.press(screen.getByRole('checkbox'));
  await tap('Send code');
  await tap('Fill in the code');
  replies['GET /me'] = { profile: PROFILE };
  await tap('Verify');

  await tap('Fill in the approved card');
  await tap('Save card');
  expect(screen.getByRole('tab', { name: 'Centers' })).toBeSelected();
  expect(calls.find(({ route }) => route === 'POST /cards')).toMatchObject({
    headers: { Authorization: 'Bearer new' },
    body: { number: '4242 4242 4242 4242', expMonth: 12, expYear: 2032, cvc: '123' },
  });
});

test('each bad field has its own error, and nothing is sent', async () => {
  const { calls } = await renderScreen('AddCard');
  type('Card number', '4242424242424241');
  type('Expiry', '1331');
  await tap('Save card');
  for (const error of [/not a valid card number/, /month and year/, /3 or 4 digits/]) {
    expect(screen.getByText(error)).toBeOnTheScreen();
  }
  expect(calls.map(({ route }) => route)).not.toContain('POST /cards');
});

test("the server's refusal shows beside its field, with the text kept", async () => {
  await renderScreen(
    'SignUp',
    { email: 'taken@example.com' },
    { profile: null, replies: { 'POST /auth/sign-up': refusal('email_taken') } },
  );
  type('New password', 'long enough');
  await tap('Sign up');
  expect(screen.getByHintText(/already exists/)).toHaveDisplayValue('taken@example.com');
});

test('a double tap on Save card saves one card', async () => {
  const { calls } = await renderScreen('AddCard', undefined, { replies: { 'POST /cards': CARD } });
  await tap('Fill in the approved card');
  const save = screen.getByRole('button', { name: 'Save card' });
  act(() => [save, save].forEach((button) => fireEvent.press(button)));
  await settle();
  expect(calls.filter(({ route }) => route === 'POST /cards')).toHaveLength(1);
});

test('typed text is not lost without a question', async () => {
  await renderScreen('VerifyIdentity', undefined, { profile: NEWCOMER });
  type('Legal name', 'Sample');
  await tap('Later');
  await tap('Keep typing');
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Sample');
  await tap('Later');
  await tap('Leave');
  expect(screen.queryByLabelText('Legal name')).toBeNull();
});

test("a 401 signs the member out, says why, and leaves none of the member's data", async () => {
  const { store, replies } = await renderScreen('Cards');
  expect(JSON.stringify(store.getState())).toContain(CARD.last4);
  replies['GET /memberships'] = refusal('session_required');
  act(() => void store.dispatch(api.util.invalidateTags(['Billing'])));
  for (let step = 0; step < 3; step++) await settle();
  expect(heading('Gym Finder')).toBeOnTheScreen();
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use the sample member' })).toBeOnTheScreen();
  expect(JSON.stringify(store.getState())).not.toMatch(/"4242"|member@example/);
  expect(await getItemAsync('session')).toBeNull();
});

test('the sample member is offered only on the sandbox', async () => {
  await renderScreen('SignIn', undefined, {
    profile: null,
    replies: { 'GET /health': { status: 'ok', sandbox: false, today: '2027-03-10' } },
  });
  expect(heading('Gym Finder')).toBeOnTheScreen();
  expect(screen.queryByText(/sample|sandbox/i)).toBeNull();
});

test.each(['09/31', '0931', '9/31', '09 / 2031', '０９/３１', '09-31'])(
  'the expiry %s is read',
  (typed) => {
    expect(readExpiry(typed)).toEqual({ expMonth: 9, expYear: 2031 });
  },
);

test.each(['', '931', '00/31', '13/31', '31/09', '2031/09'])(
  'the expiry "%s" is refused',
  (typed) => {
    expect(readExpiry(typed)).toBeNull();
  },
);

test('personal details are sent only with consent', async () => {
  const { calls } = await renderScreen('VerifyIdentity', undefined, { profile: NEWCOMER });
  const sent = () => calls.filter(({ route }) => route === 'POST /verify/sms');
  type('Legal name', 'Sample Member');
  type('Date of birth', '19900517');
  type('Mobile number', '01012345678');
  await tap('Send code');
  expect(screen.getByText(/Tick the box to agree/)).toBeOnTheScreen();
  expect(sent()).toEqual([]);
  fireEvent.press(screen.getByRole('checkbox'));
  await tap('Send code');
  expect(sent()).toMatchObject([{ body: { legalName: 'Sample Member', consent: true } }]);
});
