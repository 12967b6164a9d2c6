import type { z } from 'zod';
import { bankCommands } from '@/core/bank/commands';
import { billCommands } from '@/core/bills/commands';
import { bucketCommands } from '@/core/buckets/commands';
import { familyCommands } from '@/core/family/commands';
import { gameCommands } from '@/core/game/commands';
import { goalCommands } from '@/core/goals/commands';
import { incomeCommands } from '@/core/income/commands';
import { periodCommands } from '@/core/period/commands';
import { profileCommands } from '@/core/profile/commands';
import { rothCommands } from '@/core/roth/commands';
import { spendingCommands } from '@/core/spending/commands';
import { tabCommands } from '@/core/tabs/commands';
import type { CommandDefinition } from './command';

/** Everything a device may ask for. Plans, bank imports and a parent's changes are the server's alone. */
export const commands = {
  ...profileCommands,
  ...incomeCommands,
  ...periodCommands,
  ...spendingCommands,
  ...bucketCommands,
  ...billCommands,
  ...gameCommands,
  ...goalCommands,
  ...rothCommands,
  ...tabCommands,
  ...bankCommands,
  ...familyCommands,
};

export type CommandName = keyof typeof commands;
export type CommandArgs<Name extends CommandName> = z.input<(typeof commands)[Name]['schema']>;

const byName = new Map<string, CommandDefinition>(Object.entries(commands));

export const definitionOf = (name: string): CommandDefinition | undefined => byName.get(name);
