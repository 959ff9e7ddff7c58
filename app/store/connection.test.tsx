import { screen } from '@testing-library/react-native';
import { expectText, holding, tap } from '../testing/memberships';
import { list, renderScreen, settle } from '../testing/render';
import { MONTHLY, TODAY } from '../testing/samples';

const BANNER = /You're offline/;
const HEALTH = { status: 'ok', sandbox: true, today: TODAY };
const hangs = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
const lost = () => Promise.reject(new TypeError('Network request failed'));
const after = (ms, answer) => () => new Promise((resolve) => setTimeout(resolve, ms, answer));
const everyRoute = (replies, answer) =>
  Object.fromEntries(Object.keys(replies).map((route) => [route, answer]));

async function pass(seconds) {
  for (let step = 0; step < seconds * 2; step++) await settle(500);
}

test('with the server hanging, saved memberships show at once, then the banner, then what is new', async () => {
  const membership = await (await holding(MONTHLY)).stored();
  const first = await renderScreen('MyMemberships', undefined, {
    replies: { 'GET /memberships': list([membership]) },
  });
  screen.unmount();
  const { replies } = await renderScreen('MyMemberships', undefined, {
    replies: everyRoute(first.replies, hangs),
  });
  expectText(/Standard monthly/);
  await pass(2);
  expectText(BANNER);

  Object.assign(replies, first.replies, { 'GET /memberships': list([]) });
  await pass(18);
  expect(screen.queryByText(BANNER)).toBeNull();
  expectText('No memberships yet');
});

test.each([
  ['hangs', hangs],
  ['fails', lost],
])('one route that %s does not take the app offline', async (_, answer) => {
  await renderScreen('Cards', undefined, { replies: { 'GET /cards': answer } });
  await pass(3);
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('a slow network is found out once, and then stays online', async () => {
  const slow = (usual) =>
    Object.fromEntries(Object.entries(usual).map(([route, it]) => [route, after(3_000, it)]));
  const first = await renderScreen('Cards');
  screen.unmount();
  const { store } = await renderScreen('Cards', undefined, { replies: slow(first.replies) });
  await pass(4);
  const states = new Set();
  store.subscribe(() => states.add(store.getState().api.config.online));
  await pass(70);
  expect([...states]).toEqual([true]);
});

test('a sign-out made offline ends the session at a later launch, once', async () => {
  const first = await renderScreen('Account');
  Object.assign(first.replies, everyRoute(first.replies, lost), { 'POST /auth/sign-out': lost });
  await tap('Sign out');
  await pass(4);
  screen.unmount();

  const replies = {
    'GET /health': HEALTH,
    'POST /auth/sign-out': new Response(null, { status: 204 }),
  };
  const signOutsAtLaunch = async () => {
    const { calls } = await renderScreen('SignIn', undefined, { profile: null, replies });
    screen.unmount();
    return calls.filter(({ route }) => route === 'POST /auth/sign-out');
  };
  expect(await signOutsAtLaunch()).toMatchObject([{ headers: { Authorization: 'Bearer token' } }]);
  expect(await signOutsAtLaunch()).toEqual([]);
});
