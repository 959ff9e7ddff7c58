import * as fc from 'fast-check';
import { CENTER } from '../../testing/samples';
import { cornerOf, dragged, framing, project } from './mapView';
import { clusterAt } from './pins';

const SIZE = { width: 320, height: 370, covered: 185 };
const degrees = (min, max) => fc.double({ min, max, noNaN: true });
const places = fc.array(fc.record({ lat: degrees(33, 38.5), lng: degrees(126, 130) }), {
  minLength: 1,
  maxLength: 60,
});

test('the opening view has every center under exactly one pin, clear of the sheet and of other pins', () => {
  const property = fc.property(places, (all) => {
    const centers = all.map((place, index) => ({ ...CENTER, ...place, id: String(index) }));
    const view = framing(centers, SIZE, 15);
    const pins = clusterAt(centers, view.zoom)(view, SIZE, 0);
    const pinned = pins.flatMap((pin) => pin.members());
    expect(pinned.map(({ id }) => id).sort()).toEqual(centers.map(({ id }) => id).sort());
    for (const pin of pins) {
      expect(pin.members()).toHaveLength(pin.count);
      const top = project(pin, view.zoom).y - cornerOf(view, SIZE).y;
      expect(top).toBeLessThan(SIZE.height - SIZE.covered);
      for (const other of pins.filter((it) => it !== pin)) {
        const [one, two] = [pin, other].map((it) => project(it, view.zoom));
        expect(Math.hypot(one.x - two.x, one.y - two.y)).toBeGreaterThan(44);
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
