import { once } from 'node:events';
import stringWidth from 'string-width';

export type Cell = string | number | null | undefined;

export interface OutputOptions {
  json?: boolean;
}

const PROGRESS_EVERY_MS = process.stderr.isTTY ? 250 : 2_000;
const CLEAR_LINE = '\r\u001b[K';

export function count(value: number): string {
  return value.toLocaleString('en');
}

export function won(amountKrw: number): string {
  return `₩${count(amountKrw)}`;
}

/** Names come from members and files, and must not steer the terminal. */
export function printable(cell: Cell): string {
  const text = typeof cell === 'number' ? count(cell) : (cell ?? '-');
  return text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, '\ufffd');
}

export function tableLine(cells: readonly Cell[], widths: readonly number[]): string {
  return cells
    .map(printable)
    .map(
      (text, column) => text + ' '.repeat(Math.max(0, (widths[column] ?? 0) - stringWidth(text))),
    )
    .join('  ')
    .trimEnd();
}

export function table(rows: readonly (readonly Cell[])[]): string {
  const widths = (rows[0] ?? []).map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, stringWidth(printable(row[column]))), 0),
  );
  return rows.map((row) => tableLine(row, widths)).join('\n');
}

/** Waits for a slow reader, so that long output never piles up in memory. */
export async function write(text: string): Promise<void> {
  if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE);
  if (!process.stdout.write(text)) await once(process.stdout, 'drain');
}

/** The result as JSON, or as the paragraphs that `plain` gives. */
export function print(
  { json }: OutputOptions,
  result: object,
  plain: () => (string | false)[],
): Promise<void> {
  return write(
    `${json ? JSON.stringify(result, null, 2) : plain().filter(Boolean).join('\n\n')}\n`,
  );
}

/** Reports on standard error, and only once the work has taken a while. */
export function progress(): (status: string) => void {
  let shownAt = performance.now();
  return (status) => {
    if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = performance.now();
    process.stderr.write(process.stderr.isTTY ? CLEAR_LINE + status : `${status}\n`);
  };
}
