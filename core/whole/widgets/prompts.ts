import type { PromptFace } from './face';

type Words = Pick<PromptFace, 'icon' | 'title' | 'body' | 'route'> & { line: string; word: string };

function prompt(state: PromptFace['state'], { line, word, ...words }: Words): PromptFace {
  const { icon, title, body } = words;
  return {
    state,
    ...words,
    label: `${title}. ${body}`,
    inline: { icon, text: line },
    dial: { icon, caption: word },
  };
}

export const NEVER_OPENED = prompt('neverOpened', {
  icon: 'wallet',
  title: 'Open the app',
  body: 'Then this fills in by itself.',
  line: 'Open Teen Budget',
  word: 'Open',
  route: '/',
});

export const SIGNED_OUT = prompt('signedOut', {
  icon: 'signIn',
  title: 'Sign in',
  body: 'Then see how you’re doing.',
  line: 'Sign in to Teen Budget',
  word: 'Sign in',
  route: '/',
});

export const NO_PAYCHECK = prompt('noPaycheck', {
  icon: 'paycheck',
  title: 'Log your first paycheck',
  body: 'It takes a few seconds.',
  line: 'Log your first paycheck',
  word: 'Log pay',
  route: '/log-income',
});

export const FIRST_PAYCHECK_FOUND = prompt('noPaycheck', {
  icon: 'paycheck',
  title: 'Paycheck to split',
  body: 'It takes one tap.',
  line: 'Paycheck to split',
  word: 'Paid',
  route: '/',
});

export const NO_GOAL = prompt('noGoal', {
  icon: 'goals',
  title: 'Set a goal',
  body: 'Watch it fill up here.',
  line: 'Set a goal',
  word: 'Goal',
  route: '/goal-form',
});
