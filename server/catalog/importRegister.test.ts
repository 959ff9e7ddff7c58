import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { centers } from '../db/schema/catalog';
import { useSandbox } from '../testing/useSandbox';
import { projectionOf } from './csv/coordinates';
import { csvText } from './csv/writeRows';
import { catalogRows } from './exportCatalog';
import { importCatalog, type ImportOptions } from './importCatalog';

const box = useSandbox();
let region: { id: string; name: string };
beforeEach(async () => {
  await box.db.delete(centers);
  region = await box.addRegion();
});

// Sample rows, in the shape of Seoul's register.
const HEADER = '개방자치단체코드,관리번호,영업상태명,사업장명,지번주소,좌표정보(X),좌표정보(Y)';
const JONGNO =
  '3000000,CDFH01,영업,가 헬스,종로구 견본동 1번지,198599.354528711 ,451963.264066125 ';
const GANGNAM = '3220000,CDFH01,영업,나 헬스,강남구 견본동 2번지,203500.5,444200.25';
const KEY = ['개방자치단체코드', '관리번호'];

const edition = (rows: string[], options: ImportOptions = {}, regionName = region.name) =>
  importCatalog(box.db, 'centers', [HEADER, ...rows].join('\r\n'), {
    column: Object.entries({
      name: '사업장명',
      address: '지번주소',
      lng: '좌표정보(X)',
      lat: '좌표정보(Y)',
    }),
    set: Object.entries({ region: regionName, tier: 'standard', hours: '06:00-23:00' }),
    only: [['영업상태명', '영업']],
    crs: 'EPSG:5174',
    key: KEY,
    ...options,
  });
const stored = () => box.db.select().from(centers).orderBy(centers.name, centers.address);
const respelled = (row: string) => row.replace('번지', '');

test('coordinates in EPSG:5174 are stored as WGS84', async () => {
  await edition([JONGNO, GANGNAM.replace('203500.5', '"203,500.50"')]);
  expect(await stored()).toMatchObject([
    { lat: 37.569956, lng: 126.984933 },
    { lat: 37.500006, lng: 127.040375 },
  ]);
});

// One point, as PROJ writes it in each system.
test.each([
  [2097, 244983.49, 333337.26],
  [5174, 244724.56, 333335.91],
  [5176, 65552.35, 334267.45],
  [5178, 1000191.36, 1833286.73],
  [5179, 1000000, 1833593.06],
  [5181, 244795.72, 333642.74],
  [5186, 244795.72, 433642.74],
  [5187, 65608.82, 434573.01],
])('EPSG:%i agrees with PROJ', async (code, x, y) => {
  expect((await projectionOf(`EPSG:${code}`))!(x, y)).toEqual({ lat: 36.5, lng: 127.5 });
});

test.each([
  ['444200.25,203500.5', /swapped/],
  ['127.04,37.5', /leave out --crs/],
  ['960000,1950000', /outside Korea/],
  ['2.04E+05,444200.25', /scientific/],
])('the X and Y %s are refused', async (typed, cause) => {
  const { badRows } = await edition([GANGNAM.replace('203500.5,444200.25', typed)]);
  expect(badRows).toMatchObject([{ cause: expect.stringMatching(cause) }]);
});

test('options that cannot apply say so', async () => {
  await expect(edition([JONGNO], { crs: 'EPSG:1' })).rejects.toThrow(/EPSG:5174/);
  await expect(edition([JONGNO], { key: ['번호'] })).rejects.toThrow(/Missing column "번호"/);
  await expect(importCatalog(box.db, 'plans', '', { retireMissing: true })).rejects.toThrow(
    /only for centers/,
  );
});

test('a key follows a center through a new name and address, and needs all its columns', async () => {
  expect((await edition([JONGNO, GANGNAM], { key: ['관리번호'] })).badRows).toMatchObject([
    { line: 3, column: '관리번호', cause: 'repeats line 2' },
  ]);
  await edition([JONGNO, GANGNAM]);
  const [first, second] = await stored();

  const report = await edition([respelled(JONGNO).replace('헬스', '짐'), GANGNAM], {
    key: [...KEY].reverse(),
  });
  expect(report).toMatchObject({ created: 0, updated: 1, unchanged: 1 });
  expect(report.changes.name?.items).toMatchObject([{ before: '가 헬스', after: '가 짐' }]);
  expect(await stored()).toEqual([{ ...first, name: '가 짐', address: '종로구 견본동 1' }, second]);
});

test.each(['3000000.0', '"3,000,000"', '03000000'])('the key %s is still 3000000', async (code) => {
  await edition([JONGNO]);
  expect(await edition([JONGNO.replace('3000000', code)])).toMatchObject({ unchanged: 1 });
});

test('centers published without a key take it by name and address, and an export keeps it', async () => {
  await edition([JONGNO], { key: undefined });
  expect(await edition([JONGNO])).toMatchObject({ created: 0, updated: 1 });
  const file = String(await buffer(csvText(catalogRows(box.db, 'centers'))));
  await box.db.delete(centers);
  await importCatalog(box.db, 'centers', file);
  expect(await edition([respelled(JONGNO)])).toMatchObject({ created: 0, updated: 1 });
});

test("another region's register may use the same key, and a center may move there", async () => {
  const other = await box.addRegion();
  await edition([JONGNO, GANGNAM]);
  const namesake = JONGNO.replace('가 헬스', '다 헬스');
  expect(await edition([namesake, respelled(GANGNAM)], {}, other.name)).toMatchObject({
    created: 1,
    updated: 1,
  });
  expect((await stored()).map(({ regionId }) => regionId)).toEqual([region.id, other.id, other.id]);
});

test('without a key, a respelled or renamed center is shown as a likely duplicate', async () => {
  await edition([JONGNO, GANGNAM]);
  const [first] = await stored();
  const farBranch = '1,2,영업,가 헬스,송파구 견본동 3,209000,445000';
  const rows = [
    respelled(JONGNO).replace('가 헬스', '가헬스'),
    GANGNAM.replace('헬스', '짐'),
    farBranch,
    `${farBranch.replace('동 3', '동 3-1')}`,
  ];
  const { duplicates } = await edition(rows, { key: undefined, dryRun: true });
  expect(duplicates.items).toMatchObject([
    { line: 2, resembles: expect.stringContaining(first!.id) },
    { line: 3, resembles: expect.stringContaining('나 헬스') },
    { line: 5, resembles: 'line 4' },
  ]);
});

test('centers that an edition lacks or marks closed are retired, in its regions only', async () => {
  const third = '1,3,영업,다 헬스,견본동 3,200000,450000';
  await edition([JONGNO, GANGNAM, third]);
  await box.addCenter((await box.addRegion()).id, { name: '라 헬스' });
  const next = [JONGNO, GANGNAM.replace('영업', '폐업')];
  const active = async () => (await stored()).map((center) => center.active);

  expect(await edition(next, { retireMissing: true, dryRun: true })).toMatchObject({ retired: 2 });
  expect(await edition([...next, '1,4,영업,마,4,,'], { retireMissing: true })).toMatchObject({
    outcome: 'refused',
  });
  expect(await active()).toEqual([true, true, true, true]);
  expect(await edition(next, { retireMissing: true })).toMatchObject({ retired: 2 });
  expect(await active()).toEqual([true, false, false, true]);
  expect(await edition([JONGNO, third])).toMatchObject({ leftInactive: 1 });
});

test.each([[KEY], [undefined]])(
  'a center whose row is skipped is not retired: key %j',
  async (key) => {
    await edition([JONGNO, GANGNAM], { key });
    const rows = [JONGNO, GANGNAM.replace('203500.5', '')];
    expect(await edition(rows, { key, retireMissing: true, skipInvalid: true })).toMatchObject({
      outcome: 'published',
      retired: 0,
    });
  },
);

test('a closure counts the live memberships that it shuts out of their home center', async () => {
  const { center, monthly, pass, premium } = await box.addGym();
  for (const plan of [monthly, pass, premium]) {
    await (await box.newMember()).buy({ planId: plan.id, homeCenterId: center.id });
  }
  const gone = await box.newMember();
  const { membership } = await gone.buy({ planId: pass.id, homeCenterId: center.id });
  await gone.post(`/memberships/${membership.id}/cancel`, {});
  const closuresOf = async (column: string, value: string) =>
    (
      await importCatalog(box.db, 'centers', `id,${column}\n${center.id},${value}`, {
        dryRun: true,
      })
    ).closures;

  expect(await closuresOf('active', 'N')).toMatchObject({
    memberships: 3,
    items: [{ id: center.id, cause: 'deactivated' }],
  });
  expect(await closuresOf('tier', 'premium')).toMatchObject({ count: 1, memberships: 2 });
  expect(await closuresOf('acceptedPlanTypes', 'period')).toMatchObject({ memberships: 1 });
  expect(await closuresOf('name', 'Renamed')).toMatchObject({ count: 0 });
  expect(await box.db.$count(centers, eq(centers.active, false))).toBe(0);
});
