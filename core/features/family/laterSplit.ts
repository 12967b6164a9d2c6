import type { CommandContext } from '@/core/basics/commands/command';
import type { Instant } from '@/core/basics/time/day';
import { formatSplit, type Split, splitOf } from '@/core/features/buckets/split';
import { tell } from './tell';

/**
 * Whether the split was changed again while this choice was on its way. If a parent did it, the teen is told
 * what became of their choice. A choice made while looking at the current split (`seen`) is the later one,
 * whatever the device's clock says.
 */
export function yieldsToLaterSplit(context: CommandContext, choice: Split, seen?: Instant): boolean {
  const setting = context.get('splitSettings', context.userId);
  if (!setting || setting.updatedAt <= context.at || setting.updatedAt === seen) return false;
  const after = splitOf(setting);
  const news = context.where('familyNews', 'fromId', setting.setBy).find(({ kind }) => kind === 'split');
  if (news && formatSplit(choice) !== formatSplit(after)) {
    const parent = { id: news.fromId, name: news.fromName };
    tell(context, parent, 'split', { change: { before: choice, after }, sentAt: setting.updatedAt });
  }
  return true;
}
