import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/open';
import { centers } from '../../db/schema/catalog';
import { BadCell, uuid } from '../csv/cells';
import type { CatalogRecord, FileRow, Kind, References } from '../csv/kind';
import { ifReadable, type Layout } from '../csv/layout';
import type { TableRow } from '../csv/table';
import { isAmong } from '../snapshot';
import { readRecords, storedBatches } from '../storedRecords';
import type { Findings } from './Findings';
import { Lookalikes } from './Lookalikes';
import { Owners } from './Owners';
import { Spared } from './Spared';

/** What a good row gives, and the stored record that it stands for, if any. */
interface Match {
  line: number;
  given: CatalogRecord;
  isStored: boolean;
}

function withoutUndefined<Fields extends object>(fields: Fields): Fields {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(given) as Fields;
}

/** Holds a file's rows against the stored records, a batch at a time, and gives what to write. */
export class Importer {
  private readonly owners: Owners;
  private readonly lookalikes = new Lookalikes();
  private readonly regionIds = new Set<string>();
  private readonly spared = new Spared();

  constructor(
    private readonly tx: Database,
    private readonly kind: Kind,
    private readonly layout: Layout,
    private readonly references: References,
    private readonly findings: Findings,
  ) {
    this.owners = new Owners(kind, layout.keyColumns);
  }

  /** The records that the rows add or change. */
  async *changedRecords(): AsyncGenerator<CatalogRecord[]> {
    const { tx, kind, layout } = this;
    for await (const records of storedBatches(tx, kind)) {
      for (const record of records) {
        this.owners.addStored(record);
        this.lookalikes.addStored(record);
      }
    }
    for await (const batch of layout.batches()) {
      const rows = batch.filter(layout.keeps);
      this.findings.report.filteredOut += batch.length - rows.length;
      const givenIds = rows.flatMap((row) => ifReadable(layout.open(row), 'id', uuid) ?? []);
      const named = await readRecords(tx, kind, givenIds);
      const matches = rows.flatMap((row) => this.matchOrNote(row, named) ?? []);
      const otherIds = matches.filter(({ isStored, given }) => isStored && !named.has(given.id));
      const found = await readRecords(
        tx,
        kind,
        otherIds.map(({ given }) => given.id),
      );
      yield await this.compare(matches, (id) => named.get(id) ?? found.get(id));
    }
  }

  /** The active centers of the file's regions that it does not list, deactivated. */
  async *missingCenters(): AsyncGenerator<CatalogRecord[]> {
    const inScope = and(eq(centers.active, true), isAmong(centers.regionId, [...this.regionIds]));
    const isListed = (center: CatalogRecord): boolean =>
      this.owners.lineOf(center.id) !== undefined || this.spared.has(center);
    for await (const records of storedBatches(this.tx, this.kind, inScope)) {
      const missing = records.filter((center) => !isListed(center));
      const retired: CatalogRecord[] = [];
      for (const center of missing) retired.push(await this.findings.retire(center));
      yield retired;
    }
  }

  private matchOrNote(row: TableRow, named: Map<string, CatalogRecord>): Match | undefined {
    const cells = this.layout.open(row);
    try {
      this.layout.checkWidth(row);
      return this.match(cells, row.line, named);
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      this.findings.badRow(row.line, error);
      this.spared.add(cells, row.line);
      return undefined;
    }
  }

  private match(row: FileRow, line: number, named: Map<string, CatalogRecord>): Match {
    const { missing } = this.layout;
    const givenId = row.read('id', (cell) => (cell === '' ? undefined : uuid(cell)));
    const before = named.get(givenId ?? '');
    if (!before && missing.length > 0) {
      const cause = `names no record, and a new one needs the columns ${missing.join(', ')}`;
      throw new BadCell(cause, '', 'id');
    }
    const given = { ...withoutUndefined(this.kind.read(row, this.references, before)), id: '' };
    const foundId = givenId ? undefined : this.owners.find(given);
    given.id = givenId ?? foundId ?? randomUUID();
    this.owners.claim({ ...before, ...given }, line, before);
    return { line, given, isStored: Boolean(before ?? foundId) };
  }

  private async compare(
    matches: Match[],
    storedAs: (id: string) => CatalogRecord | undefined,
  ): Promise<CatalogRecord[]> {
    const changed: CatalogRecord[] = [];
    for (const { line, given } of matches) {
      const before = storedAs(given.id);
      const after = { ...(before ?? this.kind.defaults?.()), ...given };
      if (after.regionId) this.regionIds.add(after.regionId);
      if (after.active === false && given.active === undefined) this.findings.report.leftInactive++;
      if (!before) {
        this.findings.create(after);
        const twin = this.lookalikes.addNew(after, line);
        if (twin) await this.findings.duplicate(line, after, twin);
        changed.push(after);
      } else if (await this.findings.update(before, after)) {
        changed.push(after);
      }
    }
    return changed;
  }
}
