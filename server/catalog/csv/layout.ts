import { BadCell, type CellReader, fold, quoted, tidy } from './cells';
import type { FileRow, Kind } from './kinds';
import { headerKey, readTable, type Table, type TableRow } from './table';

export type Pair = readonly [name: string, value: string];

export interface LayoutOptions {
  /** A field, and the header that holds it. */
  column?: readonly Pair[];
  /** A field, and its value for every row. */
  set?: readonly Pair[];
  /** A header, and a value to keep. Values for one header are alternatives. */
  only?: readonly Pair[];
}

/** A file whose columns have been matched to a kind's fields. */
export interface Layout extends Pick<Table, 'forEachRow'> {
  ignoredColumns: string[];
  keeps(row: TableRow): boolean;
  open(row: TableRow): FileRow;
}

export function layOut(text: string, kind: Kind, options: LayoutOptions): Layout {
  const fields = ['id', ...kind.columns];
  const byField = (option: 'column' | 'set'): Map<string, string> =>
    new Map(
      options[option]?.map(([name, value]) => {
        const field = fields.find((known) => headerKey(known) === headerKey(name));
        if (field) return [field, value];
        throw new Error(`--${option} names ${quoted(name)}. The fields are: ${fields.join(', ')}.`);
      }),
    );
  const renamed = byField('column');
  const fixed = byField('set');
  const only = options.only ?? [];
  const headerOf = (field: string): string => renamed.get(field) ?? field;

  const { headers, forEachRow } = readTable(text, [
    ...fields.map(headerOf),
    ...only.map(([header]) => header),
  ]);
  const keys = headers.map(headerKey);
  const found = `The file's columns are: ${headers.slice(0, 40).map(quoted).join(', ')}.`;
  const placeOf = (header: string, needed: boolean): number => {
    const place = keys.indexOf(headerKey(header));
    if (place < 0 && needed) throw new Error(`Missing column ${quoted(header)}. ${found}`);
    if (place !== keys.lastIndexOf(headerKey(header))) {
      throw new Error(`The file has two columns named ${quoted(header)}. Remove one.`);
    }
    return place;
  };

  const places = new Map(
    fields
      .filter((field) => !fixed.has(field))
      .map((field) => [field, placeOf(headerOf(field), renamed.has(field))] as const)
      .filter(([, place]) => place >= 0),
  );
  const has = (field: string): boolean => fixed.has(field) || places.has(field);
  const missing = kind.missing(has);
  if (missing.length > 0) {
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
  const used = new Set([...places.values(), ...kept.keys()]);

  function open({ cells }: TableRow): FileRow {
    if (cells.slice(headers.length).some(Boolean)) {
      const cause =
        'has more cells than the header. Put quotes around a value with a separator in it';
      throw new BadCell(cause, 'row');
    }
    function read<Value>(field: string, reader: CellReader<Value>): Value {
      try {
        return reader(tidy(fixed.get(field) ?? cells[places.get(field) ?? -1] ?? ''));
      } catch (error) {
        if (!(error instanceof BadCell) || error.column) throw error;
        throw new BadCell(
          error.message,
          renamed.has(field) ? `${headerOf(field)} (${field})` : field,
        );
      }
    }
    return { read, optional: (field, reader) => (has(field) ? read(field, reader) : undefined) };
  }

  return {
    forEachRow,
    open,
    ignoredColumns: headers.filter((header, place) => header.trim() && !used.has(place)).map(tidy),
    keeps: ({ cells }) =>
      filters.every(([place, values]) => values.includes(fold(cells[place] ?? ''))),
  };
}
