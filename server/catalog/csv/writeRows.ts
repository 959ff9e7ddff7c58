import { type Options, stringify } from 'csv-stringify/sync';
import { guardFormula } from './cells';

/** A table of any length, which arrives a batch at a time. */
export interface Rows {
  columns: string[];
  batches: AsyncIterable<object[]> | Iterable<object[]>;
}

export async function* csvText({ columns, batches }: Rows): AsyncGenerator<string> {
  const options: Options = {
    columns,
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t;]/,
    cast: { string: guardFormula, boolean: (value) => (value ? 'TRUE' : 'FALSE') },
  };
  // Korean Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  yield `\ufeff${stringify([], { ...options, header: true })}`;
  for await (const rows of batches) yield stringify(rows, options);
}

/** A JSON array, with a row on each line. */
export async function* jsonText({ batches }: Pick<Rows, 'batches'>): AsyncGenerator<string> {
  let written = 0;
  yield '[';
  for await (const rows of batches) {
    yield rows.map((row) => `${written++ > 0 ? ',' : ''}\n  ${JSON.stringify(row)}`).join('');
  }
  yield '\n]\n';
}
