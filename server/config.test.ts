import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { loadConfig } from './config';

test('with no settings, or empty ones, it is local on 127.0.0.1:3000 with data in the working folder', () => {
  expect(loadConfig({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    mode: 'local',
    host: '127.0.0.1',
    publicUrl: 'http://127.0.0.1:3000',
    dataDir: resolve('data'),
    databaseUrl: undefined,
    trustedProxies: [],
  });
});

test.each([
  [{ HOST: 'localhost' }, 'local'],
  [{ HOST: '0.0.0.0', LOCAL_MODE: '1' }, 'local'],
  [{ HOST: '0.0.0.0' }, 'production'],
  [{ HOST: '0.0.0.0', LOCAL_MODE: '0' }, 'production'],
  [{ PUBLIC_URL: 'http://[::1]:8080' }, 'local'],
  [{ PUBLIC_URL: 'https://budget.example' }, 'production'],
  [{ PUBLIC_URL: 'http://budget.example' }, 'production'],
  [{ TRUST_PROXY: 'loopback' }, 'production'],
  [{ TRUST_PROXY: 'loopback', LOCAL_MODE: '1' }, 'local'],
  [{ NODE_ENV: 'production' }, 'production'],
  [{ NODE_ENV: 'production', LOCAL_MODE: '1' }, 'production'],
])('%j is %s mode', (env, mode) => expect(loadConfig(env).mode).toBe(mode));

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://sam:hunter2@db/budget'],
  ['SMTP_URL', 'mail.example.com'],
  ['PUBLIC_URL', 'budget.example'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT', '-1'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(name);
  expect(() => loadConfig({ [name]: value })).not.toThrow(value);
});
