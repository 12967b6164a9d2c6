import assert from 'node:assert/strict';
import { eq, sql } from 'drizzle-orm';
import { importInto, putAccounts } from '@/core/features/bank/testing/linkedBudget';
import { createDraft } from '@/core/basics/commands/draft';
import { commandContext, runCommand } from '@/core/whole/commands/runCommand';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { changeKey } from '@/core/basics/ledger/tables';
import { AMOUNTS } from '@/core/testing/valueFor';
import { addDays } from '@/core/basics/time/day';
import { users } from '../../db/schema/accounts';
import { changeBudget } from '../changeBudget';
import { answerSync } from '../sync';

/** A user on the real server, beside a model in memory that runs each command once, when it first arrives. */
export async function simulatedAccount(db, random, { accepted, beforeRequest }) {
  const [{ id: userId }] = await db.insert(users).values({}).returning();
  const readVersion = db
    .select({ version: users.syncVersion })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('simulated version');
  const { ledger, put } = createRowStore();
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
      const result = runCommand(command, userId, ledger);
      results.set(command.id, result);
      result.changes?.forEach(record);
      if (result.changes?.length > 0) accepted.add(command.name);
    }
    return [command.id, results.get(command.id).refusal ?? null];
  }

  async function change(today, rules) {
    const occasion = { userId, today, at: `${today}T12:00:00.000Z` };
    const draft = createDraft(ledger);
    rules(commandContext(draft, occasion));
    draft.changes.forEach(record);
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
      const expected = new Map(request.commands.map(outcomeOf));
      const [{ version }] = await readVersion.execute({ userId });
      const asker = { userId, version, onFault: assert.ifError };
      const texts = await Promise.all(Array.from({ length: copies }, () => answerSync(db, asker, request)));
      const answers = texts.map((text) => JSON.parse(text));
      for (const { outcomes } of answers) {
        assert.deepEqual(new Map(outcomes.map(({ id, refusal }) => [id, refusal])), expected);
      }
      return answers.at(-1);
    },
    sendParentNote(today) {
      const note = { id: random.id(), fromId: random.id(), fromName: 'Mom', message: 'Nice!', read: false };
      return change(today, (budget) => budget.put('encouragements', { ...note, sentAt: budget.at }));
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
