import { createHash } from 'node:crypto';
import { BadCell, fold } from '../csv/cells';
import type { CatalogRecord, Kind } from '../csv/kind';

/** Stands for text of any length, so that memory grows with the rows and not with the bytes. */
export function digestOf(text: string): string {
  return createHash('sha1').update(text).digest('binary');
}

/** Which record each identity and register key belongs to, and which line of the file gave it. */
export class Owners {
  private readonly stored = new Map<string, string>();
  private readonly lineOfName = new Map<string, number>();
  private readonly lineOfId = new Map<string, number>();

  constructor(
    private readonly kind: Kind,
    private readonly keyColumns: string,
  ) {}

  addStored(record: CatalogRecord): void {
    for (const name of [this.identityOf(record), keyOf(record), movedKeyOf(record)]) {
      if (name) this.stored.set(name, record.id);
    }
  }

  /** The stored record that a row without an id stands for. */
  find(record: CatalogRecord): string | undefined {
    return (
      this.stored.get(keyOf(record)) ??
      this.stored.get(movedKeyOf(record)) ??
      this.stored.get(this.identityOf(record))
    );
  }

  lineOf(id: string): number | undefined {
    return this.lineOfId.get(id);
  }

  /** Gives the record to this line, unless an earlier line or another record stands in the way. */
  claim(record: CatalogRecord, line: number, named?: CatalogRecord): void {
    const names = [
      [keyOf(record), named && keyOf(named), this.keyColumns],
      [this.identityOf(record), named && this.identityOf(named), this.kind.identityColumns],
    ] as const;
    // What a record named by its id keeps is its own, even if SQL has given it a near twin.
    for (const [name, , columns] of names.filter(([name, kept]) => name && name !== kept)) {
      const earlier = this.lineOfName.get(name);
      if (earlier) throw new BadCell('repeats line %s', String(earlier), columns);
      const owner = this.stored.get(name) ?? record.id;
      if (owner !== record.id) {
        throw new BadCell('already belongs to the record with id %s', owner, columns);
      }
    }
    const earlier = this.lineOf(record.id);
    if (earlier) throw new BadCell('is the record of line %s', String(earlier), 'id');
    this.lineOfId.set(record.id, line);
    for (const [name] of names) if (name) this.lineOfName.set(name, line);
  }

  private identityOf(record: CatalogRecord): string {
    return digestOf(this.kind.identity(record));
  }
}

/** Two regions' registers may use the same numbers, so a key counts within its region. */
function keyOf({ registerKey, regionId }: CatalogRecord): string {
  return registerKey ? digestOf(`\n${registerKey}\n${regionId}`) : '';
}

/** Finds a center that has gone to another region with its key and its name. */
function movedKeyOf({ registerKey, name }: CatalogRecord): string {
  return registerKey && name ? digestOf(`\n${registerKey}\n${fold(name)}`) : '';
}
