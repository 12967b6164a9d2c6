import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { compareText } from '@/core/basics/text/compareText';
import { payeeId } from '@/core/features/bank/records';
import type { UndoArgs } from './commands';
import { fileFeed, type ImportName, importNamed, inBatches, isFileFeed } from './feed';

/** The newest import that has left a trace. Rows carry its name, so any device can undo it, on any day. */
export const lastImport = derive((ledger): ImportName | null => {
  let last = '';
  const see = (feed = ''): void => void (feed > last && isFileFeed(feed) && (last = feed));
  for (const { feeds } of ledger.all('bankRows')) feeds.forEach((feed) => see(feed));
  for (const { sightings } of ledger.all('bankPayees')) sightings.forEach(({ feed }) => see(feed));
  return last ? importNamed(last) : null;
});

/** The commands that take an import back. */
export function undoBatches(ledger: Ledger, name: ImportName): UndoArgs[] {
  const feed = fileFeed(name);
  const rows = ledger.all('bankRows').filter(({ feeds }) => feeds.includes(feed));
  const payees = ledger
    .all('bankPayees')
    .filter(({ sightings }) => sightings.some((each) => each.feed === feed));
  const unnamed = new Set(payees.map(({ id }) => id));

  const found = ledger
    .all('detectedSubscriptions')
    .filter(({ merchantKey }) => unnamed.has(payeeId('debit', merchantKey)))
    .map(({ merchantKey, lastSeen }) => ({ date: lastSeen, direction: 'debit' as const, merchantKey }));
  const lines = [...rows, ...found]
    .map(({ date, direction, merchantKey }) => ({ date, direction, merchantKey }))
    .sort((a, b) => compareText(a.date, b.date));
  for (const { direction, merchantKey } of lines) unnamed.delete(payeeId(direction, merchantKey));

  const made = ledger.all('bankAccounts').find(({ providerItemId }) => providerItemId === feed);
  const shared = { ...name, accountId: made?.id ?? name.importId, lines: [], payeeIds: [] };
  return [
    ...inBatches(lines).map((batch) => ({ ...shared, lines: batch })),
    ...inBatches([...unnamed]).map((payeeIds) => ({ ...shared, payeeIds })),
  ];
}
