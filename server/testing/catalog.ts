import { randomUUID } from 'node:crypto';
import type { Hours } from '@gym-finder/core/contract/catalog';
import { WEEKDAYS } from '@gym-finder/core/rules/calendar';
import type { Database } from '../db/open';
import { addOns, centers, plans, regions } from '../db/schema/catalog';

type New<Table extends { $inferInsert: unknown }> = Partial<Table['$inferInsert']>;

export function everyDay(open: string, close: string): Hours {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, [{ open, close }]])) as Hours;
}

const unique = (name: string) => `${name} ${randomUUID().slice(0, 8)}`;

/** Writes straight to the database, as an operator may. */
export function catalogHelpers(db: Database) {
  async function addRegion(facts: New<typeof regions> = {}) {
    const row = { name: unique('Region'), centroidLat: 37.5, centroidLng: 127, ...facts };
    return (await db.insert(regions).values(row).returning())[0]!;
  }

  /** Standard and always open, unless `facts` say otherwise. */
  async function addCenter(regionId: string, facts: New<typeof centers> = {}) {
    const place = { address: unique('Test Road'), lat: 37.5, lng: 127 };
    const row = { regionId, name: 'Test Gym', hours: everyDay('00:00', '24:00'), ...place };
    return (
      await db
        .insert(centers)
        .values({ ...row, tier: 'standard', ...facts })
        .returning()
    )[0]!;
  }

  async function addPlan(regionId: string, facts: New<typeof plans> = {}) {
    const row = { type: 'monthly', months: 1, tier: 'standard', priceKrw: 59_000 } as const;
    return (
      await db
        .insert(plans)
        .values({ regionId, ...row, ...facts })
        .returning()
    )[0]!;
  }

  async function addAddOn(facts: New<typeof addOns> = {}) {
    const row = { kind: 'towel', name: unique('Towel'), monthlyPriceKrw: 5_000 } as const;
    return (
      await db
        .insert(addOns)
        .values({ ...row, ...facts })
        .returning()
    )[0]!;
  }

  /** A region of its own, with the prices of the billing tests. */
  async function addGym() {
    const region = await addRegion();
    const center = await addCenter(region.id);
    const premiumCenter = await addCenter(region.id, { name: 'Test Club', tier: 'premium' });
    return {
      region,
      center,
      premiumCenter,
      monthly: await addPlan(region.id),
      premium: await addPlan(region.id, { tier: 'premium', priceKrw: 99_000 }),
      pass: await addPlan(region.id, { type: 'period', months: 3, priceKrw: 150_000 }),
      towel: await addAddOn({ centerIds: [center.id, premiumCenter.id] }),
    };
  }

  return { addRegion, addCenter, addPlan, addAddOn, addGym };
}

export type Gym = Awaited<ReturnType<ReturnType<typeof catalogHelpers>['addGym']>>;
