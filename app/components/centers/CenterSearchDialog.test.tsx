import { fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from '../../store/store';
import { expectText, tap } from '../../testing/memberships';
import { answerRequests, list, refusal, settle } from '../../testing/render';
import { CENTER, PREMIUM_CENTER, REGION } from '../../testing/samples';
import { Providers } from '../frame/Providers';
import { CenterSearchDialog } from './CenterSearchDialog';

const HARBOUR = {
  ...CENTER,
  id: 'harbour',
  regionId: 'busan',
  name: 'Harbour Gym',
  address: 'Busan',
};

async function open(props = {}, inBusan: any = list([HARBOUR])) {
  answerRequests({
    'GET /health': { status: 'ok' },
    'GET /regions': list([REGION, { ...REGION, id: 'busan' }]),
    'GET /centers': ({ query }) =>
      query.regionId === 'busan' ? inBusan : list([CENTER, PREMIUM_CENTER]),
    'GET /plans': list([]),
  });
  const onChoose = jest.fn();
  render(
    <Providers store={createStore()}>
      <CenterSearchDialog title="Find" onChoose={onChoose} onClose={jest.fn()} {...props} />
    </Providers>,
  );
  for (let step = 0; step < 4; step++) await settle();
  return onChoose;
}
const type = (text) => fireEvent.changeText(screen.getByLabelText('Name or address'), text);

test('it finds a center in another region by its address, and gives it back', async () => {
  const onChoose = await open();
  expectText('3 centers');
  type('busan');
  expectText('1 center');
  await tap(/^Harbour Gym/);
  expect(onChoose).toHaveBeenCalledWith(HARBOUR);
});

test('it offers only the centers that pass the filter', async () => {
  await open({ filter: ({ tier }) => tier === 'standard' });
  expectText('2 centers');
  type('club');
  expectText('No center has that name or address.');
});

test('it says so when a region could not be searched', async () => {
  await open({}, refusal('internal_error'));
  expectText('Some centers may be missing');
  expectText('2 centers');
});
