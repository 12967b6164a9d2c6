import { expect, test } from 'vitest';
import { runCommand } from '@/core/whole/commands/runCommand';
import { nameId } from '@/core/basics/ids';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { PUBLISHED_LIMITS } from '@/core/features/roth/limits';
import { rothYear, yearsToShow } from '@/core/features/roth/rothYear';
import { sampleCommands } from '@/core/whole/sample/sampleCommands';
import { goalsOverview } from './overview';
import { paceOf } from './pace';

test.each(['2027-01-01', '2027-01-04', '2027-02-28', '2027-07-15'])(
  'on %s the sample has goals at each pace, a trophy, and Roth entries within earnings',
  (today) => {
    const { ledger, put } = createRowStore();
    for (const command of sampleCommands(today)) {
      runCommand(command, nameId('sample user'), ledger).changes.forEach(put);
    }
    const { active, trophies, unassignedCents } = goalsOverview(ledger);
    expect(active.map((goal) => paceOf(ledger, goal, today).status)).toEqual([
      'on_pace',
      'behind',
      'no_date',
    ]);
    expect(trophies).toHaveLength(1);
    expect(unassignedCents).toBeGreaterThan(0);
    const years = yearsToShow(ledger, today).map((year) => rothYear(ledger, PUBLISHED_LIMITS, year));
    expect(years.flatMap(({ contributions }) => contributions)).toHaveLength(3);
    expect(years.filter(({ overCents }) => overCents > 0)).toEqual([]);
  },
);
