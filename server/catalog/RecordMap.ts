const SHARD_DIGITS = 2;

/**
 * Records by their UUID, never changed. An edited copy shares every shard that the edit misses,
 * where copying one `Map` of 30,000 centers would hold up all requests at each edit.
 */
export class RecordMap<Row extends { id: string }> {
  constructor(private readonly shards: ReadonlyMap<string, Map<string, Row>> = new Map()) {}

  get(id: string): Row | undefined {
    return this.shards.get(id.slice(0, SHARD_DIGITS))?.get(id);
  }

  *values(): Generator<Row> {
    for (const shard of this.shards.values()) yield* shard.values();
  }

  edited(removedIds: readonly string[], added: readonly Row[]): RecordMap<Row> {
    const copies = new Map<string, Map<string, Row>>();
    const copyFor = (id: string): Map<string, Row> => {
      const key = id.slice(0, SHARD_DIGITS);
      const copy = copies.get(key) ?? new Map(this.shards.get(key));
      copies.set(key, copy);
      return copy;
    };
    for (const id of removedIds) copyFor(id).delete(id);
    for (const row of added) copyFor(row.id).set(row.id, row);
    return new RecordMap(new Map([...this.shards, ...copies]));
  }
}
