import { addOnKind, planType, tier } from '@gym-finder/core/contract/catalog';
import { WEEKDAYS } from '@gym-finder/core/rules/calendar';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { addOns, centers, plans, regions } from '../../db/schema/catalog';
import { weekOf, writeDayHours } from '../hours';
import { byName, byPlanOrder } from '../lists';
import type { CatalogSnapshot } from '../snapshot';
import * as cell from './cells';
import type { KindName } from './kindNames';

export interface FileRow {
  read<Value>(column: string, reader: cell.CellReader<Value>): Value;
  /** Undefined if the file has no such column, which leaves the stored value alone. */
  optional<Value>(column: string, reader: cell.CellReader<Value>): Value | undefined;
}

type CatalogTable = typeof regions | typeof centers | typeof plans | typeof addOns;
export type Cells = Record<string, string | number | boolean>;

/** How one kind of record reads from a file and writes to one. */
export interface Kind<Fields extends object = object, Stored = Fields & { id: string }> {
  table: CatalogTable;
  /** In the order of an export. */
  columns: readonly string[];
  missing(has: (column: string) => boolean): string[];
  identityColumns: string;
  identity(fields: Fields): string;
  stored(catalog: CatalogSnapshot): Stored[];
  read(row: FileRow, catalog: CatalogSnapshot): Fields;
  write(record: Stored, catalog: CatalogSnapshot): Cells;
}

type KindOf<Table extends CatalogTable> = Kind<
  Table['$inferInsert'],
  Omit<Table['$inferSelect'], 'registerKey'>
>;

const requiring =
  (...required: string[]): Kind['missing'] =>
  (has) =>
    required.filter((column) => !has(column));

const regionIdsByName = memoizeByOwner(
  (catalog: CatalogSnapshot) =>
    new Map([...catalog.regions.values()].map(({ id, name }) => [cell.fold(name), id])),
);

function readRegion(row: FileRow, catalog: CatalogSnapshot): string {
  return row.read('region', (name) => {
    const id = regionIdsByName(catalog).get(cell.fold(cell.text(name)));
    if (id) return id;
    const known = [...catalog.regions.values()].slice(0, 20).map((region) => region.name);
    throw new cell.BadCell(
      `${cell.quoted(name)} is an unknown region. Import it first` +
        (known.length > 0 ? `, or use one of: ${known.join(', ')}` : ''),
    );
  });
}

function regionName({ regionId }: { regionId: string }, catalog: CatalogSnapshot): string {
  return catalog.regions.get(regionId)?.name ?? '';
}

function inKorea(lat: number, lng: number): boolean {
  return lat >= 32 && lat <= 39 && lng >= 124 && lng <= 132;
}

function readPoint(row: FileRow, latColumn: string, lngColumn: string): [number, number] {
  const lat = row.read(latColumn, cell.degrees);
  const lng = row.read(lngColumn, cell.degrees);
  if (inKorea(lat, lng)) return [lat, lng];
  let cause = 'lie outside Korea';
  if (inKorea(lng, lat)) cause = 'are swapped: latitude is near 37 and longitude near 127';
  else if (Math.max(lat, lng) > 180) cause = 'look projected (metres); use WGS84 degrees';
  throw new cell.BadCell(`${lat} and ${lng} ${cause}`, `${latColumn}, ${lngColumn}`);
}

function readActive(row: FileRow): boolean | undefined {
  return row.optional('active', (value) => (value === '' ? undefined : cell.yesOrNo(value)));
}

const regionKind: KindOf<typeof regions> = {
  table: regions,
  columns: ['name', 'centroidLat', 'centroidLng'],
  missing: requiring('name', 'centroidLat', 'centroidLng'),
  identityColumns: 'name',
  identity: ({ name }) => cell.fold(name),
  stored: (catalog) => [...catalog.regions.values()].sort(byName),
  read(row) {
    const name = row.read('name', cell.text);
    const [centroidLat, centroidLng] = readPoint(row, 'centroidLat', 'centroidLng');
    return { name, centroidLat, centroidLng };
  },
  write: (region) => region,
};

const NO_PLAN_TYPE = 'none';

const centerKind: KindOf<typeof centers> = {
  table: centers,
  // prettier-ignore
  columns: [
    'region', 'name', 'tier', 'address', 'lat', 'lng', 'hours', ...WEEKDAYS,
    'facilities', 'photos', 'programs', 'acceptedPlanTypes', 'active',
  ],
  missing(has) {
    const days = WEEKDAYS.some(has) ? requiring(...WEEKDAYS)(has) : ['hours'];
    const others = requiring('region', 'name', 'tier', 'address', 'lat', 'lng')(has);
    return has('hours') ? others : [...others, ...days];
  },
  identityColumns: 'name, address',
  identity: ({ name, address }) => `${cell.fold(name)}\n${cell.fold(address)}`,
  stored: (catalog) =>
    [...catalog.centers.values()].sort(
      (one, other) => byName(one, other) || one.address.localeCompare(other.address),
    ),
  read(row, catalog) {
    const regionId = readRegion(row, catalog);
    const name = row.read('name', cell.text);
    const [lat, lng] = readPoint(row, 'lat', 'lng');
    const dayOrDefault = (value: string): ReturnType<typeof cell.dayHours> =>
      (value === '' && row.optional('hours', cell.dayHours)) || cell.dayHours(value);
    return {
      regionId,
      name,
      tier: row.read('tier', cell.oneOf(tier.options)),
      address: row.read('address', cell.text),
      lat,
      lng,
      hours: weekOf((day) => row.optional(day, dayOrDefault) ?? row.read('hours', cell.dayHours)),
      facilities: row.optional('facilities', cell.listOf(cell.text)),
      photos: row.optional('photos', cell.listOf(cell.photo)),
      programs: row.optional('programs', cell.listOf(cell.text)),
      acceptedPlanTypes: row.optional('acceptedPlanTypes', (value) => {
        if (value.toLowerCase() === NO_PLAN_TYPE) return [];
        const listed = cell.listOf(cell.oneOf(planType.options))(value);
        return listed.length > 0 ? listed : [...planType.options];
      }),
      active: readActive(row),
    };
  },
  write: ({ qrSecret, hours, ...center }, catalog) => ({
    ...center,
    ...Object.fromEntries(WEEKDAYS.map((day) => [day, writeDayHours(hours[day])])),
    region: regionName(center, catalog),
    facilities: center.facilities.join('|'),
    photos: center.photos.join('|'),
    programs: center.programs.join('|'),
    acceptedPlanTypes: center.acceptedPlanTypes.join('|') || NO_PLAN_TYPE,
  }),
};

const planKind: KindOf<typeof plans> = {
  table: plans,
  columns: ['region', 'type', 'months', 'tier', 'priceKrw', 'active'],
  missing: requiring('region', 'type', 'months', 'tier', 'priceKrw'),
  identityColumns: 'region, type, months, tier',
  identity: (plan) => [plan.regionId, plan.type, plan.months, plan.tier].join(),
  stored: (catalog) =>
    [...catalog.plans.values()].sort(
      (one, other) =>
        regionName(one, catalog).localeCompare(regionName(other, catalog)) ||
        byPlanOrder(one, other),
    ),
  read(row, catalog) {
    const regionId = readRegion(row, catalog);
    const type = row.read('type', cell.oneOf(planType.options));
    const months = row.read('months', (value) => {
      if (type === 'period') return cell.months(value);
      return cell.months(value || '1') === 1 ? 1 : cell.refuse(value, '1, as a monthly plan needs');
    });
    return {
      regionId,
      type,
      months,
      tier: row.read('tier', cell.oneOf(tier.options)),
      priceKrw: row.read('priceKrw', cell.won(1, 10_000_000)),
      active: readActive(row),
    };
  },
  write: (plan, catalog) => ({ ...plan, region: regionName(plan, catalog) }),
};

const addOnsKind: KindOf<typeof addOns> = {
  table: addOns,
  columns: ['kind', 'name', 'monthlyPriceKrw', 'centerIds'],
  missing: requiring('kind', 'name', 'monthlyPriceKrw'),
  identityColumns: 'kind, name',
  identity: ({ kind, name }) => `${kind} ${cell.fold(name)}`,
  stored: (catalog) => [...catalog.addOns.values()].sort(byName),
  read(row, catalog) {
    const centerId = (value: string): string =>
      catalog.centers.has(cell.uuid(value))
        ? cell.uuid(value)
        : cell.refuse(value, "a center's id");
    return {
      kind: row.read('kind', cell.oneOf(addOnKind.options)),
      name: row.read('name', cell.text),
      monthlyPriceKrw: row.read('monthlyPriceKrw', cell.won(0, 1_000_000)),
      centerIds: row.optional('centerIds', (value) => {
        const ids = cell.listOf(centerId, catalog.centers.size)(value);
        return ids.length > 0 ? ids : null;
      }),
    };
  },
  write: (addOn) => ({ ...addOn, centerIds: addOn.centerIds?.join('|') ?? '' }),
};

export const KINDS: Record<KindName, Kind> = {
  regions: regionKind,
  centers: centerKind,
  plans: planKind,
  'add-ons': addOnsKind,
};
