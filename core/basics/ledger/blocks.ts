import { remembered } from '@/core/basics/remembered';
import type { Change, TableName, Tables } from './tables';

/**
 * Rows of one table, as a line of JSON for each field. That is a third of their size, and a field can be read without
 * the others. Devices store these lines, so they are a stored format.
 */
export interface Block {
  table: TableName;
  deleted: boolean;
  size: number;
  columns: Record<string, string>;
}

/** A value for each row, or one value for all of them, or the different values and which of them each row has. */
type Column = [values: unknown[], picks?: number[]];

function columnOf(values: unknown[]): Column {
  const places = new Map<unknown, number>();
  const picks = values.map((value) => places.get(value) ?? places.set(value, places.size).size - 1);
  if (places.size === 1) return [[values[0]]];
  return places.size * 2 > values.length ? [values] : [[...places.keys()], picks];
}

/** No row may come twice. Rows share a block only if they have the same fields. */
export function pack(changes: Change[]): Block[] {
  const alike = new Map<string, Change[]>();
  for (const change of changes) {
    const kind = `${change.table} ${change.deleted} ${Object.keys(change.row).join()}`;
    if (!alike.get(kind)?.push(change)) alike.set(kind, [change]);
  }
  return [...alike.values()].map((group) => {
    const { table, deleted, row: first } = group[0]!;
    const columns = (Object.keys(first) as (keyof typeof first)[]).map((field) => [
      field,
      JSON.stringify(columnOf(group.map(({ row }) => row[field]))),
    ]);
    return { table, deleted, size: group.length, columns: Object.fromEntries(columns) };
  });
}

/** What each row of a block has in one field. */
export type BlockReader = (field: string) => unknown[];

function valuesIn({ size, columns }: Block, field: string): unknown[] {
  const line = columns[field];
  const [values, picks]: Column = line ? JSON.parse(line) : [[undefined]];
  if (picks) return picks.map((pick) => values[pick]);
  return values.length === size ? values : new Array(size).fill(values[0]);
}

/** It parses each column once. */
export const readerOf = (block: Block): BlockReader => remembered((field) => valuesIn(block, field));

export function buildRows({ table, deleted, columns }: Block, read: BlockReader): Change[] {
  const fields = Object.keys(columns);
  const values = fields.map(read);
  return read('id').map((_, at) => {
    const row: Record<string, unknown> = {};
    for (let nth = 0; nth < fields.length; nth += 1) row[fields[nth]!] = values[nth]![at];
    return { table, row: row as unknown as Tables[TableName], deleted };
  });
}

export const unpack = (blocks: Block[]): Change[] =>
  blocks.flatMap((block) => buildRows(block, readerOf(block)));
