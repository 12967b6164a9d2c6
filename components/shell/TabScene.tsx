import { type ReactElement, type ReactNode, useCallback } from 'react';
import { LedgerChanges } from '@/src/store/budget';
import { subscribeToDraw } from '@/src/store/drawing';

interface TabSceneProps {
  routeKey: string;
  navigation: {
    getState(): { index: number; routes: { key: string }[] };
    addListener(event: 'focus', listener: () => void): () => void;
  };
  children: ReactNode;
}

/** A tab that is not selected stays mounted. This spares it every change until it is selected again. */
export function TabScene({ routeKey, navigation, children }: TabSceneProps): ReactElement {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation.addListener('focus', onChange),
        subscribeToDraw(() => {
          const { index, routes } = navigation.getState();
          if (routes[index]?.key === routeKey) onChange();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, routeKey],
  );
  return <LedgerChanges value={subscribe}>{children}</LedgerChanges>;
}
