import type { ReactElement } from 'react';
import { type Form, readAmount } from '@/components/forms/useForm';
import { DateField } from '@/components/ui/DateField';
import { MoneyField } from '@/components/ui/TextField';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import type { PayFrequency } from '@/core/features/jobs/schedule';
import { useToday } from '@/src/store/today';

export interface StartValues {
  spendCents: string;
  saveCents: string;
  nextPayday: Day | null;
  payFrequency: PayFrequency;
}

/** Whatever is left blank is skipped. Call it inside `form.submit`. */
export function readStart(values: StartValues): { spendCents?: Cents; saveCents?: Cents; nextPayday?: Day } {
  const read = (field: 'spendCents' | 'saveCents'): Cents | undefined =>
    values[field].trim() ? readAmount(values[field], field, { allowZero: true }) : undefined;
  const nextPayday = (values.payFrequency !== 'varies' && values.nextPayday) || undefined;
  return { spendCents: read('spendCents'), saveCents: read('saveCents'), nextPayday };
}

export function StartingPoint({ form }: { form: Pick<Form<StartValues>, 'field' | 'values'> }): ReactElement {
  const today = useToday();
  return (
    <>
      <MoneyField large testID="spend-now" label="Money you can spend now" {...form.field('spendCents')} />
      <MoneyField testID="savings-now" label="Savings" hint="It goes in Save." {...form.field('saveCents')} />
      {form.values.payFrequency !== 'varies' && (
        <DateField label="Next payday" range="future" today={today} {...form.field('nextPayday')} />
      )}
    </>
  );
}
