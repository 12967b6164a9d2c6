import type { PerBucket } from '@/core/features/buckets/buckets';

/** Paint for pictures, the same in both themes. Text never takes these colours. */
export const GOLD = { deep: '#C98A1B', face: '#F6C453' } as const;

/** Each bucket's hue, brightened for coins and confetti. */
export const BRIGHT: PerBucket<string> = {
  spend: '#F09A56',
  save: '#5DBB86',
  invest: '#6C9FE8',
  goals: '#B583D6',
};

/** Words and icons on any of the paints above. */
export const ON_BRIGHT = '#20142A';
