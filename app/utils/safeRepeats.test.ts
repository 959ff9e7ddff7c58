import { answerRequests, refusal } from '../testing/render';
import { createHttp } from './http';
import { withSafeRepeats } from './safeRepeats';

const lost = () => Promise.reject(new TypeError('Network request failed'));
const silent = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));

/** The server gives these answers in turn, and then the last one for ever. */
function serverAnswers(...answers) {
  const next = (call) => {
    const answer = answers.length > 1 ? answers.shift() : answers[0];
    return typeof answer === 'function' ? answer(call) : answer;
  };
  const calls = answerRequests({ 'POST /cards': next, 'POST /quotes': next });
  const http = withSafeRepeats(
    createHttp({ address: '', token: () => 'token', onSessionOver() {} }),
  );
  return {
    keys: () => calls.map(({ headers }) => headers['Idempotency-Key']),
    async post(path = '/cards', call = {}) {
      const ending = http('POST', path, call).catch(({ failure }) => failure.code);
      await jest.advanceTimersByTimeAsync(16_000);
      return ending;
    },
  };
}

test.each([
  ['a lost reply', lost],
  ["a proxy's page", () => new Response('<h1>Bad gateway</h1>', { status: 502 })],
  ['a copy still at work', refusal('request_in_progress')],
])('after %s a write is repeated under its key, and the next has another', async (_, first) => {
  const { post, keys } = serverAnswers(first, { saved: true });
  expect(await post()).toEqual({ saved: true });
  await post();
  const [key, repeat, next] = keys();
  expect(repeat).toBe(key);
  expect(next).not.toBe(key);
});

test("a write that timed out is unconfirmed, and keeps its key through an outage to the member's next try", async () => {
  const { post, keys } = serverAnswers(silent, refusal('service_unavailable'), { saved: true });
  expect([await post(), await post(), await post()]).toEqual([
    'unconfirmed',
    'service_unavailable',
    { saved: true },
  ]);
  expect(keys()).toEqual(Array(3).fill(keys()[0]));
});

test('a refusal, a quote and a payment are each sent once', async () => {
  const { post, keys } = serverAnswers(refusal('card_refused'), lost);
  expect(await post()).toBe('card_refused');
  expect(await post('/quotes')).toBe('unreachable');
  expect(await post('/cards', { idempotencyKey: 'its own' })).toBe('unreachable');
  expect(keys()).toEqual([expect.stringMatching(/^[\da-f]{32}$/), undefined, 'its own']);
});
