import { CsvError, type Options, parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROWS = 100;
const HEADER_SEARCH_CHARACTERS = 200_000;
const MAX_ROWS = 200_000;
/** Empty ones included, of which a spreadsheet may save a million. */
const MAX_LINES = 1_100_000;
const MAX_LINE_LENGTH = 5_000_000;

export interface TableRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  /** Visits each row under the header that has anything in it. */
  forEachRow(visit: (row: TableRow) => void): void;
}

/** `Price KRW`, `price_krw` and `priceKrw` are one header. */
export function headerKey(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_"\u200b-]/g, '');
}

/** Checked before parsing, which is what takes the time and memory. */
function checkLimits(text: string): void {
  let rows = 0;
  for (let start = 0, line = 1; start < text.length; line++) {
    const next = text.indexOf('\n', start) + 1 || text.length;
    if (next - start > MAX_LINE_LENGTH) {
      throw new Error(`Line ${line} has over 5,000,000 characters.`);
    }
    if (/[^\s,;"]/.test(text.slice(start, next))) rows++;
    if (rows > MAX_ROWS) throw new Error('The file has more than 200,000 rows. Split it.');
    if (line > MAX_LINES) throw new Error('The file has more than 1,100,000 lines. Split it.');
    start = next;
  }
}

function breaksIn(cells: string[]): number {
  return cells.reduce((sum, cell) => sum + (cell.match(/\n/g)?.length ?? 0), 0);
}

function visitRows(text: string, options: Options, visit: (row: TableRow) => void): void {
  parse(text, {
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ...options,
    on_record: (cells, { lines }) => {
      if (cells.some((cell) => cell.trim())) visit({ line: lines - breaksIn(cells), cells });
      return null;
    },
  });
}

/** The row near the top, under any separator, that has the most of the wanted headers. */
function findHeader(text: string, wanted: ReadonlySet<string>): TableRow & { delimiter: string } {
  const top = text.slice(0, HEADER_SEARCH_CHARACTERS);
  let best: (TableRow & { delimiter: string; matches: number }) | undefined;
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, to_line: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    visitRows(top, options, (row) => {
      const matches = row.cells.filter((cell) => wanted.has(headerKey(cell))).length;
      // With no match at all, the widest row is the likeliest header to show in the error.
      const wider = best?.matches === 0 && row.cells.length > best.cells.length;
      if (!best || matches > best.matches || wider) best = { ...row, delimiter, matches };
    });
  }
  if (!best) throw new Error('The file is empty, or has no header row near its top.');
  return best;
}

export function readTable(fileText: string, wantedHeaders: readonly string[]): Table {
  const text = fileText.replace(/\r\n?/g, '\n');
  checkLimits(text);
  const header = findHeader(text, new Set(wantedHeaders.map(headerKey)));
  const headers = header.cells.slice(0, header.cells.findLastIndex((cell) => cell.trim()) + 1);
  const keys = headers.map(headerKey);
  const headerEnd = header.line + breaksIn(header.cells);
  // Blanked rather than cut off, so that the parser counts lines as the file does.
  const body = text.replace(
    new RegExp(`^(?:[^\\n]*(?:\\n|$)){${headerEnd}}`),
    '\n'.repeat(headerEnd),
  );

  const forEachRow: Table['forEachRow'] = (visit) => {
    let lastLine = headerEnd;
    try {
      visitRows(body, { delimiter: header.delimiter, trim: true }, (row) => {
        lastLine = row.line;
        const repeatsHeader = keys.every((key, index) => headerKey(row.cells[index] ?? '') === key);
        if (!repeatsHeader) visit(row);
      });
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      throw new Error(
        `The row after line ${lastLine} has a quotation mark that is not closed at the end of its cell.`,
      );
    }
  };
  return { headers, forEachRow };
}
