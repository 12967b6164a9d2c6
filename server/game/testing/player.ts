import { randomUUID } from 'node:crypto';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { streakOf } from '@/core/features/game/streak';
import { earnedIn } from '@/core/features/game/testing/playing';
import { dayOf } from '@/core/basics/time/day';
import { createReferee } from '@/src/game/referee';
import { openEngine } from '@/src/sync/engine';
import * as laterParts from '@/src/sync/laterParts';

/** The app's own engine and referee on a device with its own clock. It is offline until `sync` is called. */
export async function openPlayer(user) {
  let time = new Date(2027, 0, 8, 12).getTime();
  let state, engine;
  const pending = [];
  const played = [];
  const today = () => dayOf(new Date(time));
  const settle = async () => {
    while (pending.length > 0) await pending.shift();
  };
  const referee = createReferee({
    run(name, args) {
      pending.push(engine.run(name, args));
      return pending.at(-1);
    },
    celebrate: (celebration) => played.push(celebration),
  });
  engine = await openEngine({
    userId: user.userId,
    loadParts: async () => laterParts,
    storage: { entries: async () => [], set: async () => {}, remove: async () => {} },
    send: async (request) => (await user.post('/sync', request)).json(),
    now: () => new Date((time += 1)),
    newId: randomUUID,
    onChange(next) {
      state = next;
      referee(next, today());
    },
  });

  const player = {
    played,
    setClock(day, clock = '12:00') {
      time = new Date(`${day}T${clock}`).getTime();
    },
    async run(name, args) {
      await engine.run(name, args);
      await settle();
      return args.id;
    },
    async sync() {
      do {
        await engine.sync();
        await engine.settleDates('redate');
        await settle();
      } while (state.unsent.length > 0);
    },
    setUp: () =>
      player.run('profile.setUp', { role: 'solo', split: PRESET_SPLITS.balanced, payFrequency: 'biweekly' }),
    earn: (date = today()) =>
      player.run('income.log', {
        id: randomUUID(),
        amountCents: 4_000,
        date,
        kind: 'paycheck',
        source: '',
        split: PRESET_SPLITS.balanced,
      }),
    async check(incomeId, buckets = BUCKETS, moved = true) {
      for (const bucket of buckets) await player.run('move.check', { incomeId, bucket, moved });
    },
    streak: () => streakOf(state.ledger, today()),
    badges: () => earnedIn(state.ledger, today()),
    refused: () => state.refused,
  };
  await player.sync();
  return player;
}
