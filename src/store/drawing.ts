import { create } from 'zustand';
import { useBudget } from './budget';

const useHolds = create<number>(() => 0);

/** Like `useBudget.subscribe`, but a change made during `whileHeld` is told of when that ends. */
export function subscribeToDraw(onChange: () => void): () => void {
  const tell = (): void => void (useHolds.getState() === 0 && onChange());
  const stops = [useBudget.subscribe(tell), useHolds.subscribe(tell)];
  return () => stops.forEach((stop) => stop());
}

/** Keeps the screens from redrawing while something that is about to cover them is put up. */
export async function whileHeld(work: () => Promise<void>): Promise<void> {
  useHolds.setState((holds) => holds + 1, true);
  await work().finally(() => useHolds.setState((holds) => holds - 1, true));
}
