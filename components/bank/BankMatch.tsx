import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { Column } from '@/components/ui/Layout';
import { Footnote, Notice } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { doubleOf } from '@/core/features/bank/doubles';
import { accountTitle, bankRowOf } from '@/core/features/bank/figures';
import type { Id } from '@/core/basics/ids';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { DoubleNotice } from './DoubleNotice';

/** Says how an expense or income is tied to the bank. */
export function BankMatch({ entryId }: { entryId: Id }): ReactElement | null {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const double = doubleOf(ledger, entryId);
  if (double) return <DoubleNotice {...double} />;

  const row = bankRowOf(ledger, entryId);
  const account = row && ledger.get('bankAccounts', row.accountId);
  if (!row || !account) return null;

  if (row.outcome !== 'joined') {
    const pending = row.pending ? ' It’s still pending, so the amount can change.' : '';
    const uncount = async (): Promise<void> => {
      const agreed = await confirm({
        title: 'Was this your own money moving?',
        body: `Money sent to ${row.merchant} won’t count as spending, now or later. You can change that under Bank, Not counted.`,
        yes: 'Don’t count it',
      });
      if (agreed && (await act('bank.answerTransfer', { rowIds: [row.id], treatAs: 'counted' }))) goBack();
    };
    return (
      <Column gap="xs">
        <Footnote icon="business-outline">{`From ${account.bankName}, ${accountTitle(account)}.${pending}`}</Footnote>
        {row.direction === 'debit' && (
          <Button small kind="quiet" label="It was a transfer, not spending" onPress={() => void uncount()} />
        )}
      </Column>
    );
  }

  const separate = async (): Promise<void> => {
    const isDebit = row.direction === 'debit';
    const agreed = await confirm({
      title: 'Count them as two?',
      body: isDebit
        ? 'This expense stays, and your bank’s charge is added as another one.'
        : 'This income stays, and you’ll be asked where your bank’s deposit should go.',
      yes: 'Count as two',
    });
    if (agreed && (await act('bank.separate', { id: row.id }))) showToast('Separated.');
  };

  return (
    <Notice
      icon="link-outline"
      title="Matched with your bank"
      body={`${accountTitle(account)} shows ${row.merchant} for ${money(row.amountCents)} on ${shortDate(row.date, today)}, so it only counts once.`}
    >
      <Button small kind="secondary" label="Separate them" onPress={() => void separate()} />
    </Notice>
  );
}
