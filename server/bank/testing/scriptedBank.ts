import { vi } from 'vitest';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { addDays } from '@/core/basics/time/day';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { openQuestions } from '@/core/features/bank/questions';
import { testBudget } from '@/core/testing/testBudget';
import { grantPlan } from '../../plans/testing/grantPlan';
import * as providers from '../providerFor';

/** A user on the real server, paid $500 today, whose bank is a stand-in that says what the test tells it to. */
export async function userWithScriptedBank(server) {
  const user = await server.signIn();
  await grantPlan(server, user.userId, 'solo', { days: 900 });
  const today = () => server.clock.now().toISOString().slice(0, 10);
  const bank = { isShared: false, idPrefix: 'a', refusesUnlink: false, events: [] };
  const renamed = (id) => id && `${bank.idPrefix}-${id}`;
  const account = {
    itemId: 'item',
    bankName: 'Test Bank',
    type: 'checking',
    mask: '4821',
    balanceCents: 0,
    needsReauth: false,
  };

  vi.spyOn(providers, 'providerFor').mockReturnValue({
    isSample: false,
    bankOf: ({ userId }) => ({
      createLinkSession: async () => ({ url: 'https://bank.example/connect' }),
      listAccounts: async () =>
        bank.isShared && userId === user.userId ? [{ ...account, accountId: renamed('checking') }] : [],
      async syncTransactions(_accountId, cursor) {
        const events = bank.events.slice(Number(cursor));
        return {
          transactions: events
            .filter(({ removed }) => !removed)
            .map((line) => ({
              ...line,
              bankTxnId: renamed(line.bankTxnId),
              replacesTxnId: renamed(line.replacesTxnId),
            })),
          removedTxnIds: events.flatMap(({ removed }) => renamed(removed) ?? []),
          cursor: String(bank.events.length),
          hasMore: false,
        };
      },
      async unlink() {
        if (bank.refusesUnlink) throw new Error('down');
        bank.isShared = false;
      },
    }),
  });

  const pull = async (commands = []) => (await user.post('/sync', { cursor: 0, commands })).json();
  const ledger = async () => ledgerOf((await pull()).changes);
  const device = testBudget({ today: today() });
  device.earn(50000);
  await pull(device.history);

  return {
    ...user,
    bank,
    ledger,
    newId: device.newId,
    all: async (table) => (await ledger()).all(table),
    safe: async () => safeToSpend(await ledger(), today()).cents,
    questions: async () => openQuestions(await ledger(), today()),
    /** Adds a line to the bank's statement, and answers its id. */
    charge(cents, descriptor, { daysAgo = 0, ...fields } = {}) {
      const bankTxnId = `txn${bank.events.length}`;
      bank.events.push({
        bankTxnId,
        amountCents: -cents,
        descriptor,
        date: addDays(today(), -daysAgo),
        ...fields,
      });
      return bankTxnId;
    },
    async link() {
      await user.post('/api/bank/link', { timeZone: 'UTC', returnTo: 'app' });
      bank.isShared = true;
    },
    sync: async () => (await user.post('/api/bank/sync', { timeZone: 'UTC' })).json(),
    async run(name, args) {
      const { outcomes } = await pull([
        { id: device.newId(), name, args, at: server.clock.now().toISOString(), day: today() },
      ]);
      if (outcomes[0].refusal) throw new Error(outcomes[0].refusal.message);
    },
  };
}
