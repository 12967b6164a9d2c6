import type { Id } from '@/core/basics/ids';
import type { Instant } from '@/core/basics/time/day';

/** Names one import, in each of its batches and in its Undo. */
export interface ImportName {
  importId: Id;
  startedAt: Instant;
}

/** What marks the rows of an import. Later imports sort after earlier ones. */
export const fileFeed = ({ importId, startedAt }: ImportName): string => `file ${startedAt} ${importId}`;

export const isFileFeed = (feed: string): boolean => feed.startsWith('file ');

export function importNamed(feed: string): ImportName {
  const [, startedAt = '', importId = ''] = feed.split(' ');
  return { importId, startedAt };
}

/** Keeps a command well inside the limits on its size and on the rows that it touches. */
export const LINES_PER_COMMAND = 75;
export const MOST_BILLS = 100;

export const inBatches = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / LINES_PER_COMMAND) }, (_, batch) =>
    items.slice(batch * LINES_PER_COMMAND, (batch + 1) * LINES_PER_COMMAND),
  );
