import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { readAmount, useForm } from '@/components/forms/useForm';
import { celebrateIncome } from '@/components/game/celebrateIncome';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { Footnote } from '@/components/ui/Notice';
import { recentIncomes } from '@/core/income/incomes';
import { type IncomeKind, incomeTitle } from '@/core/income/records';
import { formatForInput, formatMoneyShort } from '@/core/money/formatMoney';
import type { CarryAnswer } from '@/core/period/carryChoices';
import { carryPreview } from '@/core/period/carryPreview';
import { chosenFor } from '@/core/period/periods';
import { isInRange } from '@/core/time/day';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useMoney, useSplit } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { CarryField } from './CarryField';
import { IncomeFields, type IncomeValues } from './IncomeFields';

export function LogIncome({ kind }: { kind: IncomeKind }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const split = useSplit();
  const money = useMoney();
  // Made once, so a second tap on Save names the same row.
  const [id] = useState(newId);
  const [picked, setPicked] = useState<CarryAnswer>({});
  const form = useForm<IncomeValues>({
    amountCents: '',
    kind,
    source: undefined,
    date: undefined,
    returnedTo: null,
  });

  const isPaycheck = form.values.kind === 'paycheck';
  const date = form.values.date ?? today;
  const recent = recentIncomes(ledger, isPaycheck, 2);
  const usualSource = isPaycheck ? recent[0]?.source : undefined;
  const carry = isPaycheck && isInRange(date) ? carryPreview(ledger, date) : null;
  const answer = { ...carry?.answer, ...picked };

  const save = form.submit(async (values) => {
    const source = values.source ?? usualSource ?? '';
    await run('income.log', {
      ...values,
      ...answer,
      id,
      amountCents: readAmount(values.amountCents),
      date,
      source,
      split,
    });
    celebrateIncome(id);
    router.dismissTo('/');
  });

  const offers = recent.length > 0 && (
    <Row wrap gap="sm">
      {recent.map((income) => (
        <Chip
          key={income.id}
          icon="repeat-outline"
          label={`${money(income.amountCents, formatMoneyShort)} · ${incomeTitle(income)}`}
          onPress={() =>
            form.set({
              amountCents: formatForInput(income.amountCents),
              source: income.source,
              kind: income.kind,
            })
          }
        />
      ))}
    </Row>
  );

  return (
    <FormScreen
      title={isPaycheck ? 'Log paycheck' : 'Extra Money'}
      form={form}
      submitLabel={form.values.kind === 'refund' && form.values.returnedTo ? 'Save refund' : 'Save and split'}
      onSubmit={save}
    >
      <IncomeFields
        form={form}
        split={split}
        onSubmit={save}
        autoFocus
        usualSource={usualSource}
        offers={offers}
      >
        {carry && (
          <CarryField
            cents={carry.cents}
            chosen={chosenFor(carry.cents, answer)}
            onAnswer={(next) => setPicked({ ...picked, ...next })}
          />
        )}
        {carry && carry.cents > 0 && ledger.all('bills').length > 0 && (
          <Footnote>Bills that are unpaid, or paid on payday, come out of this paycheck.</Footnote>
        )}
      </IncomeFields>
    </FormScreen>
  );
}
