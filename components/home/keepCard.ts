import { createContext, use } from 'react';

interface Keeping {
  isKept: boolean;
  /** Call it as a card's task is done, to keep the card in place until Home is left. */
  keep: () => void;
}

export const KeepCard = createContext<Keeping>({ isKept: false, keep: () => undefined });

export const useKeepCard = (): Keeping => use(KeepCard);
