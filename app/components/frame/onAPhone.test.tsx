import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { outcomeMissed } from '../../store/payment';
import { expectText, tap } from '../../testing/memberships';
import { list, refusal, renderScreen, settle } from '../../testing/render';
import { CARD } from '../../testing/samples';
import { sensors } from '../../testing/sensors';
import * as crashReports from '../../utils/crashReports';

const isIos = Platform.OS === 'ios';

test("a payment's outcome waits behind an open dialog, and on iOS until that has faded out", async () => {
  const { store } = await renderScreen('Cards');
  const titles = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);
  await tap('Remove');
  const failure = { code: 'card_declined', message: 'Card was declined' };
  act(() => void store.dispatch(outcomeMissed({ failure })));
  expect(titles()).toEqual(['Remove this card?']);
  fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
  await settle(300);
  expect(titles()).toHaveLength(isIos ? 0 : 1);
  await settle(200);
  expectText('Card was declined');
});

test('VoiceOver is told of a refusal', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  const replies = { 'POST /cards': refusal('gateway_unavailable') };
  await renderScreen('AddCard', undefined, { replies });
  await tap('Fill in the approved card');
  await tap('Save card');
  const heard = ['Payments are unavailable right now. Nothing was charged', { queue: true }];
  expect(announce.mock.calls).toEqual(isIos ? [heard] : []);
});

test('a screen that cannot be drawn is reported, keeps its way back, and recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const report = jest.spyOn(crashReports, 'reportError');
  const { replies } = await renderScreen('Cards', undefined, {
    replies: { 'GET /cards': list([null]) },
  });
  expectText('This screen could not be shown');
  expect(report).toHaveBeenCalledWith(expect.any(TypeError));
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  replies['GET /cards'] = list([CARD]);
  await tap('Try again');
  expectText(/4242/);
});

test("a refusal that this app does not know shows in the server's words", async () => {
  const unknown = Response.json(
    { code: 'card_abroad', message: 'Use a Korean card' },
    { status: 422 },
  );
  await renderScreen('AddCard', undefined, { replies: { 'POST /cards': unknown } });
  await tap('Fill in the approved card');
  await tap('Save card');
  expectText('Use a Korean card');
});

test('Android asks again after "Only this time" has lapsed, but not after a refusal', async () => {
  const timesAsked = async (answer) => {
    Object.assign(sensors, {
      permissions: { camera: 'denied' },
      canAskAgain: true,
      answer,
      asked: [],
    });
    await renderScreen('CheckIn');
    screen.unmount();
    return sensors.asked.length;
  };
  const asks = [
    await timesAsked('granted'),
    await timesAsked('denied'),
    await timesAsked('denied'),
  ];
  expect(asks).toEqual(isIos ? [0, 0, 0] : [1, 1, 0]);
});
