import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Loading, Unavailable } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { syncNow, useBudget } from '@/src/store/budget';
import { signOut } from '@/src/store/session';

/** A new device shows no figure until it has every row. */
export function FirstSync(): ReactElement {
  const problem = useBudget((state) => state.syncProblem);
  const progress = useBudget((state) => state.progress);
  return (
    <Screen>
      <Column grow center style={styles.middle}>
        {problem ? (
          <>
            <Unavailable message={problem} onRetry={syncNow} />
            <Text tone="muted" center>
              This device needs a connection once, to get your budget.
            </Text>
            <Button kind="quiet" label="Sign out" onPress={() => void signOut()} />
          </>
        ) : (
          <>
            <Loading />
            <Text tone="muted" center>
              {progress > 0 ? `Getting your budget… ${Math.floor(100 * progress)}%` : 'Getting your budget…'}
            </Text>
            <View style={styles.bar}>
              {progress > 0 && <ProgressBar share={progress} label="Getting your budget" />}
            </View>
          </>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { justifyContent: 'center' }, bar: { width: 220, height: 12 } });
