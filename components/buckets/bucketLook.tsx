import type { ReactElement } from 'react';
import { type ChoiceProps, SegmentField } from '@/components/ui/Chips';
import { IconBadge, type IconBadgeProps, type IconName } from '@/components/ui/Icon';
import { type Bucket, BUCKET_NAMES, BUCKETS, type PerBucket } from '@/core/features/buckets/buckets';
import { useColors } from '@/src/theme/theme';

export const BUCKET_ICONS: PerBucket<IconName> = {
  spend: 'cart-outline',
  save: 'shield-checkmark-outline',
  invest: 'trending-up-outline',
  goals: 'flag-outline',
};

export const BUCKET_PURPOSES: PerBucket<string> = {
  spend: 'For everyday life',
  save: 'For surprises',
  invest: 'For future you',
  goals: 'For things you want',
};

/** A badge in a bucket's colours, with its own icon unless given another. */
export function BucketBadge({
  bucket,
  ...badge
}: { bucket: Bucket } & Partial<IconBadgeProps>): ReactElement {
  return <IconBadge name={BUCKET_ICONS[bucket]} {...useColors().buckets[bucket]} {...badge} />;
}

export function BucketField({
  buckets = BUCKETS,
  ...field
}: Omit<ChoiceProps<Bucket>, 'options'> & { buckets?: readonly Bucket[] }): ReactElement {
  const colors = useColors();
  const options = buckets.map((value) => ({
    value,
    label: BUCKET_NAMES[value],
    color: colors.buckets[value].ink,
  }));
  return <SegmentField options={options} {...field} />;
}
