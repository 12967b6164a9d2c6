import DataLoader from 'dataloader';
import { type SQL, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { inTurn } from '@/core/basics/sync/turns';
import type { Database, DatabaseTransaction } from './database';

/** Each connection keeps a named statement's plan for good. The everyday shapes are few, and come first. */
const MOST_NAMES = 200;

interface OfUser {
  userId: Id;
}

/** Takes `asks`, a JSON list with an object for each user, and answers rows that say whose they are. */
export type Statement<Row> = (
  db: Database,
  asks: SQL,
) => { prepare(name: string): { execute(values: Record<string, unknown>): Promise<Row[]> } };

interface Statements {
  db: Database;
  /** A connection runs one at a time. */
  inTurn: ReturnType<typeof inTurn>;
  byName: Map<string, DataLoader<OfUser, OfUser[]>>;
}

const names = new Map<string, string>();
const kept = new WeakMap<Database, Statements>();

function statementsOf(db: Database): Statements {
  if (!kept.has(db)) kept.set(db, { db, inTurn: inTurn(), byName: new Map() });
  return kept.get(db)!;
}

/** Lets a transaction use what earlier ones on its connection built, which takes longer than running it. */
export function keepStatements(tx: DatabaseTransaction, connection: Database): void {
  kept.set(tx, statementsOf(connection));
}

function gather({ db, inTurn }: Statements, name: string, statement: Statement<OfUser>) {
  const prepared = statement(db, sql`${sql.placeholder('asks')}::text::json`).prepare(name);
  return new DataLoader<OfUser, OfUser[]>(
    async (asks) => {
      const rows = await inTurn(() => prepared.execute({ asks: JSON.stringify(asks) }));
      return asks.map(({ userId }) => rows.filter((row) => row.userId === userId));
    },
    { cache: false },
  );
}

/**
 * Runs a statement for one user, and answers their rows. Users who share the transaction and ask for the same
 * shape at the same moment share one run. The statement's text may depend on nothing but `shape`.
 */
export function runFor<Row extends OfUser>(
  tx: DatabaseTransaction,
  shape: string,
  statement: Statement<Row>,
  ask: OfUser & Record<string, unknown>,
): Promise<Row[]> {
  if (!names.has(shape) && names.size < MOST_NAMES) names.set(shape, `shape ${names.size}`);
  const name = names.get(shape) ?? '';
  const statements = statementsOf(tx);
  const loader = statements.byName.get(name) ?? gather(statements, name, statement);
  if (name) statements.byName.set(name, loader);
  return loader.load(ask) as Promise<Row[]>;
}
