import { expect, test } from 'vitest';
import { emailSchema, signInCodeSchema } from './schemas';

const messages = (schema, input) => schema.safeParse(input).error.issues.map((issue) => issue.message);

test.each([' Sam@Example.com ', 'sam @example.com', 'sam@example.com\n', '\u202asam@example.com\u202c'])(
  'the address %j is sam@example.com',
  (typed) => expect(emailSchema.parse(typed)).toBe('sam@example.com'),
);

test.each(["o'neil+cash@school.k12.ca.us", 'sam_2011@mail.example.co.uk'])('%s is an address', (typed) =>
  expect(emailSchema.parse(typed)).toBe(typed),
);

test.each([
  ['  ', 'Enter your email'],
  [undefined, 'Enter your email'],
  ['sam@', 'look like an email'],
  ['a@example.com,b@example.com', 'look like an email'],
  ['a@example.com\r\nBcc: b@example.com', 'look like an email'],
  [`${'a'.repeat(250)}@example.com`, '254'],
])('the address %j gets one message that says "%s"', (typed, cause) =>
  expect(messages(emailSchema, typed)).toEqual([expect.stringContaining(cause)]),
);

test.each(['012345', '012 345', ' 012-345\n', '０１２３４５'])('the code %j is 012345', (typed) =>
  expect(signInCodeSchema.parse(typed)).toBe('012345'),
);

test.each(['', '12345', '1234567', '12345a', 123456])(
  'the code %j is refused for not being 6 digits',
  (typed) => expect(messages(signInCodeSchema, typed)).toEqual([expect.stringMatching(/6.digit/)]),
);
