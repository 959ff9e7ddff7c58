import type { Day } from '@gym-finder/core/contract/common';
import { audit } from '../../billing/audit/audit';
import type { Finding } from '../../billing/audit/finding';
import { count, type OutputOptions, progress, tableLine, won, write } from '../output';
import { withServices } from '../services';

interface Totals {
  differences: number;
  open: number;
  /** The open items that have been open for too long. */
  overdue: number;
}

/** Findings are printed as they come, so that memory stays flat however many there are. */
interface Format {
  start: string;
  finding(finding: Finding, first: boolean): string;
  end(totals: Totals): string;
}

const WIDTHS = [18, 32, 36, 11];
const HEADER = `${tableLine(['Finding', 'Order', 'Member', 'Amount', 'Detail'], WIDTHS)}\n`;

const PLAIN: Format = {
  start: '',
  finding: ({ kind, orderId, profileId, amountKrw, detail }, first) =>
    `${first ? HEADER : ''}${tableLine([kind, orderId, profileId, won(amountKrw), detail], WIDTHS)}\n`,
  end: ({ differences, open, overdue }) =>
    `Differences from the gateway's records: ${count(differences)}. Open items: ${count(open)}${overdue > 0 ? `, of which ${count(overdue)} need you` : ''}.\n`,
};

const AS_JSON: Format = {
  start: '{"findings": [',
  finding: (finding, first) => `${first ? '' : ','}\n  ${JSON.stringify(finding)}`,
  end: ({ differences, open, overdue }) =>
    `\n], "differences": ${differences}, "open": ${open}, "overdue": ${overdue}}\n`,
};

export function runAudit({ json, since }: OutputOptions & { since?: Day }): Promise<void> {
  const format = json ? AS_JSON : PLAIN;
  const show = progress();
  const onProgress = (checked: number): void => show(`Checked ${count(checked)} orders`);
  return withServices(async (services) => {
    const totals = { differences: 0, open: 0, overdue: 0 };
    await write(format.start);
    for await (const finding of audit(services, { since, onProgress })) {
      await write(format.finding(finding, totals.differences + totals.open === 0));
      totals[finding.difference ? 'differences' : 'open']++;
      if (finding.alarm && !finding.difference) totals.overdue++;
    }
    await write(format.end(totals));
    if (totals.differences + totals.overdue > 0) process.exitCode = 1;
  });
}
