import type { CommandName } from '@/core/whole/commands/registry';
import type { OutboxEntry } from '@/src/sync/outbox';

const SENT_BY_THE_APP: CommandName[] = ['badges.claim', 'celebration.markPlayed', 'roommateBill.catchUp'];

/** The entries that the user made, which are the ones they would count. */
export const ownEntries = (entries: OutboxEntry[]): OutboxEntry[] =>
  entries.filter(({ command }) => !SENT_BY_THE_APP.includes(command.name as CommandName));
