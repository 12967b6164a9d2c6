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

function figureOf({
  heading = 'SAFE TO SPEND',
  figure = '$182.50',
  share = '73% left',
  spend = '$222.50',
  ...own
}) {
  const {
    label,
    footer,
    perDay,
    age,
    inline,
    dial,
    route = '',
    next = ['Phone', '$40 due Jan 12', 'bills'],
    streak = '1-payday streak',
  } = own;
  const view = (texts, ...routes) => ({ texts: texts.filter(Boolean), links: links(...routes) });
  const side = [next[0], next[1], 'Paycheck', 'Expense'];
  const sideLinks = [next[2], 'log-income', 'add-expense'];
  const buckets = ['Spend', spend, 'Save', '$100', 'Invest', '$75', 'Goals', '$75'];
  const note = age ?? perDay;
  return {
    label,
    small: view([heading, figure, note, share, footer], route),
    medium: view([heading, figure, note, share, footer, streak, ...side], '', ...sideLinks),
    large: view(
      [heading, streak, figure, note, footer, share, ...buckets, ...side],
      '',
      ...BUCKET_LINKS,
      ...sideLinks,
    ),
    inline: view([inline], route),
    circular: view(dial, route),
    rectangular: view([heading, figure, footer], route),
  };
}

const WAITING = 'Payday in 14 days';
const AFTER_A_WHILE = { age: 'As of Jan 8', next: ['Phone', '$40 overdue', 'bills'], route: 'log-income' };

/** Every word and link of every family, for each of core's `SITUATIONS` with all amounts shown. */
export const EXPECTED = {
  neverOpened: promptOf('Open the app', 'Your Safe to Spend will show here.', 'Open Teen Budget', 'Open', ''),
  signedOut: promptOf('Sign in', 'Then see what’s safe to spend.', 'Sign in to Teen Budget', 'Sign in', ''),
  noPaycheck: promptOf(
    'Log your first paycheck',
    'It takes a few seconds.',
    'Log your first paycheck',
    'Log pay',
    'log-income',
  ),
  normal: figureOf({
    label: `Safe to spend: $182.50. 73% left. ${WAITING}`,
    footer: WAITING,
    perDay: '$13.03 a day',
    inline: '$182.50 · payday in 14d',
    dial: ['$182.50', '14 days'],
  }),
  low: figureOf({
    label: `Running low: $20. 8% left. ${WAITING}`,
    ...{ heading: 'RUNNING LOW', figure: '$20', share: '8% left', spend: '$60' },
    footer: WAITING,
    perDay: '$1.42 a day',
    inline: 'Low: $20 · payday in 14d',
    dial: ['$20', 'Low'],
  }),
  over: figureOf({
    label: `Over by: $12,345.67. ${WAITING}`,
    ...{ heading: 'OVER BY', figure: '$12,345.67', share: '0% left', spend: '−$12,305.67' },
    footer: WAITING,
    inline: 'Over by $12,345.67',
    dial: ['Over'],
  }),
  payday: figureOf({
    ...AFTER_A_WHILE,
    label: 'Safe to spend: $182.50. 73% left. Payday today! As of Jan 8',
    footer: 'Payday today!',
    inline: '$182.50 · payday!',
    dial: ['$182.50', 'Payday'],
  }),
  late: figureOf({
    ...AFTER_A_WHILE,
    label: 'Safe to spend: $182.50. 73% left. Payday is late. As of Jan 8',
    footer: 'Payday is late',
    inline: '$182.50 · payday late',
    dial: ['$182.50', 'Late'],
  }),
  stale: figureOf({
    label: 'Safe to spend: $182.50. 73% left. As of Jan 8. Open to update',
    footer: 'As of Jan 8',
    age: 'Open to update',
    streak: null,
    next: ['Been a while', 'Tap to catch up', ''],
    inline: '$182.50 on Jan 8',
    dial: ['Jan 8'],
  }),
};
