import { randomUUID } from 'node:crypto';
import type { PlanType } from '@gym-finder/core/contract/catalog';
import type { Database } from '../db/open';
import { addOns, centers, plans, regions } from '../db/schema/catalog';
import { SAMPLE_HOURS, SAMPLE_REGIONS } from './samples/centers';
import { drawingUrl, type Scene } from './samples/drawings';
import { lockCatalog } from './snapshot';

const PRICES: [type: PlanType, months: number, standardKrw: number, premiumKrw: number][] = [
  ['monthly', 1, 69_000, 139_000],
  ['period', 1, 79_000, 159_000],
  ['period', 3, 189_000, 379_000],
  ['period', 6, 329_000, 659_000],
];
const FACILITIES = ['Showers', 'Free weights', 'Treadmills', 'Parking', 'Stretching zone', 'Wi-Fi'];
const COVERS: Scene[] = ['rack', 'treadmills', 'dumbbells', 'front'];

const sampleRegions = (): (typeof regions.$inferSelect & (typeof SAMPLE_REGIONS)[string])[] =>
  Object.entries(SAMPLE_REGIONS).map(([name, region]) => {
    const [centroidLat, centroidLng] = region.centroid;
    return { ...region, id: randomUUID(), name, centroidLat, centroidLng };
  });

type SampleRegion = ReturnType<typeof sampleRegions>[number];
type NewCenter = typeof centers.$inferInsert & { id: string; programs: string[] };

function centersOf(region: SampleRegion): NewCenter[] {
  return region.centers.map(([name, district, lat, lng, tier, hours, programs, only], index) => {
    const premium = tier === 'premium';
    const inTurn = (place: number): Scene => COVERS[(index + place) % COVERS.length] ?? 'rack';
    const scenes: Scene[] = [inTurn(0), inTurn(2), programs.length > 0 ? 'studio' : 'lockers'];
    return {
      id: randomUUID(),
      regionId: region.id,
      name,
      tier,
      address: `${11 + index * 7} Sample-ro, ${district}, ${region.name} (sample)`,
      lat,
      lng,
      hours: SAMPLE_HOURS[hours],
      facilities: premium
        ? [...FACILITIES, 'Sauna', 'Pool']
        : FACILITIES.slice(0, 3 + ((index + 2) % 4)),
      photos: scenes.map((scene) => drawingUrl(scene, premium ? 'night' : 'day')),
      acceptedPlanTypes: only ? [only] : ['monthly', 'period'],
      programs,
    };
  });
}

function plansOf({ id: regionId, discountKrw }: SampleRegion): (typeof plans.$inferInsert)[] {
  return PRICES.flatMap(([type, months, standardKrw, premiumKrw]) => [
    { regionId, type, months, tier: 'standard', priceKrw: standardKrw - discountKrw * months },
    // Premium admits everywhere, so it costs the same everywhere.
    { regionId, type, months, tier: 'premium', priceKrw: premiumKrw },
  ]);
}

function addOnsFor(all: NewCenter[]): (typeof addOns.$inferInsert)[] {
  const teaching = (program: string): string[] =>
    all.filter((center) => center.programs.includes(program)).map((center) => center.id);
  return [
    { kind: 'program', name: 'GX', monthlyPriceKrw: 30_000, centerIds: teaching('GX') },
    { kind: 'program', name: 'Yoga', monthlyPriceKrw: 50_000, centerIds: teaching('Yoga') },
    { kind: 'program', name: 'Spinning', monthlyPriceKrw: 40_000, centerIds: teaching('Spinning') },
    { kind: 'program', name: 'Pilates', monthlyPriceKrw: 90_000, centerIds: teaching('Pilates') },
    { kind: 'locker', name: 'Personal locker', monthlyPriceKrw: 10_000 },
    { kind: 'uniform', name: 'Uniform', monthlyPriceKrw: 5_000 },
    { kind: 'towel', name: 'Towel', monthlyPriceKrw: 3_000 },
  ];
}

/** Loads the sample catalogue into a database with no regions, and says whether it did. */
export function loadSampleCatalog(db: Database): Promise<boolean> {
  return db.transaction(async (tx) => {
    // Two servers may start on one empty database together.
    await lockCatalog(tx);
    if ((await tx.$count(regions)) > 0) return false;
    const sample = sampleRegions();
    const sampleCenters = sample.flatMap(centersOf);
    await tx.insert(regions).values(sample);
    await tx.insert(centers).values(sampleCenters);
    await tx.insert(plans).values(sample.flatMap(plansOf));
    await tx.insert(addOns).values(addOnsFor(sampleCenters)).onConflictDoNothing();
    return true;
  });
}
