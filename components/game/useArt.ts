import { useEffect } from 'react';
import { create } from 'zustand';

type Art = typeof import('./art');

const AFTER_HOME_MS = 800;

const useLoaded = create<{ art: Art | null }>(() => ({ art: null }));

/** A browser that is offline may fail to fetch it. The game then shows its words alone, and tries again later. */
function loadArt(): void {
  import('@/later').then(
    ({ art }) => useLoaded.setState({ art }),
    () => undefined,
  );
}

/** Fetches the drawing and motion libraries once Home is up, so that they are there by the next celebration. */
export function loadArtSoon(): () => void {
  const timer = setTimeout(loadArt, AFTER_HOME_MS);
  return () => clearTimeout(timer);
}

/** Null until the pictures and animations have loaded. `isUrgent` asks for them now. */
export function useArt(isUrgent = false): Art | null {
  const { art } = useLoaded();
  useEffect(() => {
    if (isUrgent && !art) loadArt();
  }, [isUrgent, art]);
  return art;
}
