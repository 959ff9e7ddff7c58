import { answerRequests, refusal } from '../testing/render';
import { createHttp } from './http';

const connect = (address = '', token = () => 'token', onSessionOver = () => {}) =>
  createHttp({ address, token, onSessionOver });

test('a call is given up after 15 seconds', async () => {
  const calls = answerRequests({
    'GET /me': ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  });
  const ending = connect()('GET', '/me').catch((error) => error.failure.code);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(calls[0].signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(await ending).toBe('timed_out');
});

test('a 401 for an earlier session does not end the present one', async () => {
  let token = 'old';
  answerRequests({ 'GET /me': refusal('session_required') });
  const onSessionOver = jest.fn();
  const http = connect('', () => token, onSessionOver);
  const late = http('GET', '/me');
  token = 'new';
  await expect(late).rejects.toThrow('Sign in to continue');
  expect(onSessionOver).not.toHaveBeenCalled();
  await expect(http('GET', '/me')).rejects.toThrow();
  expect(onSessionOver).toHaveBeenCalledTimes(1);
});

test('a release build talks to https only', async () => {
  const release = jest.replaceProperty(globalThis as any, '__DEV__', false);
  const calls = answerRequests({ 'GET https://api.example.com/me': { ok: true } });
  await expect(connect('http://api.example.com')('GET', '/me')).rejects.toThrow(/https/);
  expect(calls).toHaveLength(0);
  expect(await connect('https://api.example.com')('GET', '/me')).toEqual({ ok: true });
  release.restore();
});
