import { WEEKDAYS } from '@gym-finder/core/rules/calendar';
import { BadCell, type CellReader, fold, quoted, refuseRounded, text, tidy } from './cells';
import type { FileRow, Kind } from './kind';
import { headerKey, readTable, type Table, type TableRow } from './table';
import { checkSize, type TextFile } from './textFile';

export type Pair = readonly [name: string, value: string];

export interface LayoutOptions {
  /** A field, and the header that holds it. */
  column?: readonly Pair[];
  /** A field, and its value for every row. */
  set?: readonly Pair[];
  /** A header, and a value to keep. Values for one header are alternatives. */
  only?: readonly Pair[];
  /** The headers that together identify a center in its register. */
  key?: readonly string[];
}

/** A file whose columns have been matched to a kind's fields. */
export interface Layout extends Pick<Table, 'batches'> {
  /** The fields that the file gives. */
  fields: string[];
  /** What a new record needs and the file lacks, as one with ids may. */
  missing: string[];
  ignoredColumns: string[];
  /** Where a center's register key comes from. */
  keyColumns: string;
  keeps(row: TableRow): boolean;
  open(row: TableRow): FileRow;
  checkWidth(row: TableRow): void;
}

/** In these a line break, as Excel's Alt+Enter makes, separates items. */
// prettier-ignore
const LISTS = new Set([
  'hours', ...WEEKDAYS, 'facilities', 'photos', 'programs', 'acceptedPlanTypes', 'centerIds',
]);

/** The `#` keeps a spreadsheet from taking an exported key for a number. */
const keyPart: CellReader<string> = (cell) => {
  refuseRounded(cell);
  // A spreadsheet drops a number's leading zeros, and may add thousands separators or `.0`.
  const [, digits] = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.0+)?$/.exec(text(cell)) ?? [];
  return `#${digits ? BigInt(digits.replaceAll(',', '')) : fold(cell)}`;
};

function readCell<Value>(column: string, cell: string, reader: CellReader<Value>): Value {
  try {
    return reader(tidy(cell));
  } catch (error) {
    if (error instanceof BadCell) error.column ??= column;
    throw error;
  }
}

export function ifReadable(
  row: FileRow,
  field: string,
  reader: CellReader<string>,
): string | undefined {
  try {
    return row.read(field, (cell) => (cell === '' ? undefined : reader(cell)));
  } catch (error) {
    if (error instanceof BadCell) return undefined;
    throw error;
  }
}

export async function layOut(file: TextFile, kind: Kind, options: LayoutOptions): Promise<Layout> {
  const byField = (option: 'column' | 'set'): Map<string, string> =>
    new Map(
      options[option]?.map(([name, value]) => {
        const field = kind.columns.find((known) => headerKey(known) === headerKey(name));
        if (field) return [field, value];
        const known = kind.columns.join(', ');
        throw new Error(`--${option} names ${quoted(name)}. The fields are: ${known}.`);
      }),
    );
  const renamed = byField('column');
  const fixed = byField('set');
  const only = options.only ?? [];
  // Sorted, so that the order of the options makes no difference between editions.
  const keyHeaders = [...(options.key ?? [])].sort((one, other) =>
    headerKey(one) < headerKey(other) ? -1 : 1,
  );
  const headerOf = (field: string): string => renamed.get(field) ?? field;

  const { headers, batches, checkLimits } = await readTable(file, [
    ...kind.columns.map(headerOf),
    ...only.map(([header]) => header),
    ...keyHeaders,
  ]);
  const keys = headers.map(headerKey);
  const found = `The file's columns are: ${headers.slice(0, 60).map(quoted).join(', ')}.`;
  const placeOf = (header: string, needed: boolean): number => {
    const place = keys.indexOf(headerKey(header));
    if (place < 0 && needed) throw new Error(`Missing column ${quoted(header)}. ${found}`);
    if (place !== keys.lastIndexOf(headerKey(header))) {
      throw new Error(`The file has two columns named ${quoted(header)}. Remove one.`);
    }
    return place;
  };

  const places = new Map(
    kind.columns
      .filter((field) => !fixed.has(field))
      .map((field) => [field, placeOf(headerOf(field), renamed.has(field))] as const)
      .filter(([, place]) => place >= 0),
  );
  const keyPlaces = new Map(keyHeaders.map((header) => [placeOf(header, true), header]));
  const isKey = (field: string): boolean => field === 'registerKey' && keyPlaces.size > 0;
  const has = (field: string): boolean => fixed.has(field) || places.has(field) || isKey(field);
  checkSize(file.size, has('id'));
  const missing = kind.missing(has);
  if (missing.length > 0 && !has('id')) {
    throw new Error(
      `Missing column${missing.length > 1 ? 's' : ''}: ${missing.join(', ')}. ${found} ` +
        `Use --column ${missing[0]}=HEADER for another name, or --set ${missing[0]}=VALUE.`,
    );
  }

  const kept = new Map<number, string[]>();
  for (const [header, value] of only) {
    const place = placeOf(header, true);
    kept.set(place, [...(kept.get(place) ?? []), fold(value)]);
  }
  const filters = [...kept];
  const used = new Set([...places.values(), ...kept.keys(), ...keyPlaces.keys()]);
  await checkLimits();

  function cellOf(cells: string[], field: string): string {
    if (isKey(field)) {
      return [...keyPlaces]
        .map(([place, header]) => readCell(header, cells[place] ?? '', keyPart))
        .join('');
    }
    const cell = fixed.get(field) ?? cells[places.get(field) ?? -1] ?? '';
    return LISTS.has(field) ? cell.trim().replace(/[|,;]?\n+/g, '|') : cell;
  }

  return {
    batches,
    fields: kind.columns.filter(has),
    missing,
    ignoredColumns: headers.filter((header, place) => header.trim() && !used.has(place)).map(tidy),
    keyColumns: keyHeaders.join(', ') || 'registerKey',
    keeps: ({ cells }) =>
      filters.every(([place, values]) => values.includes(fold(cells[place] ?? ''))),
    open: ({ cells }) => ({
      read(field, reader) {
        if (!has(field)) return undefined;
        const column = renamed.has(field) ? `${headerOf(field)} (${field})` : field;
        return readCell(column, cellOf(cells, field), reader);
      },
    }),
    checkWidth({ cells }) {
      if (cells.findLastIndex(Boolean) < headers.length) return;
      const cause =
        'has more cells than the header. Put quotes around a value with a separator in it';
      throw new BadCell(cause, '', 'row');
    },
  };
}
