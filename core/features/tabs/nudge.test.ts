import { expect, test } from 'vitest';
import { readHandle } from './handles';
import { nudgeFor, ownHandleFor } from './nudge';
import { tabBudget } from './testing/tabBudget';

function nudgeWith({ app, theirs = '', own = '', description = 'Pizza night' }) {
  const budget = tabBudget();
  budget.lend(1_250, { description });
  budget.run('person.edit', { id: budget.sam, paymentApp: app, paymentHandle: theirs });
  if (own) budget.run('ownHandle.set', { app, handle: own });
  return nudgeFor(budget.ledger, budget.tab(), ownHandleFor(budget.ledger, app));
}

const TEXT = 'Hey Sam! Friendly reminder: you owe me $12.50 for Pizza night.';

test('the link pays the user, and the other person’s handle serves a request', () => {
  expect(nudgeWith({ app: 'venmo', own: '@Maya-R', theirs: 'sam_99' })).toEqual({
    message: `${TEXT} You can pay me on Venmo: https://venmo.com/maya-r?txn=pay&amount=12.50&note=Pizza%20night`,
    requestLink: 'https://venmo.com/sam_99?txn=charge&amount=12.50&note=Pizza%20night',
  });
  expect(nudgeWith({ app: 'cashapp', own: '$Maya', theirs: 'sam' })).toEqual({
    message: `${TEXT} You can pay me on Cash App: https://cash.app/$maya/12.50`,
    requestLink: 'https://cash.app/$sam',
  });
});

test('with no handle of the user’s own, the nudge is text only', () => {
  expect(nudgeWith({ app: 'none' })).toEqual({ message: TEXT, requestLink: null });
  expect(nudgeWith({ app: 'venmo', theirs: 'sam_99' }).message).toBe(TEXT);
});

test('a description stays text inside the link', () => {
  const description = 'Mac & cheese 🧀 #1 &amount=999 (yum!)';
  const { requestLink } = nudgeWith({ app: 'venmo', theirs: 'sam_99', description });
  expect(Object.fromEntries(new URL(requestLink).searchParams)).toEqual({
    txn: 'charge',
    amount: '12.50',
    note: description,
  });
});

test('changing a person’s app drops the handle that belonged to the old one', () => {
  const budget = tabBudget();
  budget.run('person.edit', { id: budget.sam, paymentApp: 'venmo', paymentHandle: 'sam_99' });
  budget.run('person.edit', { id: budget.sam, name: 'Sammy' });
  expect(budget.tab().person.paymentHandle).toBe('sam_99');
  budget.run('person.edit', { id: budget.sam, paymentApp: 'cashapp' });
  expect(budget.tab().person.paymentHandle).toBeNull();
});

test.each([
  ['venmo', ' @Sam-Lee ', 'sam-lee'],
  ['venmo', 'https://account.venmo.com/u/Sam-Lee?x=1', 'sam-lee'],
  ['venmo', 'venmo.com/sam-lee', 'sam-lee'],
  ['cashapp', '$ SamLee', 'samlee'],
  ['cashapp', 'https://cash.app/$SamLee/5', 'samlee'],
  ['cashapp', '  ', null],
])('%s reads "%s"', (app, typed, handle) => expect(readHandle(app, typed, 'handle')).toBe(handle));

test.each([
  ['venmo', 'sam'],
  ['venmo', 'sam@example.com'],
  ['venmo', 'sammy?txn=charge'],
  ['venmo', 'https://venmo.com/code?user_id=123'],
  ['cashapp', '12345'],
  ['cashapp', 'a'.repeat(21)],
])('%s refuses "%s"', (app, typed) =>
  expect(() => readHandle(app, typed, 'handle')).toThrow(/^A .* letters/),
);
