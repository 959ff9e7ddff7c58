import * as fc from 'fast-check';
import { boundsOf } from '@gym-finder/core/rules/bounds';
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

describe('near me', () => {
  const HERE = { lat: 37, lng: 127 };
  const region = (id, places) => ({
    ...REGION,
    id,
    places,
    bounds: places.length > 0 ? boundsOf(places) : null,
  });
  const north = (km) => ({ lat: 37 + km / 111.195, lng: 127 });
  const near = (regions, centersOf = (it) => it.places) =>
    regionsNear(HERE, regions, centersOf).map(({ id }) => id);

  test('loads every region that may hold a center within 10 km, and none without centers', () => {
    const regions = [11, 9, 1].map((km) => region(`${km} km`, [north(km)]));
    expect(near([...regions, region('bare', [])])).toEqual(['1 km', '9 km']);
    expect(near([])).toEqual([]);
  });

  test('goes on to a farther region only once the nearer one proves to have nothing as near', () => {
    const around = region('around', [north(-40), north(40)]);
    const regions = [around, region('15 km', [north(15)]), region('20 km', [north(20)])];
    expect(near(regions, () => undefined)).toEqual(['around']);
    expect(near(regions)).toEqual(['around', '15 km']);
  });

  test('never misses the nearest center', () => {
    const degrees = (min, max) => fc.double({ min, max, noNaN: true });
    const place = fc.record({ lat: degrees(36, 38), lng: degrees(126, 128) });
    const lists = fc.array(fc.array(place, { minLength: 1, maxLength: 4 }), { minLength: 1 });
    const nearest = (places) => Math.min(...places.map((it) => metresBetween(HERE, it)));
    const property = fc.property(lists, (all) => {
      const loaded = near(all.map((places, id) => region(id, places))).flatMap((id) => all[id]);
      expect(nearest(loaded)).toBe(nearest(all.flat()));
    });
    fc.assert(property, { seed: 1 });
  });
});
