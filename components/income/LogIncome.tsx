import { type ReactElement, useState } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { typedCents } from '@/components/forms/typedCents';
import { readAmount, useForm } from '@/components/forms/useForm';
import { celebrateIncome } from '@/components/game/celebrateIncome';
import { confirm } from '@/components/ui/Confirm';
import { ListCard } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import { splitAmount } from '@/core/features/buckets/split';
import { refuse } from '@/core/basics/commands/command';
import { isLoggedAlready, recentIncomes } from '@/core/features/income/incomes';
import type { IncomeKind } from '@/core/features/income/records';
import type { CarryAnswer } from '@/core/features/period/carryChoices';
import { carryPreview } from '@/core/features/period/carryPreview';
import { paydayPreview } from '@/core/features/period/paydayPreview';
import { chosenFor } from '@/core/features/period/periods';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { isInRange } from '@/core/basics/time/day';
import { shortDate, weekdayDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useMoney, useSplit } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { CarryField } from './CarryField';
import { IncomeFields, type IncomeValues } from './IncomeFields';
import { RecentIncomeChips } from './RecentIncomeChips';

export function LogIncome({ kind }: { kind: IncomeKind }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const split = useSplit();
  const money = useMoney();
  // Made once, so a second tap on Save names the same row.
  const [id] = useState(newId);
  const [picked, setPicked] = useState<CarryAnswer>({});
  const [keepsPayday, setKeepsPayday] = useState(false);
  const form = useForm<IncomeValues>({
    amountCents: '',
    kind,
    source: undefined,
    date: undefined,
    returnedTo: null,
  });

  const isPaycheck = form.values.kind === 'paycheck';
  const returnedTo = form.values.kind === 'refund' && form.values.returnedTo;
  const date = form.values.date ?? today;
  const recent = recentIncomes(ledger, isPaycheck, 2);
  const usualSource = isPaycheck ? recent[0]?.source : undefined;
  const carry = isPaycheck && isInRange(date) ? carryPreview(ledger, date) : null;
  const answer = { ...carry?.answer, ...picked };
  const typed = typedCents(form.values.amountCents);
  const payday = isPaycheck ? paydayPreview(ledger, today, date) : undefined;
  const keptPayday = keepsPayday ? payday?.keepable : null;
  const nextPayday = keptPayday ?? payday?.next ?? null;

  const save = form.submit(async (values) => {
    const amountCents = readAmount(values.amountCents);
    const income = { ...values, id, amountCents, date, source: values.source ?? usualSource ?? '' };
    const again = {
      title: 'Log it a second time?',
      body: `You already logged this ${money(amountCents)} for ${shortDate(date, today)}.`,
      yes: 'Yes, I got it twice',
    };
    if (isLoggedAlready(ledger, income) && !(await confirm(again))) {
      refuse('amountCents', 'This one is already logged, so it wasn’t added.');
    }
    await run('income.log', { ...income, ...answer, split });
    if (keptPayday) await run('period.correctPayday', { lastPaidOn: date, date: keptPayday });
    if (returnedTo) showToast(`${money(amountCents)} is back in ${BUCKET_NAMES[returnedTo]}.`);
    else celebrateIncome(id);
    router.popTo('/');
  });

  return (
    <FormScreen
      title={isPaycheck ? 'Log paycheck' : 'Extra Money'}
      form={form}
      submitLabel={returnedTo ? 'Save refund' : 'Save and split'}
      onSubmit={save}
    >
      <IncomeFields
        form={form}
        split={split}
        onSubmit={save}
        autoFocus
        usualSource={usualSource}
        offers={<RecentIncomeChips incomes={recent} onPick={form.set} />}
        payday={payday && { ...payday, next: nextPayday }}
      >
        {carry && (
          <CarryField
            cents={carry.cents}
            payday={date}
            unlogged={{ shares: splitAmount(typed, split), nextPayday }}
            quiet={typed === 0}
            chosen={chosenFor(carry.cents, answer)}
            onAnswer={(next) => setPicked({ ...picked, ...next })}
          />
        )}
        {carry && carry.spentThatDayCents > 0 && (
          <Footnote>{`The ${money(carry.spentThatDayCents)} you spent on payday comes out of this paycheck.`}</Footnote>
        )}
        {carry && carry.cents > 0 && safeToSpend(ledger, today).bills.length > 0 && (
          <Footnote>Bills that are still unpaid come out of this paycheck.</Footnote>
        )}
      </IncomeFields>
      {payday?.keepable && (
        <ListCard>
          <SwitchRow
            icon="calendar-outline"
            label={`Keep ${weekdayDate(payday.keepable, today)} as payday`}
            hint="If this is from a second job"
            value={keepsPayday}
            onChange={setKeepsPayday}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}
