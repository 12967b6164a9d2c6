import { type Block, type BlockReader, changesIn, readerOf } from './blocks';
import { type Columns, columnsOf } from './columns';
import type { Change, TableName, Tables } from './tables';

type Row = Tables[TableName];

/** One table's rows by id. A stored block's rows are built when the first of them is read or replaced. */
export interface TableRows {
  peek(id: string): Change | undefined;
  set(id: string, change: Change | undefined): void;
  live(): Row[];
  /** The same rows in batches, which builds none. */
  liveColumns(): Columns<TableName>[];
}

/** A block whose rows are not built yet. */
interface Packed {
  block: Block;
  read: BlockReader;
  /** The ids that a later block has too. */
  replaced: Set<string>;
}

function currentColumns({ read, replaced }: Packed): BlockReader {
  if (replaced.size === 0) return read;
  const isCurrent = read('id').map((id) => !replaced.has(id as string));
  return (field) => read(field).filter((_, at) => isCurrent[at]);
}

/** Where two blocks have the same id, the later one's row counts. */
export function createTableRows(stored: Block[]): TableRows {
  const rows = new Map<string, Change | Packed>();
  const unbuilt = new Set<Packed>();

  for (const block of stored) {
    const read = readerOf(block);
    const packed = { block, read, replaced: new Set<string>() };
    const ids = read('id') as string[];
    for (let at = 0; at < ids.length; at += 1) {
      (rows.get(ids[at]!) as Packed | undefined)?.replaced.add(ids[at]!);
      rows.set(ids[at]!, packed);
    }
    unbuilt.add(packed);
  }

  function build(packed: Packed): void {
    const { block, read, replaced } = packed;
    unbuilt.delete(packed);
    changesIn(block, read).forEach(
      (change) => replaced.has(change.row.id) || rows.set(change.row.id, change),
    );
  }

  function peek(id: string): Change | undefined {
    const held = rows.get(id);
    if (!held || 'row' in held) return held;
    build(held);
    return rows.get(id) as Change;
  }

  function built(): Row[] {
    const live: Row[] = [];
    rows.forEach((held) => 'row' in held && !held.deleted && live.push(held.row));
    return live;
  }

  return {
    peek,
    set(id, change) {
      if (unbuilt.size > 0) peek(id);
      if (change) rows.set(id, change);
      else rows.delete(id);
    },
    live() {
      unbuilt.forEach(build);
      return built();
    },
    liveColumns: () => [
      ...([...unbuilt].filter(({ block }) => !block.deleted).map(currentColumns) as Columns<TableName>[]),
      columnsOf(built()),
    ],
  };
}
