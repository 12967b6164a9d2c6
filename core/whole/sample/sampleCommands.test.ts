import { expect, it } from 'vitest';
import { runCommand } from '@/core/whole/commands/runCommand';
import { nameId } from '@/core/basics/ids';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { addDays } from '@/core/basics/time/day';
import { sampleCommands } from './sampleCommands';

it('tells a story with no refusal and money left, on any day of the year', () => {
  for (let offset = 0; offset < 366; offset += 5) {
    const today = addDays('2027-01-01', offset);
    const { ledger, put } = createRowStore();
    for (const command of sampleCommands(today)) {
      const result = runCommand(command, nameId('sample user'), ledger);
      expect(result.refusal, `${command.name} on ${today}`).toBeUndefined();
      result.changes.forEach(put);
    }
    expect(safeToSpend(ledger, today).cents).toBeGreaterThan(0);
  }
});
