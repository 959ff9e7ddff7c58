import type { KindName } from '../catalog/csv/kindNames';
import {
  type BadRow,
  type Change,
  type ImportReport,
  isPrice,
  type Listing,
  MAX_LISTED,
} from '../catalog/importing/report';
import { type Cell, count, printable, table, won } from './output';

const SHOWN = 10;
const SHOWN_NAMES = 50;
const VALUES_PER_CAUSE = 5;
const RANGES_SHOWN = 8;

/** `2-4, 9`, with the number of rows once it cannot be seen at a glance. */
function linesOf(rows: BadRow[]): string {
  const ranges: [first: number, last: number][] = [];
  for (const { line } of rows) {
    const range = ranges.at(-1);
    if (range?.[1] === line - 1) range[1] = line;
    else if (ranges.push([line, line]) > RANGES_SHOWN) break;
  }
  const shown = ranges.map(([first, last], at) =>
    at === RANGES_SHOWN ? '…' : first === last ? first : `${first}-${last}`,
  );
  return shown.join(', ') + (rows.length > RANGES_SHOWN ? ` (${count(rows.length)} rows)` : '');
}

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** A line for each of a cause's first few values, and one for all the others. */
function badRowTable(badRows: BadRow[]): string {
  const lines = groupBy(badRows, ({ column }) => column)
    .flatMap((rows) => groupBy(rows, ({ pattern }) => pattern))
    .flatMap((rows) => {
      const values = new Set<string>();
      const groups = groupBy(rows, ({ value }) => {
        if (values.size < VALUES_PER_CAUSE) values.add(value);
        return values.has(value) ? `=${value}` : 'others';
      });
      return groups.map((group, at) => [
        linesOf(group),
        group[0]?.column,
        at === VALUES_PER_CAUSE && group.length > 1
          ? 'likewise, with other values'
          : group[0]?.cause,
      ]);
    });
  return table([['Line', 'Column', 'Cause'], ...lines]);
}

function section<Item>(
  title: string,
  listing: Listing<Item>,
  most: number,
  header: string[],
  cellsOf: (item: Item) => Cell[],
): string | false {
  if (listing.count === 0) return false;
  const shown = listing.items.slice(0, most);
  const left = listing.count - shown.length;
  const more =
    left > 0 ? `\n… and ${count(left)} more. --json lists up to ${count(MAX_LISTED)}.` : '';
  return `${title}: ${count(listing.count)}\n${table([header, ...shown.map(cellsOf)])}${more}`;
}

function changeSection([column, listing]: [string, Listing<Change>]): string | false {
  const most = isPrice(column) ? MAX_LISTED : column === 'name' ? SHOWN_NAMES : SHOWN;
  const show = (value: Change['before']): string => {
    if (value === null) return '(new)';
    return isPrice(column) ? won(Number(value)) : String(value) || '(empty)';
  };
  return section(`Changes to ${column}`, listing, most, ['Record', 'Old', 'New'], (change) => [
    change.record,
    show(change.before),
    show(change.after),
  ]);
}

function conclusion(kind: KindName, report: ImportReport): string {
  const good = report.created + report.updated + report.unchanged;
  if (report.outcome === 'dry_run') return 'Dry run: nothing was written.';
  if (report.outcome === 'refused') {
    const otherwise = good > 0 ? ', or add --skip-invalid to publish the others' : '';
    return `Nothing was written. Fix the bad rows${otherwise}.`;
  }
  const changed = good > report.unchanged || report.retired > 0;
  return changed ? `Published ${kind}: ${count(good)}.` : 'Nothing changed.';
}

/** The paragraphs that tell an operator what an import did, or would do. */
export function describeImport(kind: KindName, report: ImportReport): (string | false)[] {
  const { badRows, ignoredColumns, closures, duplicates, leftInactive } = report;
  const totals: [string, number][] = [
    ['New', report.created],
    ['Changed', report.updated],
    ['Unchanged', report.unchanged],
    ['Bad', badRows.length],
    ['Left out by --only', report.filteredOut],
  ];
  if (report.retired > 0) totals.push(['Retired', report.retired]);
  const mostTouched = [...closures.items].sort((one, other) => other.memberships - one.memberships);
  return [
    ...Object.entries(report.changes).map(changeSection),
    section(
      'New records that look like duplicates',
      duplicates,
      SHOWN_NAMES,
      ['Line', 'Record', 'Resembles'],
      ({ line, record, resembles }) => [String(line), record, resembles],
    ),
    section(
      'Closures',
      { count: closures.count, items: mostTouched },
      SHOWN_NAMES,
      ['Center', 'Why', 'Live memberships'],
      ({ record, cause, memberships }) => [record, cause, memberships],
    ),
    closures.count > 0 &&
      `Live memberships that lose their home center: ${count(closures.memberships)}`,
    leftInactive > 0 &&
      `Listed, but left inactive: ${count(leftInactive)}. --set active=Y would bring them back.`,
    badRows.length > 0 && badRowTable(badRows),
    badRows.length > RANGES_SHOWN && '--json lists every bad row.',
    ignoredColumns.length > 0 && printable(`Ignored columns: ${ignoredColumns.join(', ')}`),
    table([totals.map(([title]) => title), totals.map(([, total]) => total)]),
    conclusion(kind, report),
  ];
}
