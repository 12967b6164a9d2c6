import { definitionOf } from '@/core/whole/commands/registry';
import { formatForInput } from '@/core/basics/money/formatMoney';
import type { Command } from '@/core/basics/sync/protocol';

export interface TypedInput {
  name: string;
  label: string;
  kind: 'money' | 'day' | 'text';
  text: string;
}

const TEXT_ARGUMENTS = ['merchant', 'source', 'name', 'description', 'displayName'];

export const commandTitle = ({ name }: Command): string => definitionOf(name)?.title ?? 'Change';

function labelOf(name: string): string {
  const words = name.replace(/Cents$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** The arguments of any command that a person typed, told apart by how commands name them. */
export function typedInput({ args }: Command): TypedInput[] {
  return Object.entries(args as object).flatMap(([name, value]): TypedInput[] => {
    const label = labelOf(name);
    if (typeof value === 'number' && name.endsWith('Cents'))
      return [{ name, label, kind: 'money', text: formatForInput(value) }];
    if (typeof value !== 'string') return [];
    if (/date$/i.test(name)) return [{ name, label, kind: 'day', text: value }];
    return TEXT_ARGUMENTS.includes(name) ? [{ name, label, kind: 'text', text: value }] : [];
  });
}
