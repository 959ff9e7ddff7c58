import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';
import { list } from '../testing/render';
import { CENTER, PLANS, PROFILE } from '../testing/samples';
import { MAX_SAVED_LENGTH, readText, saveText } from '../utils/device/savedText';
import { RequestFailed } from '../utils/failure';
import { startOfflineCache, withOfflineCache } from './offlineCache';
import { sessionExpired, sessionRestored } from './session';
import { createStore } from './store';

const ANDROID_ENTRY_BYTES = 2_000_000;
const UNREACHABLE = new RequestFailed({ code: 'unreachable', message: '' });
const ACTIVE = { id: 'one', status: 'active', startDate: '2027-03-01', createdAt: '2027-03-01' };
const LATER = { id: 'two', status: 'scheduled', startDate: '2027-03-20', createdAt: '2027-03-02' };

const saving = () => jest.advanceTimersByTimeAsync(10);
const stored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
const connection = (answering) => ({
  isAnswering: () => answering,
  check: async () => {},
  onOffline: () => () => {},
});

async function hear(path, reply, query?, member = PROFILE.id) {
  await withOfflineCache(
    async () => reply,
    connection(true),
    () => member,
  )('GET', path, { query });
  await saving();
}

function ask(path, query?, { member = PROFILE.id, error = UNREACHABLE, answering = false } = {}) {
  return withOfflineCache(
    () => Promise.reject(error),
    connection(answering),
    () => member,
  )('GET', path, { query });
}

const centers = (count) =>
  Array.from({ length: count }, (_, index) => ({
    ...CENTER,
    id: randomUUID(),
    name: `견본 피트니스 ${index}호점`,
    address: `경기도 견본시 견본구 견본동 ${index}번지 견본타워 3층`,
    lat: 37.1234567891 + (index % 7),
    lng: 127.1234567891,
    tier: index % 5 ? 'standard' : 'premium',
  }));

test.each([3_141, 31_410])(
  '%d centers come back whole, from entries that Android can read',
  async (count) => {
    const reply = list(centers(count));
    await hear('/centers', reply, { regionId: 'big' });
    for (const [, text] of await stored()) {
      expect(Buffer.byteLength(text)).toBeLessThan(ANDROID_ENTRY_BYTES);
    }
    expect(await ask('/centers', { regionId: 'big' })).toEqual(reply);
    await expect(ask('/centers', { regionId: 'other' })).rejects.toBe(UNREACHABLE);
  },
);

test('the widest characters fit an entry, and no emoji is cut in two', async () => {
  for (const text of ['헬'.repeat(1_200_000), `a${'💪'.repeat(600_000)}`]) {
    await saveText('wide', text);
    for (const [, part] of await stored()) {
      expect(Buffer.byteLength(part)).toBeLessThan(ANDROID_ENTRY_BYTES);
      expect(part.isWellFormed()).toBe(true);
    }
    expect((await readText('wide')) === text).toBe(true);
  }
});

test('the oldest text makes room, one too large displaces nothing, and no part is left behind', async () => {
  const half = 'x'.repeat(MAX_SAVED_LENGTH / 2);
  for (const name of ['first', 'second', 'third']) await saveText(name, half);
  await saveText('huge', `${half}${half}x`);
  await saveText('third', 'short');
  const names = ['first', 'second', 'third', 'huge'];
  const lengths = await Promise.all(names.map(async (name) => (await readText(name))?.length));
  expect(lengths).toEqual([undefined, half.length, 5, undefined]);
  expect((await stored()).flat().join('').length).toBeLessThan(half.length + 1_000);
});

test('a save that was cut short, or storage that fails, counts as nothing saved', async () => {
  await hear('/centers', list(centers(10_000)), { regionId: 'big' });
  await AsyncStorage.removeItem((await AsyncStorage.getAllKeys()).at(-1));
  await expect(ask('/centers', { regionId: 'big' })).rejects.toBe(UNREACHABLE);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await hear('/plans', list(PLANS));
  await expect(ask('/plans')).rejects.toBe(UNREACHABLE);
});

test('a refusal is never hidden, and memberships are not served while the server answers', async () => {
  await hear('/plans', list(PLANS));
  await hear('/memberships', list([ACTIVE]));
  const error = new RequestFailed({ code: 'session_required', message: '', status: 401 });
  await expect(ask('/memberships', {}, { error, answering: true })).rejects.toBe(error);
  await expect(ask('/memberships', {}, { answering: true })).rejects.toBe(UNREACHABLE);
  expect(await ask('/plans', {}, { answering: true })).toEqual(list(PLANS));
});

test('lists and details agree on the latest that was heard of a membership', async () => {
  const timeline = [{ kind: 'purchased' }];
  await hear('/memberships/one', { ...ACTIVE, timeline });
  await hear('/memberships', list([LATER, ACTIVE]));
  expect((await ask('/memberships')).items).toMatchObject([LATER, ACTIVE]);
  expect(await ask('/memberships/one')).toMatchObject({ ...ACTIVE, timeline });

  await hear('/memberships', list([{ ...ACTIVE, status: 'canceled' }]));
  expect((await ask('/memberships')).items).toMatchObject([LATER, { status: 'canceled' }]);
  expect(await ask('/memberships/one')).toMatchObject({ status: 'canceled', timeline: [] });
});

test("one member's memberships are never served to another, and go at the next launch", async () => {
  await hear('/memberships', list([ACTIVE]));
  await hear('/plans', list(PLANS));
  await expect(ask('/memberships', {}, { member: 'next' })).rejects.toBe(UNREACHABLE);
  await startOfflineCache(createStore());
  expect((await stored()).join()).not.toContain(PROFILE.id);
  expect(await ask('/plans')).toEqual(list(PLANS));
});

test('a reply that lands as the session ends is not saved', async () => {
  const store = createStore();
  store.dispatch(sessionRestored({ token: 'token', profile: PROFILE }));
  await startOfflineCache(store);
  const memberId = () => store.getState().session.member?.profile.id;
  await hear('/memberships', list([ACTIVE]));
  await withOfflineCache(
    async () => list([LATER]),
    connection(true),
    memberId,
  )('GET', '/memberships');
  store.dispatch(sessionExpired());
  await saving();
  expect(await stored()).toEqual([['cache/index', '[]']]);
});
