import type { CenterFacts } from '@gym-finder/core/rules/coverage';
import type { Database } from '../../db/open';
import type { BadCell } from '../csv/cells';
import type { CatalogRecord, Cells, Kind, References } from '../csv/kind';
import { readRecords } from '../storedRecords';
import { closureCounter } from './closures';
import type { Twin } from './Lookalikes';
import {
  addTo,
  badRowMaker,
  type Closure,
  emptyListing,
  type ImportReport,
  isPrice,
  MAX_LISTED,
  shortened,
} from './report';

const isCenter = (record: CatalogRecord): record is CatalogRecord & CenterFacts =>
  'acceptedPlanTypes' in record;

/** Keeps an import's report as its rows go by. */
export class Findings {
  readonly report: Omit<ImportReport, 'outcome' | 'ignoredColumns'> = {
    created: 0,
    updated: 0,
    unchanged: 0,
    filteredOut: 0,
    retired: 0,
    leftInactive: 0,
    badRows: [],
    changes: {},
    duplicates: emptyListing(),
    closures: { ...emptyListing(), memberships: 0 },
  };
  private readonly makeBadRow = badRowMaker();
  private readonly countShutOut: ReturnType<typeof closureCounter>;

  constructor(
    private readonly tx: Database,
    private readonly kind: Kind,
    private readonly references: References,
  ) {
    this.countShutOut = closureCounter(tx);
  }

  badRow(line: number, error: BadCell): void {
    this.report.badRows.push(this.makeBadRow(line, error));
  }

  create(record: CatalogRecord): void {
    this.report.created++;
    const column = this.kind.columns.find(isPrice);
    if (column) this.change(record, column, null, this.kind.write(record, this.references));
  }

  /** Says whether the two differ in anything that an export shows. */
  async update(before: CatalogRecord, after: CatalogRecord): Promise<boolean> {
    const old = this.kind.write(before, this.references);
    const cells = this.kind.write(after, this.references);
    const columns = this.kind.columns.filter((column) => old[column] !== cells[column]);
    this.report[columns.length > 0 ? 'updated' : 'unchanged']++;
    for (const column of columns) this.change(before, column, old, cells);
    await this.noteClosure(
      before,
      after,
      after.active ? 'stops admitting some plans' : 'deactivated',
    );
    return columns.length > 0;
  }

  async retire(center: CatalogRecord): Promise<CatalogRecord> {
    const retired = { ...center, active: false };
    this.report.retired++;
    await this.noteClosure(center, retired, 'not in the file');
    return retired;
  }

  async duplicate(line: number, record: CatalogRecord, twin: Twin): Promise<void> {
    const { duplicates } = this.report;
    if (duplicates.count++ >= MAX_LISTED) return;
    duplicates.items.push({ line, record: this.label(record), resembles: await this.nameOf(twin) });
  }

  private async nameOf(twin: Twin): Promise<string> {
    if ('line' in twin) return `line ${twin.line}`;
    const stored = (await readRecords(this.tx, this.kind, [twin.id])).values();
    return [...stored].map((record) => `${this.label(record)} (id ${record.id})`).join();
  }

  private label(record: CatalogRecord): string {
    return this.kind.label(record, this.references);
  }

  private change(record: CatalogRecord, column: string, old: Cells | null, cells: Cells): void {
    addTo((this.report.changes[column] ??= emptyListing()), () => ({
      id: record.id,
      record: this.label(record),
      before: old && shortened(old[column] ?? ''),
      after: shortened(cells[column] ?? ''),
    }));
  }

  private async noteClosure(
    before: CatalogRecord,
    after: CatalogRecord,
    cause: Closure['cause'],
  ): Promise<void> {
    if (!isCenter(before) || !isCenter(after)) return;
    const memberships = await this.countShutOut(before, after);
    if (memberships === null) return;
    this.report.closures.memberships += memberships;
    addTo(this.report.closures, () => ({
      id: before.id,
      record: this.label(before),
      cause,
      memberships,
    }));
  }
}
