import { CAR_ID } from '@/core/whole/widgets/testing/situations';

const ROOT = 'teenbudget:///';
const links = (...routes) => routes.map((route) => ROOT + route);

const BUCKET_LINKS = ['spend', 'save', 'invest', 'goals'].map((bucket) => `bucket/${bucket}`);

function promptOf(title, body, line, word, route) {
  const card = { texts: [title, body], links: links(route) };
  return {
    label: `${title}. ${body}`,
    ...{ small: card, medium: card, large: card, rectangular: card },
    inline: { texts: [line], links: links(route) },
    circular: { texts: [word], links: links(route) },
  };
}

const view = (texts, ...routes) => ({ texts: texts.filter(Boolean), links: links(...routes) });

const KEPT = '$40 kept for bills';

function figureOf({
  heading = 'SAFE TO SPEND',
  figure = '$182.50',
  share = '73% left',
  spend = '$222.50',
  ...own
}) {
  const { label, footer, note, age, inline, dial, route = '' } = own;
  const { next = ['Phone', '$40 due Jan 12', 'bills'], streak = '1-payday streak' } = own;
  const side = [next[0], next[1], 'Paycheck', 'Expense'];
  const sideLinks = [next[2], 'log-income', 'add-expense'];
  const buckets = ['Spend', spend, 'Save', '$100', 'Invest', '$75', 'Goals', '$75'];
  return {
    label,
    small: view([heading, figure, note, age ?? KEPT, footer], route),
    medium: view([heading, figure, note, age ?? share, footer, KEPT, ...side], '', ...sideLinks),
    large: view(
      [heading, streak, figure, note ? `${note} · ${KEPT}` : KEPT, footer, age ?? share, ...buckets, ...side],
      '',
      ...BUCKET_LINKS,
      ...sideLinks,
    ),
    inline: view([inline], route),
    circular: view(dial, route),
    rectangular: view([heading, figure, footer], route),
  };
}

function progressOf({ top, title, figure, note, footer, tiles, inline, word, route, label }) {
  const small = [...top, note, footer];
  return {
    label,
    small: view(small, route),
    medium: view(
      [...small, ...tiles.flatMap((tile) => tile.slice(1))],
      route,
      ...tiles.map(([link]) => link),
    ),
    inline: view([inline], route),
    circular: view([figure, word], route),
    rectangular: view([figure, title, footer], route),
  };
}

const goalOf = (figure, note, footer, action) =>
  progressOf({
    ...{ top: ['First car', figure], title: 'First car', figure, note, footer, word: 'goal' },
    tiles: [action, ['goal-form', 'Set another goal']],
    inline: `First car · ${figure}`,
    route: `goal?id=${CAR_ID}`,
    label: `First car: ${figure} saved. ${note}. ${footer}`,
  });

const streakOf = ({ figure, title, next, ...own }) =>
  progressOf({
    ...{ top: [figure, title], title, figure, word: 'streak', ...own },
    tiles: [next, ['achievements', 'Level 2', 'Rookie']],
  });

const WAITING = 'Payday in 14 days';
const AFTER_A_WHILE = { age: 'As of Jan 8', next: ['Phone', '$40 overdue', 'bills'], route: 'log-income' };

/** Every word and link of every family, for each of core's `SITUATIONS` with all amounts shown. */
export const EXPECTED = {
  neverOpened: promptOf('Open the app', 'Then this fills in by itself.', 'Open Teen Budget', 'Open', ''),
  signedOut: promptOf('Sign in', 'Then see how you’re doing.', 'Sign in to Teen Budget', 'Sign in', ''),
  noPaycheck: promptOf(
    'Log your first paycheck',
    'It takes a few seconds.',
    'Log your first paycheck',
    'Log pay',
    'log-income',
  ),
  normal: figureOf({
    label: `Safe to spend: $182.50. $13.03 a day. 73% left. ${KEPT}. ${WAITING}`,
    footer: WAITING,
    note: '$13.03 a day',
    inline: '$182.50 · payday in 14d',
    dial: ['$182.50', '14 days'],
  }),
  low: figureOf({
    label: `Running low: $20. $1.42 a day. 8% left. ${KEPT}. ${WAITING}`,
    ...{ heading: 'RUNNING LOW', figure: '$20', share: '8% left', spend: '$60' },
    footer: WAITING,
    note: '$1.42 a day',
    inline: 'Low: $20 · payday in 14d',
    dial: ['$20', 'Low'],
  }),
  over: figureOf({
    label: `Over by: $12,345.67. ${KEPT}. ${WAITING}`,
    ...{ heading: 'OVER BY', figure: '$12,345.67', share: '0% left', spend: '−$12,305.67' },
    footer: WAITING,
    inline: 'Over by $12,345.67',
    dial: ['Over'],
  }),
  payday: figureOf({
    ...AFTER_A_WHILE,
    label: 'Safe to spend: $182.50. 73% left. $40 kept for bills. Payday today! As of Jan 8',
    footer: 'Payday today!',
    inline: '$182.50 · payday!',
    dial: ['$182.50', 'Payday'],
  }),
  late: figureOf({
    ...AFTER_A_WHILE,
    label: 'Safe to spend: $182.50. 73% left. $40 kept for bills. Payday is late. As of Jan 8',
    footer: 'Payday is late',
    inline: '$182.50 · payday late',
    dial: ['$182.50', 'Late'],
  }),
  stale: figureOf({
    label: 'Safe to spend: $182.50. Open to update. 73% left. $40 kept for bills. As of Jan 8',
    footer: 'As of Jan 8',
    note: 'Open to update',
    streak: null,
    next: ['Been a while', 'Tap to catch up', ''],
    inline: '$182.50 on Jan 8',
    dial: ['Jan 8'],
  }),
  leftToday: figureOf({
    label: `Left today: $9. $204 safe in all. 82% left. ${KEPT}. ${WAITING}`,
    ...{ heading: 'LEFT TODAY', figure: '$9', share: '82% left', spend: '$244' },
    footer: WAITING,
    note: '$204 safe in all',
    inline: '$9 today · payday in 14d',
    dial: ['$9', 'today'],
  }),
  noGoal: promptOf('Set a goal', 'Watch it fill up here.', 'Set a goal', 'Goal', 'goal-form'),
  goal: goalOf('40%', '$200 of $500', 'Just started', [
    `goal-entry?goalId=${CAR_ID}`,
    'Add money',
    '$300 to go',
  ]),
  goalReached: goalOf('100%', '$500 of $500', 'Goal reached!', [
    `goal?id=${CAR_ID}`,
    'You did it',
    'See your goal',
  ]),
  streak: streakOf({
    ...{ figure: '2', title: 'paydays in a row', note: '2 more to reach 4', footer: '4 moves by Jan 15' },
    ...{ next: ['moves', '4 moves to make', 'By Jan 15'], inline: '4 moves by Jan 15', route: 'moves' },
    label: '2-payday streak. 2 more to reach 4. 4 moves by Jan 15',
  }),
  streakEnded: streakOf({
    ...{ figure: '0', title: 'Fresh start', note: 'Your best is 2', footer: 'Payday in 6 days' },
    ...{ next: ['moves', '4 moves still to make'], inline: 'Fresh start', route: 'streak' },
    label: 'Fresh start. Your best is 2. Payday in 6 days',
  }),
};
