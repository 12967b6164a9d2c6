import type { Command } from '@/core/basics/sync/protocol';
import type { CommandName } from './registry';

const SENT_BY_THE_APP: CommandName[] = ['badges.claim', 'celebration.markPlayed', 'roommateBill.catchUp'];

/** Sent by the app itself, so the user would not know it as an entry of theirs. */
export const isAutomatic = ({ name }: Command): boolean => SENT_BY_THE_APP.includes(name as CommandName);
