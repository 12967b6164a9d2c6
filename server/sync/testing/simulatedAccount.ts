import assert from 'node:assert/strict';
import { eq, sql } from 'drizzle-orm';
import { importInto, putAccounts } from '@/core/features/bank/testing/linkedBudget';
import { applyRules } from '@/core/whole/commands/applyRules';
import { runCommand } from '@/core/whole/commands/runCommand';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { changeKey } from '@/core/basics/ledger/tables';
import { hasBelievableDate } from '@/core/basics/sync/believableDate';
import { AMOUNTS } from '@/core/testing/valueFor';
import { addDays } from '@/core/basics/time/day';
import { users } from '../../db/schema/accounts';
import { syncPoints } from '../../db/schema/outcomes';
import { changeBudget } from '../changeBudget';
import { answerSync } from '../sync';
import { backUpUser } from './backUpUser';

/** A user on the real server, beside a model in memory that runs each command once, when it first arrives. */
export async function simulatedAccount(db, random, { accepted, beforeRequest, now }) {
  const [{ id: userId }] = await db.insert(users).values({}).returning();
  const readVersion = db
    .select({ version: users.syncVersion })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('simulated version');
  const { ledger, put, forget } = createRowStore();
  const rows = new Map();
  const results = new Map();
  const ids = new Map();
  const idsIn = (table) => ids.get(table) ?? [];

  function record(change) {
    if (!rows.has(changeKey(change))) ids.set(change.table, [...idsIn(change.table), change.row.id]);
    rows.set(changeKey(change), change);
    put(change);
  }

  function outcomeOf(command) {
    if (!results.has(command.id)) {
      assert.ok(hasBelievableDate(command, now()), `${command.name} was sent with the date ${command.day}`);
      const result = runCommand(command, userId, ledger);
      results.set(command.id, { ...result, ranAt: now() });
      result.changes?.forEach(record);
      if (result.changes?.length > 0) accepted.add(command.name);
    }
    return [command.id, results.get(command.id).refusal ?? null];
  }

  async function change(today, rules) {
    const occasion = { userId, today, at: `${today}T12:00:00.000Z` };
    applyRules(ledger, occasion, rules).changes.forEach(record);
    await db.transaction((tx) => changeBudget(tx, occasion, rules));
  }

  return {
    userId,
    ledger,
    rows,
    results,
    idsIn,
    /** Answers as the route does. Several `copies` of the request race each other. */
    async receive(request, copies = 1) {
      await beforeRequest?.(userId);
      const [{ version }] = await readVersion.execute({ userId });
      const asker = { userId, version, now: new Date(now()), onFault: assert.ifError };
      const answers = await Promise.all(Array.from({ length: copies }, () => answerSync(db, asker, request)));
      // A request with a cursor that the server does not know runs nothing.
      const expected = new Map(answers[0].since === request.cursor ? request.commands.map(outcomeOf) : []);
      for (const { outcomes } of answers) {
        assert.deepEqual(new Map(outcomes.map(({ id, refusal }) => [id, refusal])), expected);
      }
      return JSON.parse(JSON.stringify(answers.at(-1)));
    },
    /** Answers a function that takes the database, and the model, back to this moment. */
    async backUp() {
      const restoreDatabase = await backUpUser(db, userId);
      const [keptRows, keptResults] = [new Map(rows), new Map(results)];
      return async () => {
        await restoreDatabase();
        rows.forEach(({ table, row }) => forget(table, row.id));
        for (const each of [rows, ids, results]) each.clear();
        keptRows.forEach(record);
        keptResults.forEach((result, id) => results.set(id, result));
      };
    },
    pruneCursors: () => db.delete(syncPoints).where(eq(syncPoints.userId, userId)),
    sendParentNote(today) {
      const note = { id: random.id(), fromId: random.id(), fromName: 'Mom', message: 'Nice!', read: false };
      return change(today, (budget) =>
        budget.put('encouragements', { ...note, reaction: null, sentAt: budget.at }),
      );
    },
    /** A charge, a deposit and a monthly subscription arrive from the bank. */
    importStatement(today) {
      const line = (amountCents, descriptor, daysAgo = 0) => {
        return { bankTxnId: random.id(), amountCents, descriptor, date: addDays(today, -daysAgo) };
      };
      const lines = [
        line(-random.pick(AMOUNTS), 'SQ *TACO LOCO'),
        line(random.pick(AMOUNTS), 'CORNER MARKET DES:PAYROLL ID:1'),
        ...(idsIn('bankRows').length > 0 ? [] : [0, 30, 60].map((ago) => line(-999, 'TUNEBOX MUSIC', ago))),
      ];
      const billIds = ledger.all('bills').map(({ id }) => id);
      const isLinked = idsIn('bankAccounts').length > 0;
      return change(today, (budget) => {
        if (!isLinked) putAccounts(budget);
        importInto(budget, lines, { billIds });
      });
    },
  };
}
