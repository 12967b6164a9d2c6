import { expect, test } from 'vitest';
import { withDateChecked } from './misdated';

const noon = (day) => `${day}T12:00:00.000Z`;

test.each([
  ['2000-04-24', '2000-04-26', '2027-01-06'],
  ['2000-04-24', '2027-01-06', '2027-01-08'],
  ['2027-01-20', '2060-01-01', '2027-01-08'],
])('on 2027-01-08, an entry dated %s under a clock now at %s is put on %s', (day, deviceDay, likelyDay) => {
  const entry = { order: 1, command: { id: 'id', name: 'expense.add', args: {}, at: noon(day), day } };
  const reading = { serverMs: Date.parse(noon('2027-01-08')), deviceMs: Date.parse(noon(deviceDay)) };
  expect(withDateChecked(entry, reading).likelyAt).toBe(noon(likelyDay));
});
