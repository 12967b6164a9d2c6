import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BusyButton } from '@/components/bank/BusyButton';
import { Button } from '@/components/ui/Button';
import { Curtain } from '@/components/ui/Curtain';
import { Loading } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { syncNow, useBudget } from '@/src/store/budget';
import { signOut } from '@/src/store/session';

const TITLE = 'Getting your budget';

/** A new device shows no figure until it has every row. */
export function FirstSync(): ReactElement {
  const problem = useBudget((state) => state.syncProblem);
  const progress = useBudget((state) => state.progress);
  if (problem) {
    return (
      <Curtain title={problem} body="This device needs a connection once, to get your budget.">
        <BusyButton label="Try again" work={syncNow} />
        <Button kind="quiet" label="Sign out" onPress={() => void signOut()} />
      </Curtain>
    );
  }
  return (
    <Curtain title={TITLE}>
      <Column gap="sm" style={styles.progress}>
        {progress > 0 ? (
          <>
            <ProgressBar share={progress} label={TITLE} />
            <Text tone="muted" center>{`${Math.floor(100 * progress)}%`}</Text>
          </>
        ) : (
          <Loading />
        )}
      </Column>
    </Curtain>
  );
}

// As tall as the spinner, so that nothing moves when the bar takes its place.
const styles = StyleSheet.create({ progress: { width: 220, minHeight: 68, alignSelf: 'center' } });
