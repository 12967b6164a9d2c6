import assert from 'node:assert/strict';
import { millisecondsInDay } from 'date-fns/constants';
import { SENT_LOG_DAYS } from '@/core/basics/sync/limits';
import { balances } from '@/core/features/buckets/balances';
import { totalOf } from '@/core/features/buckets/buckets';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { tableNames } from '../tables';

const centsIn = (rows) => rows.reduce((sum, { amountCents }) => sum + amountCents, 0);

/** Such a command is in no list that the app shows, as it has nothing to act on. */
const awaitsRow = ({ stored }, id) =>
  [...stored].some(([key, text]) => key.endsWith(`/outbox/${id}`) && JSON.parse(text).awaits);

/** Straight after a start, with no network: what the user saved is still waiting, or its rows are shown. */
export function assertNothingLost(device, account) {
  for (const { state } of device.tabs()) {
    const kept = new Set([...state.unsent, ...state.refused].map(({ command }) => command.id));
    for (const { id, name } of device.acknowledged.filter(
      ({ id }) => !kept.has(id) && !awaitsRow(device, id),
    )) {
      const result = account.results.get(id);
      assert.ok(result?.ok, `${name} left the outbox without being accepted`);
      for (const { table, row } of state.ready ? result.changes : []) {
        assert.ok(state.ledger.peek(table, row.id), `${name} is in neither the outbox nor the cache`);
      }
    }
  }
}

/** After a restore, a device has sent again whatever its sent log still had to hold. */
export function assertSentAgain(device, account, time) {
  for (const [{ id, name }, ranAt] of device.owed) {
    const isExcused = ranAt <= device.forgotAt || ranAt < time - SENT_LOG_DAYS * millisecondsInDay;
    // A second restore can take the refusal off the server, and the device still shows it.
    const isRefused = device
      .tabs()
      .every(({ state }) => state.refused.some(({ command }) => command.id === id));
    assert.ok(
      isExcused || isRefused || account.results.has(id) || awaitsRow(device, id),
      `${name} was not sent again after a restore`,
    );
  }
}

/** The running totals have followed every replay, so they are checked along with the rows. */
export function assertConverged({ ledger, ready, unsent }, account, today) {
  assert.deepEqual({ ready, unsent }, { ready: true, unsent: [] });
  for (const change of account.rows.values())
    assert.deepEqual(ledger.peek(change.table, change.row.id), change);
  for (const table of tableNames)
    assert.equal(ledger.all(table).length, account.ledger.all(table).length, table);
  assert.deepEqual(balances(ledger), balances(account.ledger));
  if (ledger.all('profiles').length > 0) {
    assert.equal(safeToSpend(ledger, today).cents, safeToSpend(account.ledger, today).cents);
  }
}

export function assertMoneyAddsUp(ledger) {
  const incomes = ledger.all('incomes').filter(({ status }) => status === 'split');
  for (const { id, amountCents } of incomes) {
    assert.equal(
      centsIn(ledger.where('allocations', 'incomeId', id)),
      amountCents,
      'an income and its shares',
    );
  }
  assert.equal(ledger.all('allocations').length, 4 * incomes.length, 'four allocations an income');
  const broughtIn = ledger.all('transfers').filter(({ fromBucket }) => fromBucket === null);
  const held = centsIn(incomes) + centsIn(broughtIn) - centsIn(ledger.all('transactions'));
  assert.equal(totalOf(balances(ledger)), held, 'the buckets hold what came in less what went out');
}
