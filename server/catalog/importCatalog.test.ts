import { buffer, text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { type Database, type OpenDatabase, openEmbedded } from '../db/open';
import { addOns, catalogVersion, centers, plans } from '../db/schema/catalog';
import { everyDay } from '../testing/catalog';
import { tidy } from './csv/cells';
import { KIND_NAMES, type KindName } from './csv/kindNames';
import { textInMemory } from './csv/textFile';
import { csvText } from './csv/writeRows';
import { catalogRows } from './exportCatalog';
import { importCatalog, type ImportOptions } from './importCatalog';
import { loadSampleCatalog } from './sample';
import { readSnapshot } from './snapshot';

let database: OpenDatabase;
let db: Database;
const empty = () => db.execute(sql`truncate regions, add_ons cascade`);
const take = async (kind: KindName, file: string, options?: ImportOptions) =>
  importCatalog(db, kind, file, options);
const exported = async (kind: KindName) => String(await buffer(csvText(catalogRows(db, kind))));

beforeAll(async () => void ({ db } = database = await openEmbedded()));
afterAll(() => database.close());
beforeEach(async () => {
  await empty();
  await take('regions', 'name,centroidLat,centroidLng\nSeoul,37.5665,126.978');
});

const HEADER = 'region,name,tier,address,lat,lng,hours,active';
const ROW = 'Seoul,스웻 Gym,standard,"1 Test-ro, Jung-gu",37.5657,126.9785,06:00-23:00,true';
const CLEAN = `${HEADER}\n${ROW}\n`;
const PLANS = 'region,type,months,tier,priceKrw\n';

describe('a file as people save it gives the same center as a clean one', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      'byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      'semicolons and decimal commas': `${HEADER.replaceAll(',', ';')}\nSeoul;스웻 Gym;standard;1 Test-ro, Jung-gu;37,5657;126,9785;06:00-23:00;1`,
      tabs: CLEAN.replace(/,(?! )/g, '\t'),
      'a title and empty rows': `"Gyms", by name; 2027\n\n${HEADER}\n,,,,,,,\n\n${ROW}\n\n`,
      'a repeated header': `${HEADER}\n${CLEAN}`,
      'letter case and spaces': `${HEADER.toUpperCase().replaceAll(',', ' , ')}\n seoul , 스웻  Gym ,STANDARD, "1 Test-ro, Jung-gu" , 37.5657,126.9785 ,6:00 ~ 23:00, Y`,
      'decomposed Hangul': CLEAN.normalize('NFD'),
      'full-width digits': CLEAN.replace('37.5657', '３７．５６５７'),
    }),
  )('%s', async (_, file) => {
    expect(await take('centers', file)).toMatchObject({ outcome: 'published', created: 1 });
    expect(await db.select().from(centers)).toMatchObject([
      {
        name: '스웻 Gym',
        tier: 'standard',
        address: '1 Test-ro, Jung-gu',
        lat: 37.5657,
        lng: 126.9785,
        hours: everyDay('06:00', '23:00'),
        acceptedPlanTypes: ['monthly', 'period'],
        active: true,
      },
    ]);
  });
});

test.each([
  '69000',
  '69,000',
  '₩69,000',
  '\\69,000',
  '69000원',
  '69.000',
  '69,000.00',
  'KRW 69 000',
  '69000.0',
  '69.000,00',
])('the price %s is 69,000 won', async (price) => {
  await take('plans', `${PLANS}Seoul,monthly,1,standard,"${price}"`);
  expect(await db.select().from(plans)).toMatchObject([{ priceKrw: 69_000 }]);
});

test.each([
  ...['69,00', '69.00', '690,00', '6900,0', '69,000,00', '6,9000', '1,000.000'].map((price) => [
    price,
    /ambiguous/,
  ]),
  ...['69', '99', '0'].map((price) => [price, /under ₩100/]),
] as [string, RegExp][])('the price %s is refused', async (price, cause) => {
  const { badRows } = await take('plans', `${PLANS}Seoul,monthly,1,standard,"${price}"`);
  expect(badRows).toMatchObject([{ column: 'priceKrw', cause: expect.stringMatching(cause) }]);
});

test('an add-on is free, or costs what a gateway would charge', async () => {
  const file = 'kind,name,monthlyPriceKrw\ntowel,Free,0\ntowel,Slip,5\ntowel,Least,100';
  expect(await take('add-ons', file)).toMatchObject({ created: 2, badRows: [{ line: 3 }] });
});

test.each([
  ['facilities', '샤워실, 탈의실', ['샤워실', '탈의실']],
  [
    'facilities',
    '주차|샤워실，탈의실; 사우나\n수영장',
    ['주차', '샤워실', '탈의실', '사우나', '수영장'],
  ],
  ['facilities', '주차 (2시간, 무료), 1,000평', ['주차 (2시간, 무료)', '1,000평']],
  ['programs', 'GX,Yoga', ['GX', 'Yoga']],
  ['acceptedPlanTypes', 'period, monthly', ['period', 'monthly']],
  [
    'photos',
    'https://a.example/w_1,h_2.jpg, https://b.example/2.jpg',
    ['https://a.example/w_1,h_2.jpg', 'https://b.example/2.jpg'],
  ],
])('%s typed as %j is a list', async (column, typed, list) => {
  await take('centers', `${HEADER},${column}\n${ROW},"${typed}"`);
  expect(await db.select().from(centers)).toMatchObject([{ [column]: list }]);
});

test('a comma separates two spells of hours', async () => {
  await take('centers', CLEAN.replace('06:00-23:00', '"06:00-12:00, 14:00~22:00"'));
  const [center] = await db.select().from(centers);
  expect(center?.hours.wed).toEqual([
    { open: '06:00', close: '12:00' },
    { open: '14:00', close: '22:00' },
  ]);
});

test('a weekday column overrides hours, which fills the rest', async () => {
  await take('centers', `${HEADER},sat,sun,mon\n${ROW},09:00-12:00|22:00-02:00,Closed,`);
  const sat = [
    { open: '09:00', close: '12:00' },
    { open: '22:00', close: '02:00' },
  ];
  const [center] = await db.select().from(centers);
  expect(center?.hours).toEqual({ ...everyDay('06:00', '23:00'), sat, sun: [] });
});

describe('a bad row is named by line, column and cause, and nothing is written', () => {
  const other = ROW.replace('스웻', 'Other');
  test.each([
    [other.replace('37.5657,126.9785', '126.9785,37.5657'), 'lat, lng', /swapped/],
    [other.replace('37.5657,126.9785', '451234.5,198765.4'), 'lat, lng', /projected/],
    [other.replace('37.5657,126.9785', '0,0'), 'lat, lng', /outside Korea/],
    [other.replace('37.5657', '3.76E+01'), 'lat', /scientific notation/],
    [other.replace('Seoul', 'Soul'), 'region', /"Soul" is an unknown region.*Seoul/],
    [other.replace('standard', 'gold'), 'tier', /standard or premium/],
    [other.replace('23:00', '24:30'), 'hours', /06:00-23:00/],
    [other.replace('true', 'maybe'), 'active', /yes or no/],
    [`${other},extra`, 'row', /more cells than the header/],
    [ROW.replace('Gym', 'GYM'), 'name, address', /repeats line 3/],
  ])('%s', async (row, column, cause) => {
    const twoLines = ROW.replace('-ro, ', '-ro,\r\n');
    expect(await take('centers', `Title\r\n${HEADER}\r\n${twoLines}\r\n\r\n${row}`)).toMatchObject({
      outcome: 'refused',
      badRows: [{ line: 6, column, cause: expect.stringMatching(cause) }],
    });
    expect(await db.$count(centers)).toBe(0);
  });

  test.each([
    ['monthly,3,standard,69000', 'months'],
    ['period,12,standard,69000', 'months'],
    ['period,3,standard,69.5', 'priceKrw'],
    ['period,3,standard,-69000', 'priceKrw'],
    ['period,3,standard,$69', 'priceKrw'],
    ['period,3,standard,69,000', 'row'],
  ])('%s', async (row, column) => {
    expect((await take('plans', `${PLANS}Seoul,${row}`)).badRows).toMatchObject([{ column }]);
  });
});

test.each([
  [CLEAN.replace('tier', 'level'), /Missing column: tier.*"level"/],
  [CLEAN.replace('hours', 'mon'), /Missing columns: tue, wed, thu, fri, sat, sun/],
  [CLEAN.replace('active', 'Name'), /two columns named "name"/],
  [`${CLEAN}Seoul,"Unclosed,standard\n`, /after line 2 has a quotation mark/],
  ['\n\n', /empty/],
  [CLEAN + 'a\n'.repeat(200_000), /more than 200,000 rows/],
  [CLEAN + ',\n'.repeat(1_100_000), /more than 1,100,000 lines/],
  [CLEAN + ','.repeat(5_000_001), /Line 3 has over/],
  ['PK\u0003\u0004', /workbook/],
])('a file that cannot be read says why: %#', async (file, cause) => {
  await expect(take('centers', file)).rejects.toThrow(cause);
});

const decode = async (bytes: Buffer, encoding?: string) =>
  text((await textInMemory(bytes, encoding)).read());

test('decoding is strict, and knows the Hangul that Korean Windows adds to EUC-KR', async () => {
  const fromExcel = Buffer.from('bdba9f87', 'hex');
  expect(await decode(fromExcel, 'euc-kr')).toBe('스웻');
  await expect(decode(fromExcel)).rejects.toThrow(/--encoding euc-kr/);
  await expect(decode(Buffer.from(CLEAN), 'euc-kr')).rejects.toThrow(/is UTF-8/);
  await expect(decode(Buffer.from(HEADER, 'utf16le'))).rejects.toThrow(/utf-16le/);
});

test('a letter or a line end may straddle the pieces in which a file is read', async () => {
  for (const lead of ['', 'a', 'ab', 'abc', 'abcd']) {
    const file = Buffer.from(lead + '가\r\n'.repeat(20_000));
    expect(await decode(file)).toBe(lead + '가\n'.repeat(20_000));
  }
});

test('a bad row far down a file is named by its line, and undoes all before it', async () => {
  const rows = Array.from({ length: 2_000 }, (_, n) => ROW.replace('Gym', `Gym ${n}`));
  const version = await db.select().from(catalogVersion);
  expect(await take('centers', [HEADER, ...rows, rows[0]].join('\r\n'))).toMatchObject({
    outcome: 'refused',
    badRows: [{ line: 2_002, cause: 'repeats line 2' }],
  });
  expect(await db.$count(centers)).toBe(0);
  expect(await db.select().from(catalogVersion)).toEqual(version);
});

test('columns can be renamed, set and filtered, and bad rows skipped', async () => {
  const file = '상태,상호,주소,위도,경도\n영업중,가,1,37.5,127\n폐업,나,2,,\n영업중,다,3,,';
  const options: ImportOptions = {
    column: Object.entries({ name: '상호', address: '주소', lat: '위도', lng: '경도' }),
    set: Object.entries({ region: 'Seoul', tier: 'premium', hours: '06:00-23:00' }),
    only: [['상태', '영업중']],
    skipInvalid: true,
  };
  const counts = { created: 1, filteredOut: 1, badRows: [{ line: 4, column: '위도 (lat)' }] };

  expect(await take('centers', file, { ...options, dryRun: true })).toMatchObject(counts);
  expect(await db.$count(centers)).toBe(0);
  expect(await take('centers', file, options)).toMatchObject({ outcome: 'published', ...counts });
  expect(await db.select().from(centers)).toMatchObject([{ name: '가', tier: 'premium' }]);
  await expect(take('centers', file, { ...options, only: [['상태', '휴업']] })).rejects.toThrow(
    /No row matches/,
  );
});

test('a re-import keeps the id, the secret and the columns that it leaves out', async () => {
  await take('centers', `${HEADER},facilities\n${ROW.replace('true', 'N')},Sauna|Pool`);
  const [before] = await db.select().from(centers);
  const dearer = CLEAN.replace('standard', 'premium').replace(/,(active|true)/g, '');

  expect(await take('centers', dearer)).toMatchObject({ created: 0, updated: 1 });
  expect(await db.select().from(centers)).toEqual([{ ...before, tier: 'premium' }]);

  const version = await db.select().from(catalogVersion);
  expect(await take('centers', dearer)).toMatchObject({ updated: 0, unchanged: 1 });
  expect(await db.select().from(catalogVersion)).toEqual(version);
});

test("an id renames its record, but cannot take another's identity", async () => {
  await take('add-ons', 'kind,name,monthlyPriceKrw\ntowel,Small,1000\ntowel,Large,2000');
  const { id } = (await db.select().from(addOns)).find(({ name }) => name === 'Small')!;
  const rename = (name: string) =>
    take('add-ons', `id,kind,name,monthlyPriceKrw\n${id},towel,${name},1000`);

  expect((await rename('Large')).badRows).toMatchObject([{ column: 'kind, name' }]);
  expect(await rename('Hand towel')).toMatchObject({ updated: 1 });
  expect(await db.select().from(addOns)).toContainEqual(
    expect.objectContaining({ id, name: 'Hand towel' }),
  );
});

describe('a file with ids', () => {
  const stored = async () => (await db.select().from(centers))[0]!;
  beforeEach(() => take('centers', `${HEADER},facilities\n${ROW},Sauna`));

  test.each([
    ['name', 'Renamed', { name: 'Renamed' }],
    ['active', 'N', { active: false }],
    ['lat', '37.6', { lat: 37.6 }],
    ['facilities', '', { facilities: [] }],
    ['sun', 'closed', { hours: { ...everyDay('06:00', '23:00'), sun: [] } }],
    ['hours', '24h', { hours: everyDay('00:00', '24:00') }],
  ])('edits %s alone', async (column, value, change) => {
    const before = await stored();
    expect(await take('centers', `id,${column}\n${before.id},${value}`)).toMatchObject({
      updated: 1,
    });
    expect(await stored()).toEqual({ ...before, ...change });
  });

  test('cannot add a record without its columns, or make a plan that cannot exist', async () => {
    expect(
      (await take('plans', `id,priceKrw\n${(await stored()).id},1000\n,1000`)).badRows,
    ).toMatchObject(
      Array(2).fill({ column: 'id', cause: expect.stringMatching(/no record.*region, type/) }),
    );
    await take('plans', `${PLANS}Seoul,period,3,standard,189000`);
    const [pass] = await db.select().from(plans);
    expect((await take('plans', `id,type\n${pass!.id},monthly`)).badRows).toMatchObject([
      { column: 'months' },
    ]);
    await expect(take('plans', `id,price\n${pass!.id},1000`)).rejects.toThrow(/no column to edit/);
  });
});

describe('an export', () => {
  test('keeps an add-on that has lost its centers offered nowhere', async () => {
    await take('centers', CLEAN);
    const [center] = await db.select().from(centers);
    const header = 'kind,name,monthlyPriceKrw,centerIds';
    await take('add-ons', `${header}\ntowel,A,1000,\ntowel,B,1000,${center!.id}`);
    await db.delete(centers);
    const file = await exported('add-ons');
    await empty();
    await take('add-ons', file);
    expect(await db.select().from(addOns).orderBy(addOns.name)).toMatchObject([
      { centerIds: null },
      { centerIds: [] },
    ]);
  });

  test('imports back unchanged, and rebuilds the catalogue in an empty database', async () => {
    const published = async () => {
      const catalog = await readSnapshot(db);
      for (const center of catalog.centers.values()) center.qrSecret = '';
      const { regions, centers, plans, addOns } = catalog;
      return { regions, centers, plans, addOns };
    };
    await empty();
    await loadSampleCatalog(db);
    const original = await published();
    const files = new Map<KindName, string>();
    for (const kind of KIND_NAMES) files.set(kind, await exported(kind));

    for (const [kind, file] of files) {
      expect(file).toMatch(/^\ufeff[^\n]+\r\n/);
      expect(await take(kind, file)).toMatchObject({ created: 0, updated: 0, badRows: [] });
    }
    await empty();
    for (const [kind, file] of files) await take(kind, file);
    expect(await published()).toEqual(original);
  });

  test('has no cell that runs as a formula, whatever the name', async () => {
    const names = fc
      .string({ unit: fc.constantFrom(...`=+-@＝'",;| a가1`), minLength: 1, maxLength: 6 })
      .filter((name) => name === name.trim().replace(/ +/g, ' ') && tidy(name) !== '');
    const roundTrip = fc.asyncProperty(names, async (name) => {
      await db.delete(addOns);
      await db.insert(addOns).values({ kind: 'program', name, monthlyPriceKrw: 1000 });
      const file = await exported('add-ons');
      for (const cell of parse(file, { bom: true }).flat()) expect(cell).not.toMatch(/^[=+\-@＝]/);
      expect(await take('add-ons', file)).toMatchObject({ unchanged: 1 });
    });
    await fc.assert(roundTrip, { seed: 5, numRuns: 150 });
  });
});
