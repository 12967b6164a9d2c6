import { expect, test } from 'vitest';
import { runCommand } from '@/core/whole/commands/runCommand';
import { nameId } from '@/core/basics/ids';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { sampleCommands } from '@/core/whole/sample/sampleCommands';
import { firstBillBehind } from '@/core/features/tabs/roommateBills';
import { allTabs } from '@/core/features/tabs/tabs';
import { addDays } from '@/core/basics/time/day';
import { unpaidBillsThrough } from './unpaid';

test('on any day the sample has open and settled tabs, nothing overdue, and money to spend', () => {
  for (let offset = 0; offset < 31; offset += 1) {
    const today = addDays('2027-02-14', offset);
    const { ledger, put } = createRowStore();
    for (const command of sampleCommands(today)) {
      const result = runCommand(command, nameId('sample user'), ledger);
      expect(result.refusal).toBeUndefined();
      result.changes.forEach(put);
    }
    expect(unpaidBillsThrough(ledger, today)).toEqual([]);
    expect(safeToSpend(ledger, today).cents).toBeGreaterThan(10_000);
    expect(allTabs(ledger).map(({ state }) => state)).toEqual(['owes', 'owes', 'settled']);
    expect(firstBillBehind(ledger, today)).toBeUndefined();
  }
});
