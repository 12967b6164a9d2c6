import type { ReactElement } from 'react';
import { BucketBadge } from '@/components/buckets/bucketLook';
import type { Option } from '@/components/ui/Chips';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Text';
import type { PaceStatus } from '@/core/features/goals/pace';
import { GOAL_ICONS, type GoalIcon } from '@/core/features/goals/records';

export const GOAL_LOOKS: Record<GoalIcon, { label: string; icon: IconName }> = {
  star: { label: 'Star', icon: 'star-outline' },
  car: { label: 'Car', icon: 'car-sport-outline' },
  phone: { label: 'Phone', icon: 'phone-portrait-outline' },
  laptop: { label: 'Laptop', icon: 'laptop-outline' },
  travel: { label: 'Travel', icon: 'airplane-outline' },
  school: { label: 'School', icon: 'school-outline' },
  music: { label: 'Music', icon: 'headset-outline' },
  games: { label: 'Games', icon: 'game-controller-outline' },
  clothes: { label: 'Clothes', icon: 'shirt-outline' },
  tickets: { label: 'Tickets', icon: 'ticket-outline' },
  gift: { label: 'Gift', icon: 'gift-outline' },
  home: { label: 'Home', icon: 'home-outline' },
};

export const GOAL_ICON_OPTIONS: Option<GoalIcon>[] = GOAL_ICONS.map((value) => ({
  value,
  ...GOAL_LOOKS[value],
}));

export const PACE_LOOKS: Record<PaceStatus, { icon: IconName; tone: Tone }> = {
  just_started: { icon: 'sparkles-outline', tone: 'link' },
  on_pace: { icon: 'checkmark-circle-outline', tone: 'good' },
  behind: { icon: 'hourglass-outline', tone: 'link' },
  no_date: { icon: 'infinite-outline', tone: 'muted' },
  due_today: { icon: 'today-outline', tone: 'link' },
  overdue: { icon: 'calendar-outline', tone: 'link' },
};

export function GoalBadge({ icon }: { icon: GoalIcon }): ReactElement {
  return <BucketBadge bucket="goals" name={GOAL_LOOKS[icon].icon} />;
}
