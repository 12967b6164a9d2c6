import { createContext, type ReactElement, type ReactNode, use, useId, useLayoutEffect } from 'react';
import { Modal, Platform } from 'react-native';
import { create } from 'zustand';
import { TapShield } from './doubleTap';
import { useIsCovered } from './useIsCovered';

/** iOS drops a modal that opens while another is showing or still closing. */
const CLOSING_MS = 100;

/** True hides every layer, which nothing drawn in the app itself could cover. */
export const LayersHidden = createContext(false);

const InLayer = createContext(false);

const useTurn = create<{ showing: string | null }>(() => ({ showing: null }));
let waiting: string[] = [];
let closing: ReturnType<typeof setTimeout> | undefined;

/** The newest layer shows, once the one before it has gone. */
function passTurn(): void {
  const { showing } = useTurn.getState();
  const newest = waiting.at(-1) ?? null;
  if (closing || showing === newest) return;
  useTurn.setState({ showing: showing ? null : newest });
  if (!showing) return;
  closing = setTimeout(() => {
    closing = undefined;
    passTurn();
  }, CLOSING_MS);
}

function takeTurn(id: string): () => void {
  waiting = [...waiting, id];
  passTurn();
  return () => {
    waiting = waiting.filter((other) => other !== id);
    passTurn();
  };
}

interface LayerProps {
  label: string;
  /** Android's Back, and Escape. */
  onClose: () => void;
  fades?: boolean;
  children: ReactNode;
}

/** Covers the whole app for as long as it is rendered, and keeps focus and screen readers inside itself. */
export function Layer({ label, onClose, fades, children }: LayerProps): ReactElement {
  const id = useId();
  const isHidden = use(LayersHidden);
  // One that is rendered inside another is presented by it.
  const takesTurns = !use(InLayer) && Platform.OS === 'ios';
  const hasTurn = useTurn(({ showing }) => !takesTurns || showing === id);
  const isCovered = useIsCovered(id);
  useLayoutEffect(() => (takesTurns ? takeTurn(id) : undefined), [takesTurns, id]);

  return (
    <Modal
      visible={hasTurn && !isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={fades ? 'fade' : 'none'}
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <InLayer value>{children}</InLayer>
      <TapShield />
    </Modal>
  );
}
