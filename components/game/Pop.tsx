import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useIsStill } from '@/src/game/settings';
import { useArt } from './useArt';

interface PopProps {
  on: string | number | boolean;
  atStart?: boolean;
  children: ReactNode;
}

/** Bounces its content each time `on` changes, once the animations have loaded. */
export function Pop({ on, atStart = false, children }: PopProps): ReactElement {
  const art = useArt();
  const isStill = useIsStill();
  const [first] = useState(on);
  const [hasChanged, setChanged] = useState(atStart);
  if (on !== first && !hasChanged) setChanged(true);

  if (!art || isStill || !hasChanged) return <View>{children}</View>;
  return <art.Bounce key={String(on)}>{children}</art.Bounce>;
}
