import * as fc from 'fast-check';
import { CENTER } from '../../testing/samples';
import { cornerOf, dragged, framing, project } from './mapView';
import { clusterAt, spotsInView } from './pins';

const SIZE = { width: 320, height: 370, covered: 185 };
const degrees = (min, max) => fc.double({ min, max, noNaN: true });
const places = fc.array(fc.record({ lat: degrees(35, 38), lng: degrees(126, 130) }), {
  minLength: 1,
  maxLength: 60,
});

test('the opening view has every center under exactly one pin, clear of the sheet and of other pins', () => {
  const property = fc.property(places, (all) => {
    const centers = all.map((place, index) => ({ ...CENTER, ...place, id: String(index) }));
    const view = framing(centers, SIZE, 15);
    const room = SIZE.height - SIZE.covered;
    const spots = spotsInView(
      clusterAt(centers, view.zoom),
      { viewpoint: view, size: SIZE, room },
      0,
    );
    const pinned = spots.flatMap(({ pin }) => pin.centers);
    expect(pinned.map(({ id }) => id).sort()).toEqual(centers.map(({ id }) => id).sort());
    for (const spot of spots) {
      for (const other of spots.filter((it) => it !== spot)) {
        expect(Math.hypot(spot.x - other.x, spot.y - other.y)).toBeGreaterThan(44);
      }
      for (const center of spot.pin.centers) {
        const [one, two] = [center, spot.pin.centers[0]].map((it) => project(it, view.zoom));
        expect(Math.hypot(one.x - two.x, one.y - two.y)).toBeLessThan(49);
      }
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('a drag moves the map by as much as the finger', () => {
  const view = { lat: 37.5, lng: 127, zoom: 12.5 };
  const [before, after] = [view, dragged(view, { x: 40, y: -25 })].map((it) => cornerOf(it, SIZE));
  expect(before.x - after.x).toBeCloseTo(40);
  expect(before.y - after.y).toBeCloseTo(-25);
});
