import { audit, type Finding } from '../../billing/audit/audit';
import { count, type OutputOptions, progress, tableLine, won, write } from '../output';
import { withServices } from '../services';

interface Totals {
  differences: number;
  open: number;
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
  end: ({ differences, open }) =>
    `Differences from the gateway's records: ${count(differences)}. Open items: ${count(open)}.\n`,
};

const AS_JSON: Format = {
  start: '{"findings": [',
  finding: (finding, first) => `${first ? '' : ','}\n  ${JSON.stringify(finding)}`,
  end: ({ differences, open }) => `\n], "differences": ${differences}, "open": ${open}}\n`,
};

export function runAudit({ json }: OutputOptions): Promise<void> {
  const format = json ? AS_JSON : PLAIN;
  const show = progress();
  const onProgress = (checked: number): void => show(`Checked ${count(checked)} orders`);
  return withServices(async (services) => {
    const totals = { differences: 0, open: 0 };
    await write(format.start);
    for await (const finding of audit(services, { onProgress })) {
      await write(format.finding(finding, totals.differences + totals.open === 0));
      totals[finding.difference ? 'differences' : 'open']++;
    }
    await write(format.end(totals));
    if (totals.differences > 0) process.exitCode = 1;
  });
}
