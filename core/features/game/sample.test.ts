import { expect, test } from 'vitest';
import { nameId } from '@/core/basics/ids';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { runCommand } from '@/core/whole/commands/runCommand';
import { sampleCommands } from '@/core/whole/sample/sampleCommands';
import { todosOf } from '@/core/whole/todos/todos';
import { recentChallenges } from './challenges';
import { levelOf } from './levels';
import { recapOf } from './recap';

test('the sample shows check-ins, challenges of every outcome, a full recap and unlocked looks', () => {
  const today = '2027-01-11';
  const { ledger, put } = createRowStore();
  for (const command of sampleCommands(today))
    runCommand(command, nameId('sample'), ledger).changes.forEach(put);

  expect(todosOf(ledger, today).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['moves', 'recap', 'checkIn', 'challenge']),
  );
  expect(recentChallenges(ledger, today, 4).map(({ status }) => status)).toEqual([
    'going',
    'won',
    'missed',
    'won',
  ]);
  const { keptCents, categories, goals, streak } = recapOf(ledger, '2027-01-08', today);
  expect([keptCents > 0, categories.length > 0, goals.length > 0, streak]).toEqual([true, true, true, 5]);
  expect(levelOf(ledger, today).number).toBeGreaterThan(3);
});
