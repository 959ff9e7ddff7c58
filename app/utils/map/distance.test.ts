import { REGION } from '../../testing/samples';
import { distanceText, metresBetween, regionsNear } from './distance';

test('distances are along the globe', () => {
  const [seoul, busan] = [
    { lat: 37.5665, lng: 126.978 },
    { lat: 35.1796, lng: 129.0756 },
  ];
  expect(metresBetween(seoul, busan) / 1000).toBeCloseTo(325, 0);
  expect(metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: 60, lng: 0 }, { lat: -60, lng: 180 })).toBeCloseTo(20_015_087, 0);
});

test.each([
  [0, '0 m'],
  [848, '850 m'],
  [994, '990 m'],
  [995, '1.0 km'],
  [3_210, '3.2 km'],
  [5_448, '5.4 km'],
  [99_960, '100 km'],
])('%d metres read as %s', (metres, text) => expect(distanceText(metres)).toBe(text));

test('near me is the nearest region, and any other with centers within 10 km', () => {
  const box = (id, south) => ({
    ...REGION,
    id,
    bounds: { south, north: south + 1, west: 126, east: 128 },
  });
  const bare = { ...REGION, id: 'bare', centroidLat: 37.01, centroidLng: 127, bounds: null };
  const near = (regions) => regionsNear({ lat: 37, lng: 127 }, regions).map(({ id }) => id);
  const regions = [box('11 km', 37.1), box('9 km', 37.08), box('around', 36.5), bare];
  expect(near(regions)).toEqual(['around', '9 km']);
  expect(near([box('far', 39), box('farther', 40)])).toEqual(['far']);
  expect(near([box('far', 39), bare])).toEqual(['bare']);
  expect(near([])).toEqual([]);
});
