import { expect, it } from 'vitest';
import { inputsOf } from '@/core/basics/commands/inputs';
import { argSchemas } from '@/core/testing/argsFor';
import { enteredInput } from './enteredInput';
import { commands } from './registry';

it('gives what a person entered, and not ids, choices or what cannot be read', () => {
  const args = { id: 'a', amountCents: 1_250, merchant: 'Boba', date: '2027-01-08', bucket: 'spend' };
  expect(new Set(enteredInput({ name: 'expense.add', args }))).toEqual(
    new Set([
      { name: 'amountCents', kind: 'money', value: 1_250 },
      { name: 'merchant', kind: 'text', value: 'Boba' },
      { name: 'date', kind: 'day', value: '2027-01-08' },
    ]),
  );
  expect(enteredInput({ name: 'expense.add', args: { amountCents: 'x' } })).toEqual([]);
  expect(enteredInput({ name: '', args: null })).toEqual([]);
});

it('reads through optional, nullable and alternative schemas', () => {
  const names = (command) => inputsOf(commands[command].schema).map(({ name }) => name);
  expect(names('expense.edit')).toEqual(expect.arrayContaining(['amountCents', 'merchant', 'date']));
  expect(names('goal.add')).toEqual(expect.arrayContaining(['name', 'targetCents', 'targetDate']));
  expect(names('bill.add')).toEqual(expect.arrayContaining(['name', 'amountCents', 'dueOn']));
});

it('knows the amount and date of every command that has one', () => {
  const missed = Object.entries(commands).flatMap(([name, { schema }]) => {
    const described = inputsOf(schema).map((input) => input.name);
    const fields = Object.keys(argSchemas[name].properties ?? {}).filter((field) =>
      /^(amountCents|date)$/.test(field),
    );
    return fields.filter((field) => !described.includes(field)).map((field) => `${name} ${field}`);
  });
  expect(missed).toEqual([]);
});
