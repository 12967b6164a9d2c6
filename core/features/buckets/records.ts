import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day, Instant } from '@/core/basics/time/day';
import type { Bucket } from './buckets';

/** Money moved between buckets. With no `fromBucket` it is a starting balance or a balance check's correction. Never income. */
export interface Transfer {
  id: Id;
  fromBucket: Bucket | null;
  toBucket: Bucket;
  amountCents: Cents;
  date: Day;
  createdAt: Instant;
}

export interface BucketTables {
  transfers: Transfer;
}
