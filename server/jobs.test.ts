import { expect, test, vi } from 'vitest';
import { createJobs } from './jobs';
import { openTestDatabase } from './testing/database';

const QUICK = { cronMonitorIntervalSeconds: 1, cronWorkerIntervalSeconds: 1, pollingIntervalSeconds: 0.5 };
const currentMinute = () => Math.floor(Date.now() / 60_000);

test('three schedulers on one database run a job and each of its parts once per tick, and log a failure', async () => {
  const connection = await openTestDatabase();
  const log = { error: vi.fn() };
  const handler = vi.fn(async () => {});
  const runPart = vi.fn(async () => {});
  const schedulers = [1, 2, 3].map(() => createJobs(connection, QUICK));
  for (const jobs of schedulers) {
    jobs.every('works', '* * * * *', handler);
    jobs.everyInParts('shared', '* * * * *', { countParts: async () => 3, runPart });
    jobs.every('fails', '* * * * *', () => Promise.reject(new Error('broken')));
  }

  const firstMinute = currentMinute();
  await Promise.all(schedulers.map((jobs) => jobs.start(log)));
  await vi.waitUntil(() => handler.mock.calls.length > 0 && log.error.mock.calls.length > 0, 90_000);
  await vi.waitUntil(() => runPart.mock.calls.length >= 3, 30_000);
  // Room for a second scheduler to repeat the job, if it were going to.
  await new Promise((resolve) => setTimeout(resolve, 2500));
  await Promise.all(schedulers.map((jobs) => jobs.stop()));
  await connection.close();

  expect(handler.mock.calls.length).toBeLessThanOrEqual(currentMinute() - firstMinute + 1);
  expect(runPart.mock.calls.length).toBeLessThanOrEqual(3 * (currentMinute() - firstMinute + 1));
  expect(new Set(runPart.mock.calls.map(([{ index }]) => index))).toEqual(new Set([0, 1, 2]));
  expect(new Set(log.error.mock.calls.map(([details]) => details.job))).toEqual(new Set(['fails']));
});
