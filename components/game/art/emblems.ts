import type { BadgeCode } from '@/core/features/game/catalogue';

const FLAME =
  'M12 2.5c1 4 6.5 6.5 6.5 12a6.5 6.5 0 0 1-13 0c0-2 .8-3.6 2-5 .5 1.3 1.2 2 2.2 2.3C9.3 8.5 10 5 12 2.5z';
const GIFT =
  'M3.5 8h17v4h-17zM5 12v8.5h14V12M12 8v12.5M12 8C7 8 6.5 3.5 9 3.5S12 8 12 8s.5-4.5 3-4.5S17 8 12 8';
const TICK = 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0M8 12.3l2.7 2.7L16 9.5';
const SUMMIT = 'M2.5 20.5L12 9.5l9.5 11zM12 9.5v-7M12 3h5.5L16 4.8l1.5 1.8H12';
export const TROPHY =
  'M7 3.5h10V10a5 5 0 0 1-10 0zM7 5.5H3.5c0 3.5 1.5 5 3.7 5.5M17 5.5h3.5c0 3.5-1.5 5-3.7 5.5M12 15v5M8 20.5h8';

/** A line drawing on a 24-point grid for each badge, and the words on its ribbon, if it has one. */
export const EMBLEMS: Record<BadgeCode, [path: string, ribbon?: string]> = {
  first_paycheck: ['M2.5 6h19v12h-19zM6.5 12l2.3 2.3L13 10M16 10.5h2.5M16 14h2.5'],
  streak_4: [FLAME, '4'],
  streak_12: [FLAME, '12'],
  streak_26: [FLAME, '26'],
  streak_52: [FLAME, '52'],
  same_day: ['M13.5 2.5L5 13.5h6l-.5 8L19 10.5h-6z'],
  same_day_5: ['M4 13a8 8 0 1 0 16 0 8 8 0 1 0-16 0M12 8.5V13l3 2M9.5 2h5', '×5'],
  paydays_10: ['M4 5.5h16V20H4zM4 10h16M8 3v4M16 3v4M9 15l2 2 4-4', '10'],
  comeback: ['M2.5 18h19M7 18a5 5 0 0 1 10 0M12 9.5V3.5M9.5 6L12 3.5 14.5 6M4 10.5l1.8 1.8M20 10.5l-1.8 1.8'],
  check_in_7: [TICK, '7'],
  check_in_30: ['M2 12.5h4.5L9 5l5 14 2.5-6.5H22', '30'],
  check_in_100: ['M5 19C4 9 10 4 20 4c0 10-4 16-13 14M3.5 21L14 10.5', '100'],
  challenge_1: [SUMMIT],
  challenge_5: [SUMMIT, '×5'],
  challenge_kinds: ['M12 2.5l2.9 6.2 6.6.8-4.9 4.6 1.3 6.7L12 17.5l-5.9 3.3 1.3-6.7-4.9-4.6 6.6-.8z'],
  within_spend: [
    'M6 3h12M6 21h12M7.5 3c0 6 4.5 6.5 4.5 9s-4.5 3-4.5 9M16.5 3c0 6-4.5 6.5-4.5 9s4.5 3 4.5 9M10 18.5h4',
  ],
  within_spend_6: [
    'M12 3.5v17M8 20.5h8M5 6.5h14M5 6.5L2 14a3.3 3.3 0 0 0 6 0zM19 6.5L16 14a3.3 3.3 0 0 0 6 0z',
    '×6',
  ],
  first_tab: ['M5.5 3h13v18l-3.25-2L12 21l-3.25-2-3.25 2zM9 11l2.2 2.2L15.2 9'],
  saved_100: ['M2.5 12a9.5 9 0 0 1 19 0zM12 12v6.5a2.3 2.3 0 0 1-4.6 0', '$100'],
  saved_500: [
    'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0M8 12a4 4 0 1 0 8 0 4 4 0 1 0-8 0M5.7 5.7l3.4 3.4M18.3 5.7l-3.4 3.4M5.7 18.3l3.4-3.4M18.3 18.3l-3.4-3.4',
    '$500',
  ],
  saved_1000: ['M7 4h10l4.5 5.5L12 21 2.5 9.5zM2.5 9.5h19M9.5 4L8.5 9.5 12 21l3.5-11.5L14.5 4', '$1K'],
  leftover: ['M4.5 12l1.5 9h12l1.5-9M3 12h4M17 12h4M12 3v12M9 12.5l3 3 3-3'],
  extra_split: [GIFT],
  extra_split_5: [GIFT, '×5'],
  goal_started: ['M6 21V3.5M6 4.5h13l-3 4 3 4H6'],
  first_goal: [TROPHY],
  goals_3: [TROPHY, '×3'],
  invested_250: [
    'M12 21V11M12 14C6.5 14 4 11.5 4 7c5 0 8 2 8 7zM12 11c0-5 3-7.5 8-7.5 0 5-2.5 7.5-8 7.5zM8 21h8',
    '$250',
  ],
  first_roth: ['M21 3L2.5 10.5l7.5 3.5 3.5 7.5zM10 14L21 3'],
  roth_6: ['M12 2.5L6.5 10H9l-4.5 7h15L15 10h2.5zM12 17v4.5', '×6'],
};
