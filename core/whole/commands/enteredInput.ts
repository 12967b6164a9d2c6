import { type Input, inputsOf } from '@/core/basics/commands/inputs';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Command } from '@/core/basics/sync/protocol';
import { definitionOf } from './registry';

export type Entered = { name: string } & (
  { kind: 'money'; value: Cents } | { kind: 'day' | 'text'; value: string }
);

const inputsByCommand = new Map<string, Input[]>();

export const commandTitle = ({ name }: Command): string => definitionOf(name)?.title ?? 'Change';

/** What the user entered for a command, as far as it can be read. */
export function enteredInput(command: Command): Entered[] {
  const definition = definitionOf(command.name);
  if (!definition) return [];
  if (!inputsByCommand.has(command.name)) inputsByCommand.set(command.name, inputsOf(definition.schema));
  return inputsByCommand.get(command.name)!.flatMap(({ name, kind }) => {
    const value = (command.args as Record<string, unknown> | null)?.[name];
    return typeof value === (kind === 'money' ? 'number' : 'string')
      ? ({ name, kind, value } as Entered)
      : [];
  });
}
