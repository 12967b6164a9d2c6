import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { looseGoalMoney } from '@/core/features/goals/forecast';
import { goalsOverview } from '@/core/features/goals/overview';
import { newId } from '@/src/platform/newId';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { fundedWords } from './fundedWords';

/** Goals money from before a goal was made, or left over from one. */
export function UnassignedRow(): ReactElement {
  const money = useMoney();
  const ledger = useLedger();
  const { active } = goalsOverview(ledger);
  const { readyCents } = looseGoalMoney(ledger, useToday());
  const title = `${money(readyCents)} is ready for a goal`;
  const step = active.length === 1 ? `Add it to ${active[0]!.name}` : 'Share it among my goals';

  async function shareOut(): Promise<void> {
    const id = newId();
    if (await act('goals.shareOut', { id, amountCents: Math.min(readyCents, MAX_CENTS) }))
      showToast(fundedWords([id]) ?? 'No goal has a share. Open one to add money.');
  }
  return (
    <Notice icon="flag-outline" title={title}>
      <Button small text={step} label={`${title}, ${step}`} onPress={() => void shareOut()} />
    </Notice>
  );
}
