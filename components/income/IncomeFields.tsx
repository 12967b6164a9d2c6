import type { ReactElement, ReactNode } from 'react';
import { SplitBar } from '@/components/buckets/SplitBar';
import { typedCents } from '@/components/forms/typedCents';
import type { Form } from '@/components/forms/useForm';
import { Card } from '@/components/ui/Card';
import { ChipField, optionsOf, SegmentField } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Layout';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { type Bucket, BUCKET_NAMES, BUCKETS, perBucket } from '@/core/features/buckets/buckets';
import { allTo, type Split, splitAmount } from '@/core/features/buckets/split';
import { INCOME_KIND_NAMES, INCOME_KINDS, type IncomeKind } from '@/core/features/income/records';
import { formatMoney } from '@/core/basics/money/formatMoney';
import type { PaydayPreview } from '@/core/features/period/paydayPreview';
import type { Day } from '@/core/basics/time/day';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import { useToday } from '@/src/store/today';

export interface IncomeValues {
  amountCents: string;
  kind: IncomeKind;
  /** Undefined until typed in, while the usual source stands in. */
  source: string | undefined;
  /** Undefined means today, even if midnight passes with the form open. */
  date: Day | undefined;
  returnedTo: Bucket | null;
}

interface IncomeFieldsProps {
  form: Form<IncomeValues>;
  split: Split;
  onSubmit: () => unknown;
  autoFocus?: boolean;
  usualSource?: string;
  /** Shortcuts under the amount. */
  offers?: ReactNode;
  payday?: Omit<PaydayPreview, 'keepable'>;
  /** Goes under the preview. */
  children?: ReactNode;
}

const KIND_OPTIONS = optionsOf(INCOME_KINDS, INCOME_KIND_NAMES);
const REFUND_OPTIONS = [
  { value: null, label: 'Split it up' },
  ...BUCKETS.map((value) => ({ value, label: `Back to ${BUCKET_NAMES[value]}` })),
];
const SOURCE_EXAMPLES: Record<IncomeKind, string> = {
  paycheck: 'Your job',
  gift: 'Who it’s from',
  side_gig: 'Babysitting, mowing…',
  refund: 'Who paid you back',
};

export function IncomeFields({
  form,
  split,
  onSubmit,
  autoFocus,
  usualSource = '',
  offers,
  payday,
  children,
}: IncomeFieldsProps): ReactElement {
  const today = useToday();
  const { amountCents, kind, source, date, returnedTo } = form.values;
  const shownSplit = kind === 'refund' && returnedTo ? allTo(returnedTo) : split;
  const shares = splitAmount(typedCents(amountCents), shownSplit);
  return (
    <>
      <Column>
        <MoneyField
          testID="amount"
          label={kind === 'paycheck' ? 'How much did you take home?' : 'How much did you get?'}
          large
          autoFocus={autoFocus}
          onSubmitEditing={onSubmit}
          {...form.field('amountCents')}
        />
        {offers}
        <Card>
          <SplitBar split={shownSplit} amounts={perBucket((bucket) => formatMoney(shares[bucket]))} />
        </Card>
      </Column>
      {children}
      <SegmentField label="Type" options={KIND_OPTIONS} {...form.field('kind')} />
      {kind === 'refund' && (
        <ChipField label="Where does it go?" options={REFUND_OPTIONS} {...form.field('returnedTo')} />
      )}
      <TextField
        label="From (optional)"
        icon="briefcase-outline"
        placeholder={SOURCE_EXAMPLES[kind]}
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
        {...form.field('source')}
        value={source ?? usualSource}
      />
      <DateField
        label="Date"
        today={today}
        likely={payday?.missed}
        hint={payday?.next ? `That makes your next payday ${weekdayDate(payday.next, today)}.` : undefined}
        {...form.field('date')}
        value={date ?? today}
      />
    </>
  );
}
