import { finished } from 'node:stream/promises';
import { type Options, parse as parser } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import type { TextFile } from './textFile';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROWS = 100;
const HEADER_SEARCH_CHARACTERS = 200_000;
const MAX_ROWS = 200_000;
/** Empty ones included, of which a spreadsheet may save a million. */
const MAX_LINES = 1_100_000;
const MAX_LINE_LENGTH = 5_000_000;
const MAX_BYTES_PER_CHARACTER = 3;

export interface TableRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  /** Reads the whole file quickly, so that a refusal comes before any slow work. */
  checkLimits(): Promise<void>;
  /** The rows under the header that have anything in them, a few hundred at a time. */
  batches(): AsyncGenerator<TableRow[]>;
}

/** `Price KRW`, `price_krw` and `priceKrw` are one header. */
export function headerKey(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_"\u200b-]/g, '');
}

async function checkLimits(body: AsyncIterable<string>, firstLine: number): Promise<void> {
  let [line, length, rows, lastFilledLine] = [firstLine, 0, 0, 0];
  for await (const text of body) {
    for (const [index, part] of text.split('\n').entries()) {
      if (index > 0) [line, length] = [line + 1, 0];
      length += part.length;
      if (lastFilledLine < line && /[^\s,;"]/.test(part)) [rows, lastFilledLine] = [rows + 1, line];
      if (length > MAX_LINE_LENGTH) throw new Error(`Line ${line} has over 5,000,000 characters.`);
    }
    if (rows > MAX_ROWS) throw new Error('The file has more than 200,000 rows. Split it.');
    if (line > MAX_LINES + 1) throw new Error('The file has more than 1,100,000 lines. Split it.');
  }
}

function breaksIn(cells: string[]): number {
  return cells.reduce((sum, cell) => sum + (cell.match(/\n/g)?.length ?? 0), 0);
}

function visiting(visit: (row: TableRow) => void): Options {
  return {
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    on_record: (cells, { lines }) => {
      if (cells.some((cell) => cell.trim())) visit({ line: lines - breaksIn(cells), cells });
      return null;
    },
  };
}

async function topOf(file: TextFile): Promise<string> {
  let top = '';
  for await (const text of file.read()) {
    top += text;
    if (top.length >= HEADER_SEARCH_CHARACTERS) break;
  }
  return top;
}

/** The row near the top, under any separator, that has the most of the wanted headers. */
function findHeader(top: string, wanted: ReadonlySet<string>): TableRow & { delimiter: string } {
  let best: (TableRow & { delimiter: string; matches: number }) | undefined;
  for (const delimiter of DELIMITERS) {
    const options = visiting((row) => {
      const matches = row.cells.filter((cell) => wanted.has(headerKey(cell))).length;
      // With no match at all, the widest row is the likeliest header to show in the error.
      const wider = best?.matches === 0 && row.cells.length > best.cells.length;
      if (!best || matches > best.matches || wider) best = { ...row, delimiter, matches };
    });
    parse(top, {
      ...options,
      delimiter,
      to_line: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    });
  }
  if (!best) throw new Error('The file is empty, or has no header row near its top.');
  return best;
}

async function* afterLines(file: TextFile, count: number): AsyncGenerator<string> {
  let left = count;
  for await (let text of file.read()) {
    for (; left > 0 && text.includes('\n'); left--) text = text.slice(text.indexOf('\n') + 1);
    if (left === 0) yield text;
  }
}

export async function readTable(file: TextFile, wantedHeaders: readonly string[]): Promise<Table> {
  const header = findHeader(await topOf(file), new Set(wantedHeaders.map(headerKey)));
  const headers = header.cells.slice(0, header.cells.findLastIndex((cell) => cell.trim()) + 1);
  const keys = headers.map(headerKey);
  const headerEnd = header.line + breaksIn(header.cells);

  async function* batches(): AsyncGenerator<TableRow[]> {
    const rows: TableRow[] = [];
    let lastLine = headerEnd;
    const stream = parser({
      ...visiting(({ line, cells }) => {
        lastLine = headerEnd + line;
        const repeatsHeader = keys.every((key, index) => headerKey(cells[index] ?? '') === key);
        if (!repeatsHeader) rows.push({ line: lastLine, cells });
      }),
      delimiter: header.delimiter,
      trim: true,
      max_record_size: MAX_LINE_LENGTH * MAX_BYTES_PER_CHARACTER,
    });
    const failed = finished(stream.resume()).then(
      () => false,
      () => true,
    );
    for await (const text of afterLines(file, headerEnd)) {
      if (await new Promise((resolve) => stream.write(text, resolve))) break;
      if (rows.length > 0) yield rows.splice(0);
    }
    stream.end();
    if (await failed) {
      throw new Error(
        `The row after line ${lastLine} has a quotation mark that is not closed at the end of its cell.`,
      );
    }
    yield rows;
  }
  return {
    headers,
    batches,
    checkLimits: () => checkLimits(afterLines(file, headerEnd), headerEnd + 1),
  };
}
