import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves a field and its label in view above its refusal. */
const ROOM_ABOVE = 140;

type Reveal = (view: View) => void;

/** Scrolls to a view. A sticky button or the keyboard can leave a refused field out of sight. */
export const RevealContext = createContext<Reveal>(() => undefined);

export function useReveal(): [
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
  Reveal,
] {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback<Reveal>(
    (view) =>
      content.current &&
      view.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE) }),
      ),
    [],
  );
  return [scroller, content, reveal];
}
