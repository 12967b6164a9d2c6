import { useEffect } from 'react';
import { create } from 'zustand';
import { loadLater } from '@/src/platform/loadLater';

type Art = typeof import('./art');

const AFTER_HOME_MS = 800;

const useLoaded = create<{ art: Art | null }>(() => ({ art: null }));

const loadArt = (): void => void loadLater().then(({ art }) => useLoaded.setState({ art }));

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
