import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Loading, Unavailable } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { syncNow, useBudget } from '@/src/store/budget';
import { signOut } from '@/src/store/session';

interface FirstSyncProps extends Pick<ScreenProps, 'title' | 'tab'> {
  awaited: 'budget' | 'history';
}

export function FirstSync({ awaited, ...screen }: FirstSyncProps): ReactElement {
  const problem = useBudget((state) => state.syncProblem);
  return (
    <Screen {...screen}>
      <Column grow center style={styles.middle}>
        {problem ? <Unavailable message={problem} onRetry={syncNow} /> : <Loading />}
        <Text tone="muted" center>
          {problem
            ? `This device needs a connection once, to get your ${awaited}.`
            : `Getting your ${awaited}…`}
        </Text>
        {problem !== null && <Button kind="quiet" label="Sign out" onPress={() => void signOut()} />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { justifyContent: 'center' } });
