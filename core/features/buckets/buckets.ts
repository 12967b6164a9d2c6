export const BUCKETS = ['spend', 'save', 'invest', 'goals'] as const;
export type Bucket = (typeof BUCKETS)[number];
export type PerBucket<Value = number> = Record<Bucket, Value>;

export const BUCKET_NAMES: PerBucket<string> = {
  spend: 'Spend',
  save: 'Save',
  invest: 'Invest',
  goals: 'Goals',
};

export function perBucket<Value>(valueOf: (bucket: Bucket) => Value): PerBucket<Value> {
  return {
    spend: valueOf('spend'),
    save: valueOf('save'),
    invest: valueOf('invest'),
    goals: valueOf('goals'),
  };
}

export function totalOf(values: PerBucket): number {
  return values.spend + values.save + values.invest + values.goals;
}

export function isBucket(value: unknown): value is Bucket {
  return BUCKETS.includes(value as Bucket);
}
