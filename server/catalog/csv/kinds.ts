import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { addOnKind, type Hours, planType, tier } from '@gym-finder/core/contract/catalog';
import { WEEKDAYS } from '@gym-finder/core/rules/calendar';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { addOns, centers, plans, regions } from '../../db/schema/catalog';
import { weekOf, writeDayHours } from '../hours';
import * as cell from './cells';
import { degrees, metres, type Point, pointOf } from './coordinates';
import type { CatalogTable, FileRow, Kind, References, StoredRegion } from './kind';
import type { KindName } from './kindNames';

type KindOf<Table extends CatalogTable> = Kind<Table['$inferSelect']>;

/** For a list in which an empty cell means all. */
const NONE = 'none';
const SUGGESTED_REGIONS = 20;
// By code point, which is the dictionary's order for Hangul and the same in every database.
const BY_NAME = sql`name collate "C"`;

const requiring =
  (...required: string[]): Kind['missing'] =>
  (has) =>
    required.filter((column) => !has(column));

const regionReader = memoizeByOwner((references: References): cell.CellReader<StoredRegion> => {
  const all = [...references.regions.values()];
  const byName = new Map(all.map((region) => [cell.fold(region.name), region]));
  const known = all.slice(0, SUGGESTED_REGIONS).map(({ name }) => name);
  const unknown = `%s is an unknown region. Import it first${known.length > 0 ? `, or use one of: ${known.join(', ')}` : ''}`;
  return (name) => {
    const region = byName.get(cell.fold(cell.text(name)));
    if (!region) throw new cell.BadCell(unknown, cell.quoted(name));
    return region;
  };
});

function regionName({ regionId }: { regionId: string }, references: References): string {
  return references.regions.get(regionId)?.name ?? '';
}

const centroidOf = (region?: StoredRegion): Point | undefined =>
  region && { lat: region.centroidLat, lng: region.centroidLng };

function readPoint(
  row: FileRow,
  [latColumn, lngColumn]: [string, string],
  { projection }: References,
  { before, region }: { before?: Point; region?: Point },
): Point | undefined {
  const reader = projection ? metres : degrees;
  const given = { lat: row.read(latColumn, reader), lng: row.read(lngColumn, reader) };
  if (given.lat === undefined && given.lng === undefined) return undefined;
  const kept = projection ? undefined : before;
  const { lat = kept?.lat, lng = kept?.lng } = given;
  const columns = `${latColumn}, ${lngColumn}`;
  if (lat === undefined || lng === undefined) throw new cell.BadCell('go together', '', columns);
  return pointOf({ lat, lng }, columns, projection, region);
}

function readHours(row: FileRow, before?: Hours): Hours {
  let everyDay: ReturnType<typeof cell.dayHours> | undefined;
  const usual = (): typeof everyDay => (everyDay ??= row.read('hours', cell.dayHours));
  return weekOf(
    (day) =>
      row.read(day, (value) => (value === '' && usual()) || cell.dayHours(value)) ??
      usual() ??
      before?.[day] ??
      [],
  );
}

const unlessEmpty =
  <Value>(reader: cell.CellReader<Value>): cell.CellReader<Value | undefined> =>
  (value) =>
    value === '' ? undefined : reader(value);

function someOrAll<Item, All>(
  list: cell.CellReader<Item[]>,
  all: All,
): cell.CellReader<Item[] | All> {
  return (value) => {
    if (cell.plain(value) === NONE) return [];
    const listed = list(value);
    return listed.length > 0 ? listed : all;
  };
}

const regionKind: KindOf<typeof regions> = {
  table: regions,
  order: BY_NAME,
  columns: ['name', 'centroidLat', 'centroidLng', 'id'],
  missing: requiring('name', 'centroidLat', 'centroidLng'),
  identityColumns: 'name',
  identity: ({ name }) => cell.fold(name),
  label: ({ name }) => name,
  read(row, references, before) {
    const name = row.read('name', cell.text);
    const point = readPoint(row, ['centroidLat', 'centroidLng'], references, {
      before: centroidOf(before),
    });
    return { name, centroidLat: point?.lat, centroidLng: point?.lng };
  },
  write: (region) => region,
};

const centerKind: KindOf<typeof centers> = {
  table: centers,
  order: sql`${BY_NAME}, address collate "C"`,
  // prettier-ignore
  columns: [
    'region', 'name', 'tier', 'address', 'lat', 'lng', 'hours', ...WEEKDAYS,
    'facilities', 'photos', 'programs', 'acceptedPlanTypes', 'active', 'id', 'registerKey',
  ],
  missing(has) {
    const days = WEEKDAYS.some(has) ? requiring(...WEEKDAYS)(has) : ['hours'];
    const others = requiring('region', 'name', 'tier', 'address', 'lat', 'lng')(has);
    return has('hours') ? others : [...others, ...days];
  },
  identityColumns: 'name, address',
  identity: ({ name, address }) => `${cell.fold(name)}\n${cell.fold(address)}`,
  label: ({ name, address }) => `${name}, ${address}`,
  defaults: () => ({
    facilities: [],
    photos: [],
    programs: [],
    acceptedPlanTypes: planType.options,
    qrSecret: randomBytes(32).toString('hex'),
    active: true,
  }),
  read(row, references, before) {
    const region = row.read('region', regionReader(references));
    const name = row.read('name', cell.text);
    const point = readPoint(row, ['lat', 'lng'], references, {
      before,
      region: centroidOf(region ?? references.regions.get(before?.regionId ?? '')),
    });
    return {
      regionId: region?.id,
      name,
      tier: row.read('tier', cell.oneOf(tier.options)),
      address: row.read('address', cell.text),
      lat: point?.lat,
      lng: point?.lng,
      hours: readHours(row, before?.hours),
      facilities: row.read('facilities', cell.listOf(cell.text)),
      photos: row.read('photos', cell.photos),
      programs: row.read('programs', cell.listOf(cell.text)),
      acceptedPlanTypes: row.read(
        'acceptedPlanTypes',
        someOrAll(cell.listOf(cell.oneOf(planType.options)), planType.options),
      ),
      active: row.read('active', unlessEmpty(cell.yesOrNo)),
      registerKey: row.read('registerKey', unlessEmpty(cell.text)),
    };
  },
  write: ({ qrSecret, hours, ...center }, references) => ({
    ...center,
    ...Object.fromEntries(WEEKDAYS.map((day) => [day, writeDayHours(hours[day])])),
    region: regionName(center, references),
    facilities: center.facilities.join('|'),
    photos: center.photos.join('|'),
    programs: center.programs.join('|'),
    acceptedPlanTypes: center.acceptedPlanTypes.join('|') || NONE,
    registerKey: center.registerKey ?? '',
  }),
};

const planKind: KindOf<typeof plans> = {
  table: plans,
  order: sql`(select ${BY_NAME} from regions where regions.id = region_id), tier, type, months`,
  columns: ['region', 'type', 'months', 'tier', 'priceKrw', 'active', 'id'],
  missing: requiring('region', 'type', 'months', 'tier', 'priceKrw'),
  identityColumns: 'region, type, months, tier',
  identity: (plan) => [plan.regionId, plan.type, plan.months, plan.tier].join(),
  label: (plan, references) =>
    `${regionName(plan, references)} ${plan.tier} ${plan.type === 'monthly' ? 'monthly' : `${plan.months}-month pass`}`,
  defaults: () => ({ active: true }),
  read(row, references, before) {
    const regionId = row.read('region', regionReader(references))?.id;
    const type = row.read('type', cell.oneOf(planType.options)) ?? before?.type;
    const months =
      row.read('months', (value) => cell.months(type === 'monthly' ? value || '1' : value)) ??
      before?.months;
    if (type === 'monthly' && months !== 1) {
      throw new cell.BadCell('%s is not 1, as a monthly plan needs', String(months), 'months');
    }
    return {
      regionId,
      type,
      months,
      tier: row.read('tier', cell.oneOf(tier.options)),
      priceKrw: row.read('priceKrw', cell.price(10_000_000)),
      active: row.read('active', unlessEmpty(cell.yesOrNo)),
    };
  },
  write: (plan, references) => ({ ...plan, region: regionName(plan, references) }),
};

const addOnsKind: KindOf<typeof addOns> = {
  table: addOns,
  order: sql`${BY_NAME}, kind`,
  columns: ['kind', 'name', 'monthlyPriceKrw', 'centerIds', 'id'],
  missing: requiring('kind', 'name', 'monthlyPriceKrw'),
  identityColumns: 'kind, name',
  identity: ({ kind, name }) => `${kind} ${cell.fold(name)}`,
  label: ({ kind, name }) => `${name} (${kind})`,
  defaults: () => ({ centerIds: null }),
  read(row, { centerIds }) {
    const centerId = (value: string): string => {
      const id = cell.uuid(value);
      return centerIds.has(id) ? id : cell.refuse(value, "a center's id");
    };
    return {
      kind: row.read('kind', cell.oneOf(addOnKind.options)),
      name: row.read('name', cell.text),
      monthlyPriceKrw: row.read('monthlyPriceKrw', cell.price(1_000_000, { free: true })),
      centerIds: row.read('centerIds', someOrAll(cell.listOf(centerId, Infinity), null)),
    };
  },
  write(addOn, references) {
    // A center that was deleted in SQL would not import back.
    const ids = addOn.centerIds?.filter((id) => references.centerIds.has(id));
    return { ...addOn, centerIds: ids ? ids.join('|') || NONE : '' };
  },
};

export const KINDS: Record<KindName, Kind> = {
  regions: regionKind,
  centers: centerKind,
  plans: planKind,
  'add-ons': addOnsKind,
};
