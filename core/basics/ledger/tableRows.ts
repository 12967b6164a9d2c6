import { type Block, type BlockReader, buildRows, readerOf } from './blocks';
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
  const built = new Map<string, Change>();
  const unbuilt = new Set<Packed>();
  const storedIn = new Map<string, Packed>();

  stored.forEach((block) => {
    const packed = { block, read: readerOf(block), replaced: new Set<string>() };
    const ids = packed.read('id') as string[];
    for (let at = 0; at < ids.length; at += 1) {
      storedIn.get(ids[at]!)?.replaced.add(ids[at]!);
      storedIn.set(ids[at]!, packed);
    }
    unbuilt.add(packed);
  });

  function build(packed: Packed | undefined): void {
    if (!packed || !unbuilt.delete(packed)) return;
    const { block, read, replaced } = packed;
    buildRows(block, read).forEach(
      (change) => replaced.has(change.row.id) || built.set(change.row.id, change),
    );
    if (unbuilt.size === 0) storedIn.clear();
  }

  function peek(id: string): Change | undefined {
    if (unbuilt.size > 0) build(storedIn.get(id));
    return built.get(id);
  }

  function builtLive(): Row[] {
    const live: Row[] = [];
    built.forEach(({ row, deleted }) => deleted || live.push(row));
    return live;
  }

  return {
    peek,
    set(id, change) {
      build(storedIn.get(id));
      if (change) built.set(id, change);
      else built.delete(id);
    },
    live() {
      unbuilt.forEach(build);
      return builtLive();
    },
    liveColumns: () => [
      ...([...unbuilt].filter(({ block }) => !block.deleted).map(currentColumns) as Columns<TableName>[]),
      columnsOf(builtLive()),
    ],
  };
}
