import type { ReactElement } from 'react';
import { BUCKET_ICONS } from '@/components/buckets/bucketLook';
import { SplitBar } from '@/components/buckets/SplitBar';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';
import { type Bucket, BUCKET_NAMES } from '@/core/features/buckets/buckets';
import type { Split } from '@/core/features/buckets/split';
import type { Destination } from '@/core/features/tabs/repayments';

interface DestinationFieldProps extends FieldProps<Destination> {
  /** The bucket that paid. */
  bucket: Bucket;
  split: Split;
}

export function DestinationField({
  bucket,
  split,
  value,
  onChange,
  ...frame
}: DestinationFieldProps): ReactElement {
  const choice = (destination: Destination) => ({
    chosen: value === destination,
    onPress: () => onChange(destination),
  });
  return (
    <Field {...frame}>
      <Column gap="sm" role="radiogroup" aria-label={frame.label}>
        <OptionCard
          icon="checkmark-outline"
          title="Just record it"
          caption="Your buckets stay as they are"
          {...choice('nowhere')}
        />
        {[...new Set([bucket, 'spend'] as const)].map((each) => (
          <OptionCard
            key={each}
            icon={BUCKET_ICONS[each]}
            title={`Back to ${BUCKET_NAMES[each]}`}
            caption={each === bucket ? 'Refill the bucket that paid' : 'Add it to what’s safe to spend'}
            {...choice(each)}
          />
        ))}
        <OptionCard
          icon="sparkles-outline"
          title="Split as Extra Money"
          caption="Send it through all four buckets"
          {...choice('split')}
        >
          {value === 'split' && <SplitBar split={split} />}
        </OptionCard>
      </Column>
    </Field>
  );
}
