import type { z } from 'zod';
import type { CommandContext, CommandDefinition } from '@/core/basics/commands/command';
import { spendingCommands } from './commands';

type Commands = typeof spendingCommands;

/** Changes an expense as part of another feature's command, by the same rules as its own form. */
export function runOnExpense<Name extends keyof Commands>(
  context: CommandContext,
  name: Name,
  args: z.input<Commands[Name]['schema']>,
): void {
  const { schema, run }: CommandDefinition = spendingCommands[name];
  run(schema.parse(args), context);
}
