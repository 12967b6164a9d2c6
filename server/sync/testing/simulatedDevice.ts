import { setImmediate } from 'node:timers/promises';
import { Refused } from '@/core/basics/commands/command';
import { dayOf } from '@/core/basics/time/day';
import { openEngine } from '@/src/sync/engine';
import * as laterParts from '@/src/sync/laterParts';
import { memoryStorage } from '@/src/sync/testing/memoryStorage';

/** Lets every engine run until it waits for the network. */
export const settle = () => setImmediate();

const forever = () => new Promise(() => {});

/** One storage with one or more tabs of the real engine on it. A crash takes them all down. */
export function simulatedDevice({ userId, random, now, send, tabCount }) {
  let life;

  async function openTab(ownLife) {
    const tab = { inbox: [], hear: undefined, state: undefined, engine: undefined };
    ownLife.tabs.push(tab);
    const storage = memoryStorage(device.stored, (kind, key) => {
      if (ownLife.isOver || (ownLife.isOver = device.writesUntilCrash-- === 0)) return forever();
      if (!device.isFull || kind !== 'set') return;
      if (key.includes('/sent/')) device.forgotAt = now();
      throw new Error('The disk is full.');
    });
    tab.engine = await openEngine({
      userId,
      loadParts: async () => laterParts,
      storage,
      send: (request) => (ownLife.isOver ? forever() : send(request, device)),
      now: () => new Date(now() + device.clockError),
      newId: random.id,
      onChange: (state) => (tab.state = state),
      tabs: {
        tell: (news) => ownLife.tabs.forEach((other) => other !== tab && other.inbox.push(news)),
        listen: (hear) => ((tab.hear = hear), () => {}),
      },
    });
  }

  const device = {
    stored: new Map<string, string>(),
    /** The commands that the user was told are saved. */
    acknowledged: [],
    writesUntilCrash: Infinity,
    /** Those that a restore took out of the database, with the time at which they first ran. */
    owed: new Map(),
    /** When its sent log was last cleared, or could not be written. */
    forgotAt: 0,
    isFull: false,
    clockError: 0,
    today: () => dayOf(new Date(now() + device.clockError)),
    tabs: () => life.tabs,
    hasCrashed: () => life.isOver,
    async restart() {
      if (life) life.isOver = true;
      life = { isOver: false, tabs: [] };
      device.writesUntilCrash = Infinity;
      await Promise.all(Array.from({ length: tabCount }, () => openTab(life)));
    },
    /** What the app does on a 401, and then the same user signs in again. */
    async signInAgain() {
      const keepsSentLog = random.chance(0.5);
      if (!keepsSentLog) device.forgotAt = now();
      for (const { engine } of life.tabs) void engine.close({ keepsSentLog });
      await settle();
      await device.restart();
    },
    run(tab, name, args) {
      tab.engine.run(name, args).then(
        () => device.acknowledged.push(tab.state.lastRun),
        (error) => error instanceof Refused || Promise.reject(error),
      );
    },
    settleDates: (tab, choice) =>
      tab.engine.settleDates(choice).catch((error) => error instanceof Refused || Promise.reject(error)),
    passOnNews: () => life.tabs.forEach((tab) => tab.inbox.splice(0).forEach(tab.hear)),
  };
  return device;
}
