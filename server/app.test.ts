import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from './testing';

const SCRIPT = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const FONT = '/assets/node_modules/@fonts/Inter.0123456789abcdef0123456789abcdef.ttf';
const FILES = { '/index.html': '<div id="root"></div>', [SCRIPT]: 'start();'.repeat(1000), [FONT]: 'font' };
const PROXY = '10.0.0.2';

const webDir = mkdtempSync(join(tmpdir(), 'teen-budget-'));
let local;
let production;
let logs = '';

beforeAll(async () => {
  for (const [path, content] of Object.entries(FILES)) {
    mkdirSync(dirname(webDir + path), { recursive: true });
    writeFileSync(webDir + path, content);
  }
  local = await startTestServer({
    env: { WEB_DIR: webDir, LOG_LEVEL: 'debug', LOG_ERROR_TEXT: '0' },
    logStream: { write: (line) => (logs += line) },
  });
  local.app.post('/api/query/:secret', (request) =>
    local.services.db.execute(sql`select ${request.body.text}::text::int`),
  );
  production = await startTestServer({
    env: {
      NODE_ENV: 'production',
      PUBLIC_URL: 'https://budget.example',
      WEB_DIR: webDir,
      RATE_LIMIT: '5',
      TRUST_PROXY: '10.0.0.0/24',
    },
  });
});
afterAll(async () => {
  await Promise.all([local.close(), production.close()]);
  rmSync(webDir, { recursive: true });
});

test('health and mode are reported, and never cached', async () => {
  expect((await local.anonymous.get('/health')).json()).toEqual({ ok: true });
  expect((await production.anonymous.get('/api/meta')).json()).toEqual({ mode: 'production' });
  expect((await local.anonymous.get('/api/meta')).headers['cache-control']).toBe('no-store');
});

describe('errors', () => {
  const json = { 'content-type': 'application/json' };

  test('a schema failure names its field', async () => {
    const response = await local.anonymous.post('/auth/code', { email: '' });
    expect([response.statusCode, response.json()]).toEqual([
      400,
      { message: 'Enter your email.', field: 'email' },
    ]);
  });

  test.each([
    ['broken JSON', 400, { method: 'POST', url: '/auth/code', headers: json, payload: '{' }],
    ['no body', 400, { method: 'POST', url: '/auth/code' }],
    [
      'another content type',
      415,
      { method: 'POST', url: '/auth/code', headers: { 'content-type': 'text/xml' }, payload: 'x' },
    ],
    ['a NUL in text', 400, { method: 'POST', url: '/api/query/a', payload: { text: 'a\0' } }],
    ['a malformed address', 400, { url: '/api/%zz' }],
    ['an unknown API path', 404, { url: '/api/nothing' }],
    ['an unknown sign-in path', 404, { url: '/auth/nothing' }],
    ['a POST to a screen', 404, { method: 'POST', url: '/goals' }],
    ['a script of an older build', 404, { url: '/_expo/static/js/web/gone.js' }],
  ])('%s gets a %i with only a message', async (_name, status, request) => {
    const response = await local.app.inject(request);
    expect([response.statusCode, response.json()]).toEqual([status, { message: expect.any(String) }]);
  });

  test('a body over 1 MB is refused with the limit', async () => {
    const response = await local.anonymous.post('/auth/store', { email: 'a'.repeat(2 ** 20) });
    expect([response.statusCode, response.json().message]).toEqual([413, expect.stringContaining('1 MB')]);
  });

  test('a failed query leaks nothing to the caller, and no values to the log', async () => {
    const response = await local.anonymous.post('/api/query/private-path?code=private-query', {
      text: '$private\n    at private-line',
    });
    expect([response.statusCode, response.json()]).toEqual([
      500,
      { message: expect.stringContaining('on our side') },
    ]);
    local.app.log.error(new Error('private-bare'));
    local.app.log.error({ err: new Error('private-wrapped') });
    expect(logs).toContain('select $1::text::int');
    expect(logs).toContain('22P02');
    expect(logs).not.toMatch(/private-|\$private/);
  });
});

describe('the web build', () => {
  test.each(['/', '/goals/12?tab=a', '/authors', '/apiary'])(
    '%s is the app, checked again on each visit',
    async (url) => {
      const response = await local.anonymous.get(url);
      expect([response.statusCode, response.body, response.headers['cache-control']]).toEqual([
        200,
        FILES['/index.html'],
        'no-cache',
      ]);
    },
  );

  test.each([SCRIPT, FONT])('%s is cached for good', async (url) => {
    expect((await local.anonymous.get(url)).headers['cache-control']).toContain('immutable');
  });

  test.each(['/%00', '/..%2f..%2fetc/passwd', '//', '/assets/', '/index.html/x', `/${'a'.repeat(5000)}`])(
    'odd address %# gets the app or a refusal',
    async (url) => {
      const { statusCode, body } = await local.anonymous.get(url);
      expect(body === FILES['/index.html'] || (statusCode >= 400 && statusCode < 500)).toBe(true);
    },
  );

  test('scripts are compressed', async () => {
    const response = await local.app.inject({ url: SCRIPT, headers: { 'accept-encoding': 'gzip' } });
    expect(gunzipSync(response.rawPayload).toString()).toBe(FILES[SCRIPT]);
  });

  test('browsers are moved to https only when the public address has it', async () => {
    const plain = (await local.anonymous.get('/')).headers;
    expect(plain['content-security-policy']).toContain("script-src 'self';");
    expect(plain['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(plain['strict-transport-security']).toBeUndefined();
    expect((await production.anonymous.get('/')).headers['strict-transport-security']).toContain('max-age');
  });
});

test.each([
  ['local', 'http://localhost:8081', true],
  ['local', 'http://192.168.1.20:8081', true],
  ['local', 'http://localhost.example.com', false],
  ['production', 'http://localhost:8081', false],
])('in %s mode, a page at %s may call the API: %s', async (mode, origin, isAllowed) => {
  const headers = { origin, 'access-control-request-method': 'DELETE' };
  const response = await { local, production }[mode].app.inject({
    method: 'OPTIONS',
    url: '/api/meta',
    headers,
  });
  expect(response.headers['access-control-allow-origin']).toBe(isAllowed ? origin : undefined);
});

describe('the request rate', () => {
  const get = (url, remoteAddress, forwardedFor) =>
    production.app.inject({ url, remoteAddress, headers: { 'x-forwarded-for': forwardedFor } });

  test('is counted for each user behind a trusted proxy, and spares the health check', async () => {
    for (let n = 0; n < 5; n++) await get('/api/nothing', PROXY, `203.0.113.${n}, 192.0.2.1`);
    const refused = await get('/api/meta', PROXY, '192.0.2.1');
    expect([refused.statusCode, refused.json().message]).toEqual([
      429,
      expect.stringContaining('5 a minute'),
    ]);
    expect(refused.headers['retry-after']).toBeDefined();
    expect((await get('/health', PROXY, '192.0.2.1')).statusCode).toBe(200);
    expect((await get('/api/meta', PROXY, '192.0.2.2')).statusCode).toBe(200);
  });

  test('ignores X-Forwarded-For from anyone else', async () => {
    for (let n = 0; n < 5; n++) await get('/api/meta', '198.51.100.1', `203.0.113.${n}`);
    expect((await get('/api/meta', '198.51.100.1', '203.0.113.99')).statusCode).toBe(429);
  });
});

test('the OpenAPI description comes from the route schemas', async () => {
  const { paths } = (await local.anonymous.get('/api/openapi.json')).json();
  const { requestBody, responses, security } = paths['/auth/verify'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'code']);
  expect(responses['200'].content['application/json'].schema.required).toEqual(['token', 'user']);
  expect(responses['4XX'].content['application/json'].schema.required).toEqual(['message']);
  expect(security).toEqual([]);
});
