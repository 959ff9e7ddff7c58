import { eq, type SQL, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { catalogVersion, centerClosures, centers, plans } from '../db/schema/catalog';
import type { Gym } from '../testing/catalog';
import { useSandbox } from '../testing/useSandbox';
import { type CatalogSnapshot, readSnapshot } from './snapshot';

const box = useSandbox();
let gym: Gym;
beforeEach(async () => {
  await box.db.execute(sql`truncate regions, add_ons cascade`);
  await box.db.delete(centerClosures);
  gym = await box.addGym();
});

const edit = (change: SQL, id = gym.center.id) =>
  box.db.execute(sql`update centers set ${change} where id = ${id}`);
const closures = () => box.db.select().from(centerClosures);
const reachOf = async (plan: Gym['monthly']) => (await box.services.catalog()).reachOf(plan);

test.each(
  Object.entries({
    deactivated: () => edit(sql`active = false`),
    'made premium': () => edit(sql`tier = 'premium'`),
    'kept to passes': () => edit(sql`accepted_plan_types = '{period}'`),
    moved: async () => edit(sql`region_id = ${(await box.addRegion()).id}`),
    deleted: () => box.db.delete(centers).where(eq(centers.id, gym.center.id)),
    truncated: () => box.db.execute(sql`truncate regions cascade`),
  }),
)('a center that is %s is on record as it was, by the sandbox clock', async (_, close) => {
  expect(await reachOf(gym.monthly)).toEqual({
    centerCount: 1,
    regionIds: [gym.region.id],
    closedOn: null,
  });
  await box.setClock('2027-04-02T00:30:00+09:00');
  await close();

  expect((await closures()).filter(({ centerId }) => centerId === gym.center.id)).toMatchObject([
    {
      regionId: gym.region.id,
      tier: 'standard',
      acceptedPlanTypes: ['monthly', 'period'],
      at: expect.stringMatching(/^2027-04-01T15:30/),
      announced: false,
    },
  ]);
  expect(await reachOf(gym.monthly)).toEqual({
    centerCount: 0,
    regionIds: [],
    closedOn: '2027-04-02',
  });
});

test('other edits, and edits of an inactive center, close nothing', async () => {
  await edit(sql`name = 'Renamed', accepted_plan_types = '{period,monthly}'`);
  const { id } = await box.addCenter(gym.region.id, { active: false });
  await edit(sql`tier = 'premium'`, id);
  await box.db.delete(centers).where(eq(centers.id, id));
  expect(await closures()).toEqual([]);
});

test('a plan, retired or not, closed with the last of its own centers', async () => {
  const passesOnly = await box.addCenter(gym.region.id, { acceptedPlanTypes: ['period'] });
  await box.db.update(plans).set({ active: false });
  await edit(sql`active = false`);
  expect(await reachOf(gym.pass)).toMatchObject({ centerCount: 1, closedOn: null });
  await box.setClock('2027-03-20');
  await edit(sql`active = false`, passesOnly.id);

  expect(await reachOf(gym.monthly)).toMatchObject({ closedOn: '2027-03-10' });
  expect(await reachOf(gym.pass)).toMatchObject({ closedOn: '2027-03-20' });
  expect(await reachOf(gym.premium)).toMatchObject({ centerCount: 1, closedOn: null });
  const neverServed = await box.addPlan((await box.addRegion()).id);
  expect(await reachOf(neverServed)).toEqual({ centerCount: 0, regionIds: [], closedOn: null });
});

test('announcing a closure is no edit of the catalogue', async () => {
  await edit(sql`active = false`);
  const before = await box.services.catalog();
  await box.db.update(centerClosures).set({ announced: true });
  expect(await box.services.catalog()).toBe(before);
});

test("an edit leaves other regions' lists as they are", async () => {
  const other = await box.addGym();
  const listOf = async () => (await box.services.catalog()).activeByRegion.get(other.region.id);
  const before = await listOf();
  await edit(sql`name = 'Renamed'`);
  expect(before).toHaveLength(2);
  expect(await listOf()).toBe(before);
});

test('a database that has gone back is read anew', async () => {
  await box.services.catalog();
  await edit(sql`name = 'Restored'`);
  await box.db.execute(sql`delete from catalog_edits`);
  await box.db.update(catalogVersion).set({ version: 1 });
  expect((await box.services.catalog()).centers.get(gym.center.id)?.name).toBe('Restored');
});

test('after any edits, some at once, the kept catalogue equals one read afresh', async () => {
  const run = (statement: SQL) => () => box.db.execute(statement);
  const first = sql`id = (select id from centers order by address limit 1)`;
  const edits = [
    () => box.addCenter(gym.region.id),
    () => box.addAddOn(),
    run(sql`update centers set active = not active where ${first}`),
    run(sql`update centers set id = gen_random_uuid() where ${first}`),
    run(sql`update centers set tier = 'premium'`),
    run(sql`update plans set price_krw = price_krw + 1`),
    run(sql`update regions set name = name || '!'`),
    run(sql`delete from centers where ${first}`),
    run(sql`truncate add_ons`),
  ];
  const facts = ({ regions, centers, plans, addOns, activeByRegion, reachOf }: CatalogSnapshot) => [
    [regions, plans, addOns],
    [centers.values(), [...activeByRegion.values()].flat()].map((some) => new Set(some)),
    [gym.monthly, gym.pass, gym.premium].map(reachOf),
  ];
  const bursts = fc.array(fc.constantFrom(...edits), { minLength: 1, maxLength: 4 });
  const staysEqual = fc.asyncProperty(bursts, async (burst) => {
    await Promise.all(burst.map((change) => change().then(box.services.catalog)));
    expect(facts(await box.services.catalog())).toEqual(facts(await readSnapshot(box.db)));
  });
  await fc.assert(staysEqual, { seed: 3, numRuns: 40 });
});
