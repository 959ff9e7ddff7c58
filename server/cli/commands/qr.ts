import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { isRealDay, plusDays, seoulDay } from '@gym-finder/core/rules/calendar';
import { fold, quoted } from '../../catalog/csv/cells';
import type { CatalogSnapshot, PublishedCenter } from '../../catalog/snapshot';
import { entryCodeFor } from '../../checkin/code';
import { doorPath } from '../../door/key';
import { codeSheet, page } from '../../door/page';
import { rotateSecret } from '../../door/rotateSecret';
import { type OutputOptions, print, table } from '../output';
import { withServices } from '../services';
import { listeningUrl } from '../settings';

const MAX_DAYS = 366;
const MAX_SUGGESTIONS = 10;

interface QrOptions extends OutputOptions {
  from?: string;
  days: string;
  out?: string;
  rotate?: boolean;
}

/** Never by a part of the name, since rotating the wrong center's secret would shut its door. */
function findCenter(catalog: CatalogSnapshot, idOrName: string): PublishedCenter {
  const wanted = fold(idOrName);
  const all = [...catalog.centers.values()];
  const [found, ...others] = all.filter(({ id, name }) => id === wanted || fold(name) === wanted);
  if (found && others.length === 0) return found;

  const near = found ? [found, ...others] : all.filter(({ name }) => fold(name).includes(wanted));
  const problem = found
    ? `Several centers are named ${quoted(idOrName)}. Give the id of one.`
    : `No center has the id or name ${quoted(idOrName)}.`;
  const rows = near.slice(0, MAX_SUGGESTIONS).map(({ id, name, address }) => [id, name, address]);
  throw new Error(`${problem}\n${table(rows)}`.trim());
}

export async function qr(idOrName: string, options: QrOptions): Promise<void> {
  const length = Number(options.days);
  if (!Number.isInteger(length) || length < 1 || length > MAX_DAYS) {
    throw new Error(`--days must be a whole number from 1 to ${MAX_DAYS}.`);
  }
  if (options.from !== undefined && !isRealDay(options.from)) {
    throw new Error('--from must be a date, written YYYY-MM-DD.');
  }

  const result = await withServices(async ({ db, catalog, clock }, settings) => {
    const { id, active } = findCenter(await catalog(), idOrName);
    if (!active && !options.rotate) throw new Error('This center is inactive, so it has no codes.');
    const from = options.from ?? seoulDay(await clock.now());
    const file = resolve(options.out ?? `qr-${id.slice(0, 8)}-${from}.html`);
    // Whoever reads it can check in from anywhere. Opened first, so that a bad path rotates nothing.
    await writeFile(file, '', { mode: 0o600, flag: 'a' });
    if (options.rotate) await rotateSecret(db, id);

    const center = findCenter(await catalog(), id);
    const dates = Array.from({ length }, (_, offset) => plusDays(from, offset));
    const sheets = await Promise.all(dates.map((date) => codeSheet(center, date)));
    await writeFile(file, page(center.name, sheets));
    const site = settings.PUBLIC_URL ?? listeningUrl(settings.HOST, settings.PORT);
    return {
      centerId: id,
      centerName: center.name,
      rotated: options.rotate ?? false,
      file,
      doorUrl: new URL(doorPath(center), site).href,
      codes: dates.map((date) => ({ date, code: entryCodeFor(center, date) })),
    };
  });

  await print(options, result, () => [
    table([
      ['Center', result.centerName],
      ['Sheets to print', result.file],
      ['Door page', result.doorUrl],
    ]),
    table([['Date', 'Code'], ...result.codes.map(({ date, code }) => [date, code])]),
    result.rotated && 'The secret is new. Earlier sheets and the old door address no longer work.',
  ]);
}
