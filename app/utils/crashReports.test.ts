/* eslint-disable @typescript-eslint/no-require-imports -- each test loads the app anew */
import { createServer, request } from 'node:http';

// The real client, whose reports go to a server on loopback.
jest.mock('@bugsnag/expo', () => jest.requireActual('@bugsnag/expo'));
jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digestStringAsync: async () => '' }));
jest.mock('expo-secure-store', () => ({ getItem: () => mockDeviceId, setItem: () => {} }));
// Bugsnag sends a crash by way of a file, since the app may not live to finish a request.
jest.mock('expo-file-system', () => {
  const disk = new Map();
  class File {
    constructor(...path) {
      this.uri = path.join('/');
      this.name = this.uri.split('/').at(-1);
    }
    write = (text) => disk.set(this.uri, text);
    text = async () => disk.get(this.uri);
    delete = () => disk.delete(this.uri);
  }
  class Directory extends File {
    exists = true;
    list = () => [...disk.keys()].filter((it) => it.startsWith(this.uri)).map((it) => new File(it));
  }
  return { File, Directory, Paths: { cache: { uri: 'cache' } } };
});

const mockDeviceId = 'cjld2cjxh0000qzrmn831i7rn';
const API_KEY = '0123456789abcdef0123456789abcdef';
const MEMBERSHIP_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const API = 'https://api.example';
const SECRETS = [
  'passwordDigits',
  '4242424242424242',
  'session-token',
  'member@example.com',
  mockDeviceId,
];
const pause = (ms) => new Promise((resume) => setTimeout(resume, ms));

let received, bugsnag, crash, NetInfo;

/** Our API refuses everything. Whatever else is fetched must be the mock, and goes over a socket. */
async function fetchFromPhone(url, { method, headers, body }) {
  if (url.startsWith(API)) {
    const message = 'Card 4242424242424242 of member@example.com';
    return Response.json({ code: 'card_declined', message }, { status: 402 });
  }
  expect(new URL(url).hostname).toBe('127.0.0.1');
  return new Promise((resolve, reject) =>
    request(url, { method, headers, agent: false }, (reply) =>
      resolve(new Response(null, { status: reply.resume().statusCode })),
    )
      .on('error', reject)
      .end(body),
  );
}

async function launch(apiKey = API_KEY) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = apiKey;
  NetInfo = require('@react-native-community/netinfo');
  const reports = require('./crashReports');
  reports.startCrashReports();
  await pause(20);
  const token = () => 'session-token';
  const http = require('./http').createHttp({ address: API, token, onSessionOver() {} });
  const failACall = () =>
    http('POST', `/memberships/${MEMBERSHIP_ID}/pay`, {
      query: { email: 'member@example.com' },
      body: { number: '4242424242424242', passwordDigits: '97' },
    }).catch((error) => error.failure.code);
  return { ...reports, failACall };
}

async function onlyEvent() {
  while (received.length === 0) await pause(10);
  await pause(100);
  expect(received).toHaveLength(1);
  const [{ text, headers }] = received;
  expect(headers['bugsnag-api-key']).toBe(API_KEY);
  for (const secret of [...SECRETS, MEMBERSHIP_ID]) expect(text).not.toContain(secret);
  return JSON.parse(text).events[0];
}

beforeEach(async () => {
  jest.useRealTimers();
  received = [];
  bugsnag = createServer(async (incoming, reply) => {
    const text = Buffer.concat(await incoming.toArray()).toString();
    received.push({ text, headers: incoming.headers });
    reply.writeHead(202).end();
  });
  await new Promise((ready) => bugsnag.listen(0, '127.0.0.1', ready));
  process.env.EXPO_PUBLIC_BUGSNAG_URL = `http://127.0.0.1:${bugsnag.address().port}`;
  globalThis.fetch = fetchFromPhone;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => () => {},
    setGlobalHandler: (handler) => (crash = handler),
  };
});
afterEach(() => bugsnag.close());

test('a failed call is reported with its route, its code and the profile id, and no more', async () => {
  const { setReportedMember, failACall } = await launch();
  setReportedMember('profile-id');
  await failACall();
  const event = await onlyEvent();
  expect(event.exceptions[0].message).toBe('POST /memberships/:id/pay: card_declined');
  expect(event.user).toEqual({ id: 'profile-id' });
  expect(event.breadcrumbs).toEqual([]);
  expect(event.unhandled).toBe(false);
});

test('a crash after signing out is reported with no user and no device id', async () => {
  const { setReportedMember } = await launch();
  setReportedMember('profile-id');
  setReportedMember(undefined);
  crash(new TypeError('Something broke'), true);
  const event = await onlyEvent();
  expect(event.exceptions[0]).toMatchObject({
    errorClass: 'TypeError',
    message: 'Something broke',
  });
  expect(event.unhandled).toBe(true);
  expect(event.user).toEqual({});
});

test('a thrown value that is not an Error is not copied into the report', async () => {
  await launch();
  crash({ body: { number: '4242424242424242' } }, false);
  expect((await onlyEvent()).exceptions[0].errorClass).toBe('InvalidError');
});

test('an error that a screen recovered from is reported as handled', async () => {
  (await launch()).reportError(new TypeError('A screen broke'));
  expect(await onlyEvent()).toMatchObject({ unhandled: false, severity: 'error' });
});

test("NetInfo's own probe is turned off before Bugsnag first uses it", async () => {
  await launch();
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.fetch.mock.invocationCallOrder[0],
  );
});

test('nothing is sent without a key, or for a call made offline', async () => {
  await (await launch('')).failACall();
  const { failACall } = await launch();
  NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });
  await failACall();
  await pause(200);
  expect(received).toEqual([]);
});

test('when Bugsnag is unreachable, the call fails as it would have and nothing is shown', async () => {
  const { failACall } = await launch();
  bugsnag.close();
  const shown = ['info', 'warn', 'error'].map((level) => jest.spyOn(console, level));
  // Its later tries must not outlive the test.
  jest.useFakeTimers({ advanceTimers: true });
  expect(await failACall()).toBe('card_declined');
  await pause(300);
  for (const spy of shown) expect(spy).not.toHaveBeenCalled();
});
