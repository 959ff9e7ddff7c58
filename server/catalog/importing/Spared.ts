import { fold, text, uuid } from '../csv/cells';
import type { CatalogRecord, FileRow } from '../csv/kind';
import { ifReadable } from '../csv/layout';
import { CompactMap } from './CompactMap';

/** The centers that bad rows may stand for. They are in the file, so they must not be retired. */
export class Spared {
  private readonly clues = new CompactMap();

  add(row: FileRow, line: number): void {
    const id = ifReadable(row, 'id', uuid);
    const key = ifReadable(row, 'registerKey', text);
    const name = ifReadable(row, 'name', fold);
    // A chain's branches share a name, so that counts only where there is no key to go by.
    const clues = id ? [id] : key ? [key, `unkeyed ${name}`] : [`named ${name}`];
    for (const clue of clues) this.clues.set(clue, line);
  }

  has({ id, registerKey, name = '' }: CatalogRecord): boolean {
    const clues = [id, registerKey ?? `unkeyed ${fold(name)}`, `named ${fold(name)}`];
    return clues.some((clue) => this.clues.get(clue));
  }
}
