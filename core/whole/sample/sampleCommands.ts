import { billSample } from '@/core/features/bills/sample';
import { gameSample } from '@/core/features/game/sample';
import { goalSample } from '@/core/features/goals/sample';
import { nameId } from '@/core/basics/ids';
import { rothSample } from '@/core/features/roth/sample';
import type { Command } from '@/core/basics/sync/protocol';
import { tabSample } from '@/core/features/tabs/sample';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day } from '@/core/basics/time/day';
import { everydaySample } from './everyday';
import type { Story } from './story';

/** Three months in the life of a made-up teen, ending today. */
export function sampleCommands(today: Day): Command[] {
  const told: Command[] = [];
  const story: Story = {
    today,
    daysAgo: (count) => addDays(today, -count),
    id: (...name) => nameId('sample', ...name),
    on(day, name, args) {
      // Before the day begins in any time zone, so that the user's own entries list as newer.
      const at = new Date(Date.parse(addDays(day, -1)) + told.length * 1000).toISOString();
      told.push({ id: nameId('sample command', told.length), name, args, at, day });
    },
  };
  for (const tell of [everydaySample, billSample, goalSample, rothSample, tabSample, gameSample]) tell(story);
  return told.sort((a, b) => compareText(a.at, b.at));
}
