import { BUCKETS } from '@/core/features/buckets/buckets';
import { ownShareOf } from '@/core/features/tabs/shares';
import { addDays, type Day, yearOf } from '@/core/basics/time/day';
import type { Random } from './seededRandom';

export interface Pools {
  random: Random;
  today: Day;
  /** An id for the argument of this name. */
  id(name: string): string;
  /** How often a value is one that no form would send. */
  oddness?: number;
}

const TEXTS = ['Taco truck', 'jordan_22', `Joe's "Café" \\ 🍦`, ' a\u0000b\ud800 ', '=1+1', ''];
/** Few, so that a bank charge often matches a typed entry. */
export const AMOUNTS = [500, 1_250, 20_000];

// prettier-ignore
const ODD_VALUES = [
  null, true, '', ' ', '\u0000', '\ud800', 'x'.repeat(5_000), `'; drop table users; --`, '%', '../..', 'constructor',
  0, -1, 1.5, 2 ** 31, 2 ** 53 - 1, 1e300, [], [[]], [null], {}, { length: 1 },
  '0000-01-01', '2000-01-01', '2027-02-30', '2099-12-31', '9999-12-31', '0000-01-01T00:00:00.000Z',
  '00000000-0000-0000-0000-000000000000',
];

function anySplit({ int }: Random) {
  const [a, b, c] = [int(0, 100), int(0, 100), int(0, 100)].sort((x, y) => x - y);
  return { spend: a, save: b - a, invest: c - b, goals: 100 - c };
}

function objectFor({ properties = {}, required = [] }, pools: Pools) {
  if (BUCKETS.every((bucket) => properties[bucket]?.type === 'integer')) return anySplit(pools.random);
  const names = Object.keys(properties).filter((name) => required.includes(name) || pools.random.chance(0.6));
  const value = Object.fromEntries(names.map((name) => [name, valueFor(properties[name], pools, name)]));
  const isDivision = 'ownCents' in value && Array.isArray(value.shares) && value.shares.every(Boolean);
  return isDivision
    ? { ...value, totalCents: value.ownCents - ownShareOf({ ...value, totalCents: 0 }) }
    : value;
}

function integerFor({ minimum = 0, maximum = 2 ** 53 - 1 }, { random, today, oddness }: Pools, name: string) {
  if (random.chance(oddness ? 0.3 : 0.03)) return random.pick([minimum, maximum]);
  if (/year/i.test(name)) return yearOf(today) - random.int(0, 1);
  if (/cents/i.test(name) && random.chance(0.7)) return random.pick(AMOUNTS);
  return random.int(Math.max(minimum, 0), Math.min(maximum, Math.max(minimum, 0) + 9_999));
}

function stringFor({ format, maxLength }, pools: Pools, name: string) {
  const { random, today } = pools;
  if (format === 'uuid') return pools.id(name);
  if (format === 'date') return addDays(today, random.pick([0, 0, 0, -1, -2, -14, -40, 10]));
  if (format === 'date-time') return `${today}T12:00:00.000Z`;
  if (/email/i.test(name)) return `user${random.int(0, 999)}@example.com`;
  return maxLength < 1_000 && random.chance(0.05) ? 'é'.repeat(maxLength) : random.pick(TEXTS);
}

/** A value for a JSON schema, so that a new command or route is covered as soon as it has one. */
export function valueFor(schema, pools: Pools, name = ''): unknown {
  const { random, oddness = 0 } = pools;
  if (random.chance(oddness)) return random.pick(ODD_VALUES);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return valueFor(random.pick(choices), pools, name);
  if ('const' in schema) return schema.const;
  if (schema.enum) return random.pick(schema.enum);
  switch (Array.isArray(schema.type) ? random.pick(schema.type) : schema.type) {
    case 'object':
      return objectFor(schema, pools);
    case 'array': {
      const length = Math.min(schema.maxItems ?? 3, (schema.minItems ?? 0) + random.int(0, 2));
      return Array.from({ length }, () => valueFor(schema.items ?? {}, pools, name));
    }
    case 'integer':
    case 'number':
      return integerFor(schema, pools, name);
    case 'boolean':
      return random.chance(0.5);
    case 'null':
      return null;
    default:
      return stringFor(schema, pools, name);
  }
}
