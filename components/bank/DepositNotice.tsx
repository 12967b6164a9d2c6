import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { celebrateIncome } from '@/components/game/celebrateIncome';
import { depositTerms } from '@/components/income/depositTerms';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { depositIncomeId } from '@/core/features/bank/deposits';
import { loggedFor } from '@/core/features/bank/doubles';
import { debtorIn } from '@/core/features/bank/figures';
import { type BankRow, isFoundPaycheck } from '@/core/features/bank/records';
import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import { splitAmount } from '@/core/features/buckets/split';
import { type IncomeKind, incomeTitle } from '@/core/features/income/records';
import { bucketThatPaid } from '@/core/features/tabs/bucketThatPaid';
import type { Person } from '@/core/features/tabs/records';
import { friendlyDate, shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney, useSplit } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** Money that reached the bank and counts in no figure until the user says what it is. */
export function DepositNotice({ deposit }: { deposit: BankRow }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const split = useSplit();
  const money = useMoney();
  const { id, amountCents, date, merchant } = deposit;

  const place = async (kind: IncomeKind): Promise<void> => {
    const terms = kind === 'paycheck' ? await depositTerms(ledger, deposit) : {};
    if (!(await act('bank.placeDeposit', { id, kind, split, ...terms }))) return;
    if (kind === 'refund') showToast('Added to Spend.');
    else celebrateIncome(depositIncomeId(deposit));
  };
  const repay = async (person: Person): Promise<void> => {
    const bucket = bucketThatPaid(ledger, person) ?? 'spend';
    if (!(await act('bank.placeRepayment', { id, personId: person.id, bucket, split }))) return;
    showToast(`Taken off ${person.name}’s tab and added to ${BUCKET_NAMES[bucket]}.`);
  };
  const leaveOut = async (): Promise<void> => {
    if (!(await act('bank.leaveOut', { id, leftOut: true }))) return;
    showToast('Left out of your buckets.', () => act('bank.leaveOut', { id, leftOut: false }));
  };

  const [twin] = loggedFor(ledger, deposit);
  const debtor = twin ? undefined : debtorIn(ledger, deposit);
  const isPay = isFoundPaycheck(deposit);
  const question = twin
    ? `You logged ${money(twin.amountCents)} on ${shortDate(twin.date, today)} as “${incomeTitle(twin)}”. Is this that money?`
    : isPay
      ? `It isn’t in Safe to Spend yet. Split it to add ${money(splitAmount(amountCents, split).spend)}.`
      : 'Where should it go?';
  const mainKind = twin || debtor ? 'secondary' : 'primary';

  return (
    <Notice
      testID={isPay ? 'found-paycheck' : 'found-deposit'}
      icon={isPay ? 'cash-outline' : 'arrow-down-outline'}
      title={isPay ? `Your ${money(amountCents)} paycheck is in` : `${money(amountCents)} came in`}
      body={`${friendlyDate(date, today)}, from ${merchant}. ${question}`}
    >
      {twin && <Button small label="Same money" onPress={() => void act('bank.joinDeposit', { id })} />}
      {debtor && <Button small label={`${debtor.name} paid me back`} onPress={() => void repay(debtor)} />}
      {isPay ? (
        <>
          <Button
            small
            kind={mainKind}
            label={twin ? 'It’s another paycheck' : 'Split it'}
            onPress={() => void place('paycheck')}
          />
          <Button
            small
            kind="secondary"
            label="Not a paycheck"
            onPress={() => void act('bank.notPaycheck', { id })}
          />
        </>
      ) : (
        <>
          <Button small kind={mainKind} label="Split as Extra Money" onPress={() => void place('gift')} />
          <Button small kind="secondary" label="Back to Spend" onPress={() => void place('refund')} />
          <Button small kind="secondary" label="It’s a paycheck" onPress={() => void place('paycheck')} />
          <Button small kind="secondary" label="Leave it out" onPress={() => void leaveOut()} />
        </>
      )}
    </Notice>
  );
}
