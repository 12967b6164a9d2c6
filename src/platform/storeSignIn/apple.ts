import type { AppleSignIn } from './types';

/** Apple's sheet exists on iOS alone. */
export const apple: AppleSignIn | null = null;
