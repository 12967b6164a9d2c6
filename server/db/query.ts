import type { Database } from './database';

/** SQL as plain text. `bind` takes a value and gives its placeholder. */
export type Sql = (bind: (value: unknown) => string) => string;

const names = new Map<string, string>();

/**
 * For the statements of sync, where building with Drizzle's `sql` costs more than running them.
 * Each connection keeps a `prepared` plan for good, so ask for that only where the text has few shapes.
 */
export async function query<Row>(db: Database, build: Sql, { prepared = false } = {}): Promise<Row[]> {
  const params: unknown[] = [];
  const sql = build((value) => `$${params.push(value)}`);
  if (prepared && !names.has(sql)) names.set(sql, `query_${names.size}`);
  const statement = db._.session.prepareQuery({ sql, params }, undefined, names.get(sql), false);
  return ((await statement.execute()) as { rows: Row[] }).rows;
}

export function asJson(value: unknown): Sql {
  return (bind) => `${bind(JSON.stringify(value))}::text::json`;
}

/** Runs `select` once for each value, as `sought`. `offset 0` stops the planner from scanning the table instead. */
export function selectEach(values: string[], select: Sql): Sql {
  return (bind) =>
    `select hit.* from json_array_elements_text(${asJson(values)(bind)}) sought, lateral (${select(bind)} offset 0) hit`;
}
