import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { type Bucket, BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';

const OTHERS = BUCKETS.filter((bucket) => bucket !== 'spend');

export function AccountPicker({
  value,
  onChange,
}: {
  value: Bucket[];
  onChange: (held: Bucket[]) => void;
}): ReactElement {
  const toggle = (picked: Bucket): void =>
    onChange(OTHERS.filter((bucket) => value.includes(bucket) !== (bucket === picked)));
  return (
    <Field label="Do you keep other buckets in this account?">
      <Row wrap gap="sm">
        {OTHERS.map((bucket) => (
          <Chip
            key={bucket}
            label={BUCKET_NAMES[bucket]}
            role="checkbox"
            aria-checked={value.includes(bucket)}
            chosen={value.includes(bucket)}
            onPress={() => toggle(bucket)}
          />
        ))}
      </Row>
    </Field>
  );
}
