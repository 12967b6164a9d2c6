import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { router } from '@/src/navigation/router';
import { useBudget } from '@/src/store/budget';
import { space, TOUCH_TARGET } from '@/src/theme/scales';
import { ownEntries } from './ownEntries';

/** A normal sync is over before this, so the sign does not flicker on every save. */
const PATIENCE_MS = 1_500;

/** Shows `children` until something has been waiting to be sent. */
export function UnsentSign({ children }: { children: ReactElement }): ReactElement {
  const count = useBudget((state) => ownEntries(state.unsent).length);
  const oldestId = useBudget((state) => state.unsent[0]?.command.id);
  const failing = useBudget((state) => state.syncProblem !== null);
  const [slowId, setSlowId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSlowId(oldestId), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [oldestId]);

  if (count === 0 || !(failing || slowId === oldestId)) return children;
  const label = `${count} not sent yet`;
  return (
    <Touchable label={label} onPress={() => router.navigate('/unsent')} style={styles.sign}>
      <Icon name="cloud-offline-outline" size={14} tone="muted" />
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sign: {
    minHeight: TOUCH_TARGET,
    marginVertical: -13.5,
    paddingVertical: 13.5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
