import { and, type Column, gte, lt, type SQL } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import type { Connection } from './db/database';

/** One of the `count` pieces into which a run was cut, from 0. */
export interface Part {
  index: number;
  count: number;
}

/** User ids are random, so equal ranges of them hold about equal numbers of users. */
function firstIdOf(index: number, count: number): string {
  const prefix = Math.floor((index / count) * 2 ** 32).toString(16);
  return `${prefix.padStart(8, '0')}-0000-0000-0000-000000000000`;
}

export const isInPart = (userId: Column, { index, count }: Part): SQL | undefined =>
  and(
    gte(userId, firstIdOf(index, count)),
    index + 1 < count ? lt(userId, firstIdOf(index + 1, count)) : undefined,
  );

interface PartedJob {
  countParts(): Promise<number>;
  runPart(part: Part): Promise<unknown>;
}

export interface Jobs {
  /** Runs `handler` on a cron schedule in UTC, once however many processes share the database. */
  every(name: string, cron: string, handler: () => Promise<unknown>): void;
  /** The same for a long job, whose parts are queued for all processes to share. */
  everyInParts(name: string, cron: string, job: PartedJob): void;
  /** Runs the whole of one job now, in this process. */
  run(name: string): Promise<void>;
  start(log: FastifyBaseLogger): Promise<void>;
  stop(): Promise<void>;
}

const partsOf = (count: number): Part[] => Array.from({ length: count }, (_, index) => ({ index, count }));

export function createJobs(
  { executeSql, exclusively }: Connection,
  tuning?: PgBoss.ConstructorOptions,
): Jobs {
  const schedules = new Map<string, { cron: string; handler: () => Promise<unknown> }>();
  const partedJobs = new Map<string, PartedJob>();
  const partsQueue = (name: string): string => `${name}-parts`;
  const boss = new PgBoss({ db: { executeSql }, pollingIntervalSeconds: 10, ...tuning });

  const every: Jobs['every'] = (name, cron, handler) => {
    if (schedules.has(name)) throw new Error(`Two jobs are named ${name}.`);
    schedules.set(name, { cron, handler });
  };

  return {
    every,

    everyInParts(name, cron, job) {
      partedJobs.set(name, job);
      every(name, cron, async () => {
        // A round that has not finished takes this one's turn, so that no backlog builds up.
        if ((await boss.getQueueSize(partsQueue(name))) > 0) return;
        await boss.insert(partsOf(await job.countParts()).map((data) => ({ name: partsQueue(name), data })));
      });
    },

    async run(name) {
      const [schedule, parted] = [schedules.get(name), partedJobs.get(name)];
      if (!schedule) throw new Error(`No job is named ${name}.`);
      if (!parted) return void (await schedule.handler());
      for (const part of partsOf(await parted.countParts())) await parted.runPart(part);
    },

    async start(log) {
      boss.on('error', (err) => log.error({ err }, 'job queue failed'));
      // Not rethrown: the queue would store the error, and its text can hold users' data.
      const logFailure = (job: string) => (err: unknown) => log.error({ err, job }, 'job failed');
      // Each queue is a new table, and processes that make them at the same moment deadlock.
      await exclusively(async () => {
        await boss.start();
        // "stately" keeps a slow run from overlapping the next one, or a backlog from building up.
        for (const name of schedules.keys())
          await boss.createQueue(name, { name, policy: 'stately', retryLimit: 0 });
        for (const name of [...partedJobs.keys()].map(partsQueue))
          await boss.createQueue(name, { name, retryLimit: 0 });
      });
      for (const [name, { cron, handler }] of schedules) {
        await boss.schedule(name, cron);
        await boss.work(name, async () => void (await handler().catch(logFailure(name))));
      }
      for (const [name, { runPart }] of partedJobs) {
        await boss.work<Part>(partsQueue(name), async (queued) => {
          for (const { data } of queued) await runPart(data).catch(logFailure(name));
        });
      }
    },

    stop: () => boss.stop({ timeout: 5000 }),
  };
}
