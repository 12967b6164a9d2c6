import { z } from 'zod';
import { BUCKETS } from './buckets';

export const bucketField = z.enum(BUCKETS, 'Pick a bucket.');
