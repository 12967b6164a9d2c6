import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { cleanText } from '@/core/basics/text/cleanText';
import { argSchemas, commandOf } from '@/core/testing/argsFor';
import { seededRandom } from '@/core/testing/seededRandom';
import { runCommand } from '@/core/whole/commands/runCommand';
import { grantPlan } from './plans/testing/grantPlan';
import { startTestServer } from './testing';

// Accents out of order, which take seconds to normalise. It is longer than any field allows.
const LONG = `Zq${'\u0301\u0323'.repeat(31_000)}`;
/** Short enough to pass the limit on a whole command, so that each field's own limit is tried. */
const PASTED = LONG.slice(0, 2_000);
const VARIANTS = [0, 1, 2];

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

/** A value for a JSON schema with `LONG` wherever text can go. `variant` picks among alternatives. */
function longValueFor(schema, variant) {
  const choices = schema.anyOf ?? schema.oneOf ?? schema.enum;
  const choice = choices?.[variant % choices.length];
  if (choices) return schema.enum ? choice : longValueFor(choice, variant);
  if ('const' in schema) return schema.const;
  const type = [schema.type].flat()[0];
  if (type === 'string') return schema.format?.match(/^(uuid|date)/) ? '' : LONG;
  if (type === 'array') return [longValueFor(schema.items ?? {}, variant)];
  if (type !== 'object') return 1;
  const fields = Object.entries(schema.properties ?? {});
  return Object.fromEntries(fields.map(([name, field]) => [name, longValueFor(field, variant)]));
}

const holdsLong = (value) => JSON.stringify(value ?? null).includes(LONG);

/** Answers a list that fills with the names of the methods that get called on `LONG`. */
function watchTextWork() {
  const calls = [];
  for (const method of ['normalize', 'replace', 'replaceAll', 'toLowerCase', 'trim', 'split']) {
    const original = String.prototype[method];
    vi.spyOn(String.prototype, method).mockImplementation(function (...args) {
      if ([LONG.length, PASTED.length].includes(this.length)) calls.push(method);
      return original.apply(this, args);
    });
  }
  return calls;
}

test('every route measures its text before it works on it', async () => {
  const { paths } = (await server.anonymous.get('/api/openapi.json')).json();
  const user = await server.signIn();
  await grantPlan(server, user.userId, 'family');
  const calls = watchTextWork();
  const tried = new Set();
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { requestBody }] of Object.entries(operations)) {
      const schema = requestBody?.content['application/json']?.schema ?? {};
      for (const body of VARIANTS.map((variant) => longValueFor(schema, variant)).filter(holdsLong)) {
        const answer = await user[method](path.replace(/\{.+?\}/g, user.userId), body);
        expect([path, Math.floor(answer.statusCode / 100), calls]).toEqual([path, 4, []]);
        tried.add(path);
      }
    }
  }
  expect([...tried]).toEqual(expect.arrayContaining(['/auth/code', '/auth/verify', '/api/family/join']));
});

test('every command measures its text before it works on it', () => {
  const scene = { random: seededRandom(1), today: '2026-03-02' };
  const calls = watchTextWork();
  const tried = new Set();
  for (const [name, schema] of Object.entries(argSchemas)) {
    for (const args of VARIANTS.map((variant) => longValueFor(schema, variant)).filter(holdsLong)) {
      const pasted = JSON.parse(JSON.stringify(args), (_, value) => (value === LONG ? PASTED : value));
      const { ok } = runCommand(commandOf(name, pasted, scene), scene.random.id(), ledgerOf([]));
      expect([name, ok, calls]).toEqual([name, false, []]);
      tried.add(name);
    }
  }
  expect([...tried]).toEqual(expect.arrayContaining(['income.log', 'goal.add']));
});

test('text from a bank or a file keeps no more than 30 accents on a letter', () => {
  expect(cleanText(LONG)).toHaveLength('Zq'.length + 30);
  expect(cleanText('Vie\u0323\u0302t')).toBe('Việt');
});

test.each(['/auth/code', '/auth/verify'])(
  '%s measures its text, and refuses a long body unread',
  async (url) => {
    const calls = watchTextWork();
    const pasted = await server.anonymous.post(url, { email: PASTED, code: PASTED });
    expect([pasted.statusCode, calls]).toEqual([400, []]);

    const headers = { 'content-type': 'application/json' };
    const answer = await server.app.inject({ method: 'POST', url, headers, payload: '{'.repeat(320_000) });
    expect([answer.statusCode, answer.json().message]).toEqual([400, expect.stringContaining('16 KB')]);
  },
);
