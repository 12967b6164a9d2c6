import type { ReactElement } from 'react';
import { SegmentField } from '@/components/ui/Chips';
import { yearlySaving } from '@/core/features/plans/choices';
import type { Product } from '@/core/features/plans/products';
import type { Offer } from '@/core/features/plans/protocol';

interface PeriodChoiceProps {
  offers: Offer[];
  chosen: Product;
  onChoose: (product: Product) => void;
}

/** Nothing when the store sells only one length. */
export function PeriodChoice({ offers, chosen, onChoose }: PeriodChoiceProps): ReactElement | null {
  if (offers.every(({ period }) => period === chosen.period)) return null;
  const saving = yearlySaving(offers, chosen.plan);
  return (
    <SegmentField<Product['period']>
      label="How often you pay"
      hideLabel
      options={[
        { value: 'month', label: 'Monthly' },
        { value: 'year', label: saving ? `Yearly, save ${saving}%` : 'Yearly' },
      ]}
      value={chosen.period}
      onChange={(period) => onChoose({ plan: chosen.plan, period })}
    />
  );
}
