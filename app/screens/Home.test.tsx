import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { api } from '../store/api';
import { expectText, tap } from '../testing/memberships';
import { list, refusal, renderScreen, settle } from '../testing/render';
import { CENTER, PREMIUM_CENTER, REGION } from '../testing/samples';
import { sensors } from '../testing/sensors';
import { matching, programsOf } from '../utils/map/centerSearch';

const layout = { width: 390, height: 640 };
const listed = () =>
  screen.getAllByTestId('center-row').map((row) => within(row).getAllByText(/./)[0].props.children);

async function layOut() {
  await settle();
  fireEvent(screen.getByTestId('center-results'), 'layout', { nativeEvent: { layout } });
  await settle();
}

async function openNear(position, replies?) {
  Object.assign(sensors, { position, permissions: { location: 'granted' } });
  const app = await renderScreen('Home', undefined, { replies });
  await layOut();
  return app;
}

test('it asks for location once, and after a no offers regions and the settings', async () => {
  sensors.permissions.location = 'undetermined';
  const { store } = await renderScreen('Home');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();

  sensors.position = CENTER;
  await act(async () => store.dispatch(api.internalActions.onFocusLost()));
  sensors.permissions.location = 'granted';
  await act(async () => store.dispatch(api.internalActions.onFocus()));
  await settle();
  await layOut();
  expectText('Near me');
  expect(sensors.asked).toEqual(['location']);
});

test('with permission but no fix, it stops waiting and offers regions', async () => {
  sensors.permissions.location = 'granted';
  await renderScreen('Home');
  await settle(8_000);
  expectText(/Your position could not be found/);
  await tap(/^Seoul/, 'radio');
  await layOut();
  expect(listed()).toEqual(['Sample Gym', 'Sample Club']);
});

test('the list is nearest first, and is sorted again after a move', async () => {
  await openNear({ lat: 37.6, lng: 127.09 });
  expect(listed()).toEqual(['Sample Club', 'Sample Gym']);
  await act(async () => sensors.moveTo({ lat: 37.6015, lng: 127.09 }));
  expectText('880 m');
  await act(async () => sensors.moveTo(CENTER));
  await settle();
  expect(listed()).toEqual(['Sample Gym', 'Sample Club']);
});

test('iOS draws streets, Android without a key does not, and on both a pin opens its center', async () => {
  await openNear(CENTER);
  expect(screen.queryByTestId('street-map') !== null).toBe(Platform.OS === 'ios');
  expect(screen.queryByTestId('plain-map') !== null).toBe(Platform.OS === 'android');
  fireEvent.press(screen.getByLabelText('Map pin: Sample Club, Premium'));
  await settle();
  expect(screen.getByRole('heading', { name: 'Sample Club' })).toBeOnTheScreen();
});

test('a cluster comes apart when tapped, unless its gyms share one point', async () => {
  const upstairs = { ...CENTER, id: 'upstairs', name: 'Upstairs' };
  const nextDoor = { ...CENTER, id: 'next', name: 'Next Door', lat: 37.502 };
  await openNear(CENTER, { 'GET /centers': list([CENTER, upstairs, nextDoor, PREMIUM_CENTER]) });
  fireEvent.press(screen.getByLabelText('Map pin: 3 centers'));
  await settle();
  expect(screen.getByLabelText('Map pin: Next Door, Standard')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Map pin: 2 centers'));
  await settle();
  expectText('2 centers at this spot');
});

test('when one of two nearby regions fails, it shows the other and says so', async () => {
  const { replies } = await openNear(CENTER, {
    'GET /regions': list([REGION, { ...REGION, id: 'next' }]),
    'GET /centers': ({ query }) =>
      query.regionId === 'next' ? refusal('internal_error') : list([CENTER]),
  });
  expectText('Some centers may be missing');
  replies['GET /centers'] = ({ query }) =>
    list([query.regionId === 'next' ? PREMIUM_CENTER : CENTER]);
  await tap('Try again');
  await settle();
  expect(listed()).toEqual(['Sample Gym', 'Sample Club']);
  expect(screen.queryByText('Some centers may be missing')).toBeNull();
});

test('a program is one choice however operators capitalise it', () => {
  const centers = [CENTER, { ...CENTER, programs: ['yoga', 'GX'] }];
  expect(programsOf(centers)).toEqual(['GX', 'yoga']);
  expect(matching(centers, { program: 'yoga' }, [])).toEqual(centers);
});
