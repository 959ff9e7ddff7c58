import { BadCell, fold } from '../csv/cells';
import type { CatalogRecord, Kind } from '../csv/kind';
import { CompactMap } from './CompactMap';

/** Which record each identity and register key belongs to, and which line of the file gave it. */
export class Owners {
  private readonly storedIds: string[] = [];
  /** A place among `storedIds`, from 1. */
  private readonly placeOfName = new CompactMap();
  private readonly lineOfName = new CompactMap();
  private readonly lineOfId = new CompactMap();

  constructor(
    private readonly kind: Kind,
    private readonly keyColumns: string,
  ) {}

  addStored(record: CatalogRecord): void {
    const place = this.storedIds.push(record.id);
    for (const name of [this.kind.identity(record), keyOf(record), movedKeyOf(record)]) {
      if (name) this.placeOfName.set(name, place);
    }
  }

  /** The stored record that a row without an id stands for. */
  find(record: CatalogRecord): string | undefined {
    return (
      this.ownerOf(keyOf(record)) ??
      this.ownerOf(movedKeyOf(record)) ??
      this.ownerOf(this.kind.identity(record))
    );
  }

  lineOf(id: string): number | undefined {
    return this.lineOfId.get(id);
  }

  /** Gives the record to this line, unless an earlier line or another record stands in the way. */
  claim(record: CatalogRecord, line: number, named?: CatalogRecord): void {
    const names = [
      [keyOf(record), named && keyOf(named), this.keyColumns],
      [this.kind.identity(record), named && this.kind.identity(named), this.kind.identityColumns],
    ] as const;
    // What a record named by its id keeps is its own, even if SQL has given it a near twin.
    for (const [name, , columns] of names.filter(([name, kept]) => name && name !== kept)) {
      const earlier = this.lineOfName.get(name);
      if (earlier) throw new BadCell('repeats line %s', String(earlier), columns);
      const owner = this.ownerOf(name) ?? record.id;
      if (owner !== record.id) {
        throw new BadCell('already belongs to the record with id %s', owner, columns);
      }
    }
    const earlier = this.lineOf(record.id);
    if (earlier) throw new BadCell('is the record of line %s', String(earlier), 'id');
    this.lineOfId.set(record.id, line);
    for (const [name] of names) if (name) this.lineOfName.set(name, line);
  }

  private ownerOf(name: string): string | undefined {
    return this.storedIds[(this.placeOfName.get(name) ?? 0) - 1];
  }
}

/** Two regions' registers may use the same numbers, so a key counts within its region. */
function keyOf({ registerKey, regionId }: CatalogRecord): string {
  return registerKey ? `\n${registerKey}\n${regionId}` : '';
}

/** Finds a center that has gone to another region with its key and its name. */
function movedKeyOf({ registerKey, name }: CatalogRecord): string {
  return registerKey && name ? `\n${registerKey}\n${fold(name)}` : '';
}
