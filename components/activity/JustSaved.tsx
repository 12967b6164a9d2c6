import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Footnote } from '@/components/ui/Notice';
import type { Id } from '@/core/basics/ids';
import { expenseTitle } from '@/core/features/spending/records';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

/** Said in the form, since a toast would cover its buttons. */
export function JustSaved({ id }: { id: Id }): ReactElement {
  const money = useMoney();
  const saved = useLedger().get('transactions', id);
  const words = saved ? `Saved ${expenseTitle(saved)}, ${money(saved.amountCents)}.` : 'Saved.';
  useEffect(() => AccessibilityInfo.announceForAccessibility(words), [words]);
  return <Footnote icon="checkmark-circle-outline">{words}</Footnote>;
}
