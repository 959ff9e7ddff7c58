import { seoulDay } from '@gym-finder/core/rules/calendar';
import type { KindName } from '../../catalog/csv/kindNames';
import { catalogRows } from '../../catalog/exportCatalog';
import { AT_ONE_INSTANT } from '../../catalog/snapshot';
import { checkedClock } from '../../live/checkedClock';
import { readMode } from '../../live/mode';
import { sandboxClock } from '../../sandbox/clock';
import { checkInRows } from '../../support/exports/checkIns';
import { membershipRows } from '../../support/exports/memberships';
import { paymentRows } from '../../support/exports/payments';
import type { RecordKind } from '../../support/exports/recordKinds';
import type { Export, Range } from '../../support/exports/stream';
import { withDatabase } from '../database';
import { count } from '../output';
import { type SaveOptions, saveRows } from '../saveRows';

type ExportOptions = SaveOptions & Range;

const RECORDS: Record<RecordKind, Export> = {
  payments: paymentRows,
  memberships: membershipRows,
  checkins: checkInRows,
};
/** Below the header. */
const ROWS_IN_EXCEL = 2 ** 20 - 1;
/** These files hold personal data. */
const OWNER_ONLY = 0o600;

const isRecordKind = (kind: string): kind is RecordKind => kind in RECORDS;

function saveCatalog(
  kind: KindName,
  file: string | undefined,
  options: ExportOptions,
): Promise<number> {
  if (options.from ?? options.to) {
    throw new Error('--from and --to go with payments, memberships or checkins.');
  }
  return withDatabase(({ db }) =>
    db.transaction((tx) => saveRows(catalogRows(tx, kind), file, options), AT_ONE_INSTANT),
  );
}

/** Takes the clock alone from the services, so that an accountant needs no more than the database. */
function saveRecords(
  kind: RecordKind,
  file: string | undefined,
  options: ExportOptions,
): Promise<number> {
  const { from, to } = options;
  if (from && to && from > to) throw new Error(`--from ${from} is after --to ${to}.`);
  return withDatabase(async ({ db, log }) => {
    const clock = (await readMode(db)) === 'sandbox' ? sandboxClock(db) : checkedClock(db, log);
    const today = seoulDay(await clock.now());
    return db.transaction(
      (tx) => saveRows(RECORDS[kind](tx, options, today), file, { ...options, mode: OWNER_ONLY }),
      AT_ONE_INSTANT,
    );
  });
}

export async function exportFile(
  kind: KindName | RecordKind,
  file: string | undefined,
  options: ExportOptions,
): Promise<void> {
  const saved = await (isRecordKind(kind)
    ? saveRecords(kind, file, options)
    : saveCatalog(kind, file, options));
  if (file) process.stderr.write(`Exported ${kind}: ${count(saved)}, to ${file}\n`);
  if (saved > ROWS_IN_EXCEL && !options.json) {
    process.stderr.write(
      `Excel opens only the first ${count(ROWS_IN_EXCEL)} rows. Export fewer days with --from and --to.\n`,
    );
  }
}
