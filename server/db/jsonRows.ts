import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

// Rows travel as one JSON value, so a statement has the same text for any number of them and can
// be prepared once. The column lists come from the schema, never from input.

interface Field {
  key: string;
  column: PgColumn;
  name: SQL;
}

function fieldsOf(table: PgTable, omitted: string[]): Field[] {
  return Object.entries(getTableColumns(table))
    .filter(([key]) => !omitted.includes(key))
    .map(([key, column]) => {
      const name = column.keyAsName ? toSnakeCase(key) : column.name;
      return { key, column, name: sql`${sql.identifier(name)}` };
    });
}

function listed(parts: SQL[]): SQL {
  return sql.join(parts, sql`, `);
}

/** An aggregate of `table`'s rows as the records that the rules use. */
export function jsonRecords(table: PgTable, orderBy: SQL): SQL {
  const pairs = fieldsOf(table, ['seq', 'profileId']).map(({ key, column, name }) => {
    const value = column.getSQLType().startsWith('timestamp')
      ? sql`to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : name;
    return sql`${sql.raw(`'${key}'`)}, ${value}`;
  });
  return sql`coalesce(json_agg(json_build_object(${listed(pairs)}) order by ${orderBy}), '[]')`;
}

/** Inserts, in order, the records of a JSON array that pass `filter`; with `key`, it upserts. */
export function insertJson(table: PgTable, json: unknown, filter: SQL, key?: string[]): SQL {
  const fields = fieldsOf(table, ['seq']);
  const shape = fields.map(
    ({ key, column }) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const insert = sql`insert into ${table} (${listed(fields.map(({ name }) => name))})
    select * from jsonb_to_recordset(${json}::jsonb) as record(${listed(shape)}) where ${filter}`;
  if (!key) return insert;

  const target = fields.filter((field) => key.includes(field.key)).map(({ name }) => name);
  const updates = fields
    .filter((field) => !key.includes(field.key) && field.key !== 'profileId')
    .map(({ name }) => sql`${name} = excluded.${name}`);
  return sql`${insert} on conflict (${listed(target)}) do update set ${listed(updates)}`;
}

const columnNames: Record<string, string> = {};

/** The columns in which two versions of a record differ, for `patchJson`. */
export function patchOf<Row extends { id: string }>(before: Row, after: Row): object {
  const patch: Record<string, unknown> = { id: after.id };
  for (const key in after) {
    if (after[key] !== before[key]) patch[(columnNames[key] ??= toSnakeCase(key))] = after[key];
  }
  return patch;
}

/** Applies the patches of a JSON array that pass `filter`, and returns the ids of their rows. */
export function patchJson(table: PgTable, json: unknown, filter: SQL): SQL {
  const names = listed(fieldsOf(table, ['id', 'seq', 'profileId']).map(({ name }) => name));
  return sql`update ${table} set (${names}) = (select ${names} from jsonb_populate_record(${table}, patch))
    from (
      select patch, (patch ->> 'profileId')::uuid as "profileId"
      from jsonb_array_elements(${json}::jsonb) patch
    ) patches
    where id = (patch ->> 'id')::uuid and ${filter}
    returning id`;
}
