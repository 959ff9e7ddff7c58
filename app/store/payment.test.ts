import AsyncStorage from '@react-native-async-storage/async-storage';
import { answerRequests, refusal, reply } from '../testing/render';
import { PROFILE } from '../testing/samples';
import { pay } from './payment';
import { sessionRestored, signedOut } from './session';
import { createStore } from './store';

const REQUEST = { kind: 'payNow', membershipId: 'sub', body: { cardId: 'card' } } as const;
const PAID = { membership: { id: 'sub' } };
const lost = () => Promise.reject(new TypeError('Network request failed'));
const silent = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));

/** The server gives these answers in turn, and then the last one for ever. */
function serverAnswers(...answers) {
  return answerRequests({
    'POST /memberships/sub/pay': (call) => {
      const answer = answers.length > 1 ? answers.shift() : answers[0];
      return typeof answer === 'function' ? answer(call) : answer;
    },
  });
}

async function launch(profile = PROFILE) {
  const store = createStore();
  store.dispatch(sessionRestored({ token: 'token', profile }));
  await jest.advanceTimersByTimeAsync(10);
  return store;
}

const keysOf = (calls) => new Set(calls.map(({ headers }) => headers['Idempotency-Key']));

afterEach(() => jest.clearAllTimers());

test.each([
  ['a 202', () => reply(202, { state: 'processing' })],
  ['a lost reply', lost],
  ['a time-out', silent],
  ['a 500', () => refusal('internal_error')],
  ['an outage of ours', () => refusal('service_unavailable')],
  ["a proxy's page", () => new Response('<h1>Forbidden</h1>', { status: 403 })],
])('after %s the same request is repeated under the same key', async (_, first) => {
  const calls = serverAnswers(first, PAID);
  const outcome = (await launch()).dispatch(pay(REQUEST));
  await jest.advanceTimersByTimeAsync(16_000);
  expect(await outcome).toEqual(PAID);
  expect(calls.map(({ body }) => body)).toEqual([REQUEST.body, REQUEST.body]);
  expect(keysOf(calls).size).toBe(1);
  expect(await AsyncStorage.getItem(`payment/${PROFILE.id}`)).toBeNull();
});

test.each(['card_declined', 'gateway_unavailable', 'payment_lapsed', 'too_many_attempts'])(
  '%s is an outcome, and the next attempt has a new key',
  async (code) => {
    const calls = serverAnswers(refusal(code));
    const store = await launch();
    expect(await store.dispatch(pay(REQUEST))).toMatchObject({ failure: { code } });
    await store.dispatch(pay(REQUEST));
    expect(keysOf(calls).size).toBe(2);
  },
);

test('a limit on attempts says nothing of a copy that was sent before it', async () => {
  serverAnswers(lost, refusal('too_many_attempts'), PAID);
  const outcome = (await launch()).dispatch(pay(REQUEST));
  await jest.advanceTimersByTimeAsync(5_000);
  expect(await outcome).toEqual(PAID);
});

test('a second tap sends nothing', async () => {
  const calls = serverAnswers(PAID);
  const store = await launch();
  expect(await Promise.all([store.dispatch(pay(REQUEST)), store.dispatch(pay(REQUEST))])).toEqual([
    PAID,
    null,
  ]);
  expect(calls).toHaveLength(1);
});

test('nothing is sent unless its key has been saved', async () => {
  const calls = serverAnswers(PAID);
  const store = await launch();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  expect(await store.dispatch(pay(REQUEST))).toMatchObject({ failure: { code: 'storage_full' } });
  expect(calls).toHaveLength(0);
});

test('an unconfirmed payment waits for its own member, and is finished at their next launch', async () => {
  const before = serverAnswers(lost);
  const first = await launch();
  void first.dispatch(pay(REQUEST));
  await jest.advanceTimersByTimeAsync(10);
  first.dispatch(signedOut());

  const after = serverAnswers(PAID);
  await launch({ ...PROFILE, id: 'someone else' });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(after).toHaveLength(0);

  const again = await launch();
  await jest.advanceTimersByTimeAsync(100);
  expect(again.getState().payment).toEqual({ unconfirmed: null, unseen: PAID });
  expect(keysOf(after)).toEqual(keysOf(before));
});

test('a payment from more than 15 minutes ago is only asked about', async () => {
  serverAnswers(lost);
  const first = await launch();
  void first.dispatch(pay(REQUEST));
  await jest.advanceTimersByTimeAsync(10);
  first.dispatch(signedOut());

  jest.setSystemTime(Date.now() + 16 * 60_000);
  const calls = serverAnswers(refusal('payment_lapsed'));
  const again = await launch();
  await jest.advanceTimersByTimeAsync(100);
  expect(calls.map(({ body }) => body)).toEqual([{ ...REQUEST.body, repeatOnly: true }]);
  expect(again.getState().payment.unseen).toMatchObject({ failure: { code: 'payment_lapsed' } });
});

test('a Confirm that met an ended session is not sent after the next sign-in', async () => {
  const calls = serverAnswers(refusal('session_required'), PAID);
  const store = await launch();
  await store.dispatch(pay(REQUEST));
  expect(store.getState().session.member).toBeNull();
  store.dispatch(sessionRestored({ token: 'another', profile: PROFILE }));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(calls.filter(({ route }) => route.endsWith('/pay'))).toHaveLength(1);
});

test('a payment that version 0.1 left on the phone is finished', async () => {
  const saved = { idempotencyKey: 'kept', confirmedAt: Date.now(), request: REQUEST };
  await AsyncStorage.setItem(`payment/${PROFILE.id}`, JSON.stringify(saved));
  const calls = serverAnswers(PAID);
  const store = await launch();
  await jest.advanceTimersByTimeAsync(100);
  expect([...keysOf(calls)]).toEqual(['kept']);
  expect(store.getState().payment.unseen).toEqual(PAID);
});
