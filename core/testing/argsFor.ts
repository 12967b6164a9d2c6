import { z } from 'zod';
import { commands } from '@/core/whole/commands/registry';
import { runCommand } from '@/core/whole/commands/runCommand';
import { dueClaims } from '@/core/features/game/badges';
import { lastImport, undoBatches } from '@/core/features/statements/lastImport';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Command } from '@/core/basics/sync/protocol';
import type { Day } from '@/core/basics/time/day';
import type { Random } from './seededRandom';
import { valueFor } from './valueFor';

export const commandNames = Object.keys(commands);

export const argSchemas = Object.fromEntries(
  Object.entries(commands).map(([name, { schema }]) => [
    name,
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
  ]),
);

export interface Scene {
  random: Random;
  today: Day;
  userId: string;
  ledger: Ledger;
  /** The ids that a table has held, those of deleted rows included. */
  idsIn(table: string): string[];
}

export const commandOf = (name: string, args: unknown, { random, today }: Scene): Command => ({
  id: random.id(),
  name,
  args,
  at: `${today}T12:00:00.000Z`,
  day: today,
});

/**
 * Arguments that make a command change something, or undefined if a few tries find none. Ids start out new.
 * When that does nothing, each one that the command looked for is swapped for a real one of that table.
 */
export function argsFor(name: string, scene: Scene): unknown {
  const { random, today, userId, ledger, idsIn } = scene;
  if (name === 'badges.claim' && dueClaims(ledger, today).length > 0) {
    return { claims: dueClaims(ledger, today) };
  }
  const imported = name === 'statement.undo' && lastImport(ledger);
  if (imported) return undoBatches(ledger, imported)[0];
  for (let tries = 0; tries < 6; tries += 1) {
    // "incomeId" names its table, and the command may look for nothing but ids made from it.
    const id = (field: string) =>
      random.pick(idsIn(field.replace('personId', 'people').replace(/Id$/, 's'))) ?? random.id();
    let json = JSON.stringify(valueFor(argSchemas[name], { random, today, id }));
    for (let swaps = 0, tried = ''; swaps < 3 && json !== tried; swaps += 1) {
      tried = json;
      const peek = (table, sought) => {
        const found = ledger.peek(table, sought);
        if (!found && json.includes(sought)) json = json.replace(sought, random.pick(idsIn(table)) ?? sought);
        return found;
      };
      const args = JSON.parse(tried);
      const result = runCommand(commandOf(name, args, scene), userId, { peek, where: ledger.where });
      if (result.ok && result.changes.length > 0) return args;
    }
  }
  return undefined;
}
