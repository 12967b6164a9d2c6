import type { z } from 'zod';
import { bankCommands } from '@/core/features/bank/commands';
import { billCommands } from '@/core/features/bills/commands';
import { bucketCommands } from '@/core/features/buckets/commands';
import { familyCommands } from '@/core/features/family/commands';
import { gameCommands } from '@/core/features/game/commands';
import { goalCommands } from '@/core/features/goals/commands';
import { incomeCommands } from '@/core/features/income/commands';
import { periodCommands } from '@/core/features/period/commands';
import { profileCommands } from '@/core/features/profile/commands';
import { rothCommands } from '@/core/features/roth/commands';
import { spendingCommands } from '@/core/features/spending/commands';
import { statementCommands } from '@/core/features/statements/commands';
import { tabCommands } from '@/core/features/tabs/commands';
import type { CommandDefinition } from '@/core/basics/commands/command';
import { balanceCheckCommands } from '@/core/features/balanceCheck/commands';
import { jobCommands } from '@/core/features/jobs/commands';

/** Everything a device may ask for. Plans, bank imports and a parent's changes are the server's alone. */
export const commands = {
  ...profileCommands,
  ...jobCommands,
  ...incomeCommands,
  ...balanceCheckCommands,
  ...periodCommands,
  ...spendingCommands,
  ...bucketCommands,
  ...billCommands,
  ...gameCommands,
  ...goalCommands,
  ...rothCommands,
  ...tabCommands,
  ...bankCommands,
  ...statementCommands,
  ...familyCommands,
};

export type CommandName = keyof typeof commands;
export type CommandArgs<Name extends CommandName> = z.input<(typeof commands)[Name]['schema']>;

const byName = new Map<string, CommandDefinition>(Object.entries(commands));

export const definitionOf = (name: string): CommandDefinition | undefined => byName.get(name);
