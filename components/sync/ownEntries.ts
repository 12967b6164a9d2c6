import { isAutomatic } from '@/core/whole/commands/automatic';
import type { OutboxEntry } from '@/src/sync/outbox';

/** The entries that the user made, which are the ones they would count. */
export const ownEntries = (entries: OutboxEntry[]): OutboxEntry[] =>
  entries.filter(({ command }) => !isAutomatic(command));

/** Those of them that wait because the device's clock was wrong. */
export const heldEntries = (entries: OutboxEntry[]): OutboxEntry[] =>
  ownEntries(entries.filter(({ likelyAt }) => likelyAt));
