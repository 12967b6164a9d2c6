import { Refused } from '@/core/basics/commands/command';

/** For work that no one asked for, and that is tried again later. A bug is still thrown. */
export function ignoreRefusal(error: unknown): void {
  if (!(error instanceof Refused)) throw error;
}
