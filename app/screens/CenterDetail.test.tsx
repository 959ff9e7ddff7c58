import { screen } from '@testing-library/react-native';
import { expectText } from '../testing/memberships';
import { renderScreen, settle } from '../testing/render';
import { CENTER, TODAY } from '../testing/samples';

const span = (open, close) => ({ open, close });

function open(changes, seoulTime = '12:00') {
  const now = new Date(`${TODAY}T${seoulTime}:00+09:00`).toISOString();
  const replies = {
    'GET /health': { status: 'ok', sandbox: true, today: TODAY, now },
    [`GET /centers/${CENTER.id}`]: { ...CENTER, ...changes },
  };
  return renderScreen('CenterDetail', { centerId: CENTER.id }, { replies });
}

test('it shows photos, each weekday’s hours, what is on offer and which plans admit', async () => {
  const hours = {
    ...CENTER.hours,
    mon: [span('00:00', '24:00')],
    tue: [span('05:00', '02:00')],
    thu: [span('06:00', '12:00'), span('14:00', '00:00')],
    sun: [],
  };
  await open({ hours, photos: ['/one.svg', '/two.svg'], acceptedPlanTypes: ['period'] }, '01:30');
  const texts = [CENTER.address, 'Standard', 'Period pass', 'Yoga', 'Showers', 'Wed · Today'];
  const times = ['Open 24 hours', '05:00 – 02:00 next day', '06:00 – 12:00 14:00 – 24:00'];
  for (const text of [...texts, ...times, 'Closed', 'Open now']) expectText(text);
  expect(screen.getByLabelText('Photo 2 of 2')).toBeOnTheScreen();
  expect(screen.queryByText(/Monthly subscription|away/)).toBeNull();
});

test('“Open now” follows the server’s clock, and turns at closing time', async () => {
  const { replies } = await open({}, '22:59');
  expectText('Open now');
  delete replies['GET /health'];
  await settle(80_000);
  expectText('Closed now');
});

test('a center that has left cannot be bought at', async () => {
  await open({ active: false });
  expectText('This center is no longer affiliated');
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
});
