import {
  isEligibleForAgeFeaturesAsync,
  requestAgeRangeAsync,
  requestAgeSignalsAccessAsync,
} from 'expo-age-range';
import { refuse } from '@/core/basics/commands/command';

const LEAST_AGE = 13;

const TOO_YOUNG = `You need to be ${LEAST_AGE} or older to use Teen Budget Planner.`;
const NOT_SHARED = 'Where you live, we have to check your age range first. Allow that, then try again.';
const NOT_VERIFIED =
  'Where you live, Google Play has to confirm your age first. Open the Play Store, then try again.';

/**
 * Refuses someone whom their store puts under 13, before anything about them is sent. The range is not kept.
 * A store that has no answer, as on an older phone or in a browser, stops no one.
 */
export async function checkAge(): Promise<void> {
  const appleRequires = await isEligibleForAgeFeaturesAsync().catch(() => null);
  const googleStatus = await requestAgeSignalsAccessAsync().catch(() => null);
  if (googleStatus === 'VERIFICATION_REQUIRED') refuse(null, NOT_VERIFIED);
  if (!appleRequires && googleStatus !== 'SHARED') return;
  const { upperBound } = await requestAgeRangeAsync({ threshold1: LEAST_AGE }).catch(() =>
    refuse(null, NOT_SHARED),
  );
  if ((upperBound ?? LEAST_AGE) < LEAST_AGE) refuse(null, TOO_YOUNG);
}
