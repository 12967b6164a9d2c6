import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import type { Connection } from './db/database';

type JobHandler = () => Promise<unknown>;

export interface Jobs {
  /** Runs `handler` on a cron schedule in UTC, once however many processes share the database. */
  every(name: string, cron: string, handler: JobHandler): void;
  /** Runs one job now, in this process. */
  run(name: string): Promise<void>;
  start(log: FastifyBaseLogger): Promise<void>;
  stop(): Promise<void>;
}

export function createJobs(
  { executeSql, exclusively }: Connection,
  tuning?: PgBoss.ConstructorOptions,
): Jobs {
  const jobs = new Map<string, { cron: string; handler: JobHandler }>();
  const boss = new PgBoss({ db: { executeSql }, pollingIntervalSeconds: 10, ...tuning });

  return {
    every(name, cron, handler) {
      if (jobs.has(name)) throw new Error(`Two jobs are named ${name}.`);
      jobs.set(name, { cron, handler });
    },

    async run(name) {
      const job = jobs.get(name);
      if (!job) throw new Error(`No job is named ${name}.`);
      await job.handler();
    },

    async start(log) {
      boss.on('error', (err) => log.error({ err }, 'job queue failed'));
      // Each queue is a new table, and processes that make them at the same moment deadlock.
      await exclusively(async () => {
        await boss.start();
        // "stately" keeps a slow run from overlapping the next one, or a backlog from building up.
        for (const name of jobs.keys())
          await boss.createQueue(name, { name, policy: 'stately', retryLimit: 0 });
      });
      for (const [name, { cron, handler }] of jobs) {
        await boss.schedule(name, cron);
        await boss.work(name, async () => {
          // Not rethrown: the queue would store the error, and its text can hold users' data.
          await handler().catch((err: unknown) => log.error({ err, job: name }, 'job failed'));
        });
      }
    },

    stop: () => boss.stop({ timeout: 5000 }),
  };
}
