import { create } from 'zustand';
import type { Celebration } from '@/core/features/game/celebrations';
import { gameChoicesOf } from '@/core/features/game/settings';
import type { Id } from '@/core/basics/ids';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { run, useBudget } from '@/src/store/budget';
import { subscribeToDraw } from '@/src/store/drawing';
import { useToday } from '@/src/store/today';
import { userPrefix } from '@/src/sync/keys';
import { parseStored } from '@/src/sync/storage';
import { createReferee } from './referee';

const useQueue = create<{ queue: Celebration[] }>(() => ({ queue: [] }));

/** An income's split plays before what it earned, then the rest in order. Notes wait, so none holds up a moment. */
const playingIn = (queue: Celebration[]): Celebration | undefined =>
  queue.find(({ kind }) => kind === 'income') ?? queue.find(({ kind }) => kind !== 'note') ?? queue[0];

export const usePlaying = (): Celebration | undefined => useQueue(({ queue }) => playingIn(queue));

export function celebrate(celebration: Celebration): void {
  const { key, badges, level } = celebration;
  const isOff = gameChoicesOf(useBudget.getState().ledger).celebrations === 'off';
  if (isOff && badges.length === 0 && !level) return;
  const added: Celebration = isOff ? { kind: 'note', key, badges, level } : celebration;
  useQueue.setState(({ queue }) => ({
    queue: queue.some((other) => other.key === key) ? queue : [...queue, added],
  }));
}

export function finishCelebration(key: string): void {
  useQueue.setState(({ queue }) => ({ queue: queue.filter((other) => other.key !== key) }));
}

/** Stores what has not begun to play, so that a restart neither loses nor repeats a celebration. */
function keepWaiting(userId: Id): () => void {
  const key = `${userPrefix(userId)}celebrations`;
  let isOpen = true;
  const stopSaving = useQueue.subscribe(({ queue }) => {
    const waiting = queue.filter((celebration) => celebration !== playingIn(queue));
    // With storage full, they still play for as long as the app stays open.
    deviceStorage.set(key, JSON.stringify(waiting)).catch(() => undefined);
  });
  deviceStorage.entries(key).then(
    ([entry]) => {
      const waiting = parseStored(entry?.[1]);
      if (isOpen && Array.isArray(waiting)) waiting.forEach(celebrate);
    },
    // With storage blocked, there are none to bring back.
    () => undefined,
  );
  return () => {
    isOpen = false;
    stopSaving();
    useQueue.setState({ queue: [] });
  };
}

/** Earns badges and queues celebrations for the signed-in user, until it is stopped. */
export function startGame(userId: Id): () => void {
  const referee = createReferee({ run, celebrate });
  const lookAgain = (): void => referee(useBudget.getState(), useToday.getState());
  const stops = [keepWaiting(userId), subscribeToDraw(lookAgain), useToday.subscribe(lookAgain)];
  lookAgain();
  return () => stops.forEach((stop) => stop());
}
