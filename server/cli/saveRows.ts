import { existsSync, lstatSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { csvText, jsonText, type Rows } from '../catalog/csv/writeRows';
import { type OutputOptions, write } from './output';

export interface SaveOptions extends OutputOptions {
  force?: boolean;
  /** The permissions of a new file. */
  mode?: number;
}

async function saveText(
  text: AsyncIterable<string>,
  file: string,
  { force, mode }: SaveOptions,
): Promise<void> {
  if (!existsSync(dirname(file))) throw new Error(`There is no folder named ${dirname(file)}.`);
  const existing = lstatSync(file, { throwIfNoEntry: false });
  // It may hold edits that have not been imported yet.
  if (existing && !force) {
    throw new Error(`${file} already exists. Choose another name, or add --force to replace it.`);
  }
  if (existing && !existing.isFile()) return writeFile(file, text);
  // Half an export would look like a whole one.
  const draft = `${file}.${process.pid}.part`;
  try {
    await writeFile(draft, text, { mode: existing?.mode ?? mode });
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Streams rows as CSV or JSON, to a file or else to standard output, and gives their number. */
export async function saveRows(
  { columns, batches }: Rows,
  file: string | undefined,
  options: SaveOptions,
): Promise<number> {
  let saved = 0;
  async function* counted(): AsyncGenerator<object[]> {
    for await (const rows of batches) {
      saved += rows.length;
      yield rows;
    }
  }
  const text = (options.json ? jsonText : csvText)({ columns, batches: counted() });
  if (file) await saveText(text, file, options);
  else for await (const piece of text) await write(piece);
  return saved;
}
