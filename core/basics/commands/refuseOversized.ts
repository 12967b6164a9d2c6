import { BYTES_PER_COMMAND, stated, VALUES_PER_COMMAND } from '@/core/basics/sync/limits';
import { refuse } from './command';

export const TOO_MANY_BYTES = `That’s too much to save at once. The limit is ${BYTES_PER_COMMAND / 1000} KB.`;
const TOO_MANY_VALUES = `That’s too much to save at once. The limit is ${stated(VALUES_PER_COMMAND)} values.`;

/** Measures a command's arguments before any schema works on them. It is a loop, so no nesting can overflow it. */
export function refuseOversized(args: unknown): void {
  const values: [field: string | null, value: unknown][] = [[null, args]];
  let characters = 0;
  for (const [field, value] of values) {
    if (typeof value === 'string' && (characters += value.length) > BYTES_PER_COMMAND)
      refuse(field, TOO_MANY_BYTES);
    if (!value || typeof value !== 'object') continue;
    if (Array.isArray(value) && value.length > VALUES_PER_COMMAND) refuse(field, TOO_MANY_VALUES);
    const keys = Object.keys(value) as (keyof typeof value)[];
    if (values.length + keys.length > VALUES_PER_COMMAND) refuse(field, TOO_MANY_VALUES);
    for (const key of keys) values.push([field ?? key, value[key]]);
  }
}
