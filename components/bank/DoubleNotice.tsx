import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import type { Double } from '@/core/features/bank/doubles';
import type { BankRow } from '@/core/features/bank/records';
import { isExpense } from '@/core/features/bank/sides';
import { incomeTitle } from '@/core/features/income/records';
import { expenseTitle } from '@/core/features/spending/records';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** Asks whether an entry that the user made is money that a statement has brought in too. */
export function DoubleNotice({ typed, rows }: Double): ReactElement {
  const today = useToday();
  const money = useMoney();
  const title = isExpense(typed) ? expenseTitle(typed) : incomeTitle(typed);
  const lineOf = (row: BankRow): string =>
    `${money(row.amountCents)} ${row.direction === 'debit' ? 'at' : 'from'} ${row.merchant} on ${shortDate(row.date, today)}`;
  // Two equal fares on one day are one choice.
  const choices = [...new Map([...rows].reverse().map((row) => [lineOf(row), row]))].reverse();
  const only = choices.length === 1 ? choices[0] : undefined;

  const join = async (row: BankRow): Promise<void> => {
    if (await act('bank.answerDouble', { id: typed.id, sameAs: row.id })) showToast('It now counts once.');
  };

  return (
    <Notice
      testID="counted-twice"
      icon="copy-outline"
      title="Is this counted twice?"
      body={`You logged ${money(typed.amountCents)} as “${title}” on ${shortDate(typed.date, today)}. ${
        only ? `Your bank also shows ${only[0]}.` : 'Is it one of these from your bank?'
      }`}
    >
      {choices.map(([line, row]) => (
        <Button
          key={row.id}
          small
          kind={only ? 'primary' : 'secondary'}
          label={only ? 'Count it once' : line}
          onPress={() => void join(row)}
        />
      ))}
      <Button
        small
        kind="secondary"
        label={only ? 'Keep both' : 'None of these'}
        onPress={() => void act('bank.answerDouble', { sameAs: null, id: typed.id })}
      />
    </Notice>
  );
}
