import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundAction } from '@/components/ui/Button';
import { router } from '@/src/navigation/router';

export function QuickActions(): ReactElement {
  return (
    <View style={styles.actions}>
      <RoundAction
        testID="log-paycheck"
        icon="cash-outline"
        label="Log paycheck"
        onPress={() => router.navigate('/log-income')}
      />
      <RoundAction
        icon="gift-outline"
        label="Extra Money"
        onPress={() => router.navigate('/log-income', { kind: 'gift' })}
      />
      <RoundAction
        testID="add-expense"
        icon="card-outline"
        label="Add expense"
        onPress={() => router.navigate('/add-expense')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', justifyContent: 'center' } });
