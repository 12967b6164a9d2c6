import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/List';
import { standingLabel } from '@/core/features/bills/labels';
import type { BillStanding } from '@/core/features/bills/standings';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';
import { openBill, settleBill } from './billActions';
import { SetAsideBar } from './SetAsideBar';

export function BillRow({ standing }: { standing: BillStanding }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const { bill, nextDueOn, settledBy, setAsideCents } = standing;
  const dueOn = settledBy ? undefined : nextDueOn;
  return (
    <View>
      <ListRow
        icon={
          settledBy?.paidOn
            ? 'checkmark-circle-outline'
            : bill.recurring
              ? 'repeat-outline'
              : 'receipt-outline'
        }
        title={bill.name}
        caption={standingLabel(standing, today)}
        captionTone={dueOn && dueOn < today ? 'danger' : settledBy?.paidOn ? 'good' : 'muted'}
        value={money(bill.amountCents)}
        onPress={() => openBill(bill)}
        trailing={
          dueOn && (
            <IconButton
              icon="ellipse-outline"
              tone="muted"
              label={`Mark paid: ${bill.name}`}
              onPress={() => void settleBill('pay', bill, dueOn)}
            />
          )
        }
      />
      {setAsideCents > 0 && (
        <View style={styles.progress}>
          <SetAsideBar standing={standing} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: space.card, paddingBottom: space.md } });
