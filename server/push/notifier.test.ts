import { expect, test, vi } from 'vitest';
import { loadConfig } from '../config';
import { notifierFor } from './notifier';

test('a send is logged by its kind, without its text', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const notifier = notifierFor({ config: loadConfig({}), now: () => new Date(0) });
  await notifier.send('a-user', { kind: 'paycheck', title: 'Sunny Scoops paid you', body: 'Split $500' });
  expect(JSON.parse(log.mock.calls[0][0])).toEqual({
    level: 30,
    time: 0,
    userId: 'a-user',
    kind: 'paycheck',
    msg: 'push logged',
  });
  log.mockRestore();
});
