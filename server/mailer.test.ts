import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from './testing';

const inbox = [];
let isRefusing = false;
let held = Promise.resolve();
let logs = '';
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    done(null, password === 'p@ss' ? { user: username } : {}),
  onRcptTo: ({ address }, _session, done) => done(isRefusing ? new Error(`No mailbox ${address}`) : null),
  onData: (stream, { envelope }, done) =>
    text(stream).then((body) => {
      inbox.push({ from: envelope.mailFrom.address, to: envelope.rcptTo.map((to) => to.address), body });
      return held.then(() => done());
    }),
});

let server;
beforeAll(async () => {
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  server = await startTestServer({
    env: {
      NODE_ENV: 'production',
      SMTP_URL: `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Budget <hello@budget.example>',
      LOG_LEVEL: 'info',
      LOG_ERROR_TEXT: '0',
    },
    logStream: { write: (line) => (logs += line) },
  });
});
afterAll(() => server.close());

const email = 'sam@example.com';
const ask = () => server.anonymous.post('/auth/code', { email });
const verify = (code) => server.anonymous.post('/auth/verify', { email, code });
const mailedCode = () => inbox.at(-1).body.match(/code is (\d{6})/)[1];

test('the code arrives by SMTP and signs the user in, leaving nothing private in the log', async () => {
  await ask();
  expect(inbox).toMatchObject([{ from: 'hello@budget.example', to: [email] }]);
  const { token, user } = (await verify(mailedCode())).json();
  expect(user.email).toBe(email);
  expect(logs).toContain('/auth/verify');
  for (const secret of [email, token, '127.0.0.1']) expect(logs).not.toContain(secret);
  expect(logs).not.toMatch(new RegExp(`(?<![\\d.])${mailedCode()}\\b`));
});

test('a refused mail is reported, costs no tries and leaves the earlier code working', async () => {
  await ask();
  isRefusing = true;
  for (let n = 0; n < 6; n++) {
    const response = await ask();
    expect(response.statusCode).toBe(503);
    expect(response.json()).toEqual({
      message: expect.stringContaining('couldn’t send the email'),
      field: 'email',
    });
  }
  expect((await verify(mailedCode())).statusCode).toBe(200);
  expect(logs).toContain('EENVELOPE');
  expect(logs).not.toContain(email);
});

test('a slow mail server is not waited for, and the code that it delivers works', async () => {
  isRefusing = false;
  inbox.length = 0;
  let accept;
  held = new Promise((resolve) => (accept = resolve));
  server.services.config.mailWaitMs = 50;
  expect((await ask()).statusCode).toBe(200);
  server.services.config.mailWaitMs = 9000;
  await vi.waitUntil(() => inbox.length > 0, 20_000);
  accept();
  expect((await verify(mailedCode())).statusCode).toBe(200);
});

test('a mail server that is down is reported', async () => {
  await new Promise((closed) => smtp.close(closed));
  expect((await ask()).statusCode).toBe(503);
});
