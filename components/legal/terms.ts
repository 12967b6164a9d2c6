import type { LegalText } from './LegalPage';

export const TERMS: LegalText = {
  title: 'Terms',
  summary:
    'This app helps you plan your money. It never holds or moves it. Only bank linking costs anything, and you can cancel any time.',
  sections: {
    'What the app is': [
      'Teen Budget Planner is a budgeting tool. It gives no financial, investment or tax advice.',
      'Buckets are a plan, not bank accounts. Checking off a move records that you moved the money yourself.',
      'Figures come from what you enter and what a linked bank reports, so they can be late or wrong. Projections are estimates. Your bank has your real balance.',
    ],
    'Your account': [
      'Anyone who can read your email can sign in as you, so keep it safe. Only link bank accounts that are yours.',
      'You must be 13 or older.',
      'If you’re under 18, check with a parent or guardian before you buy a plan or link a bank.',
    ],
    Plans: [
      'Solo adds bank linking for you. Family adds it for a parent and each teen linked to them. Everything else is free.',
      'The App Store or Google Play sells the plan, shows its price before you buy, and charges you every month or year until you cancel.',
      'A switch from Solo to Family starts right away, and ends a free trial. Any other switch starts at the next renewal, unless your last payment failed: then it starts, and is charged, right away.',
    ],
    'Free trial': [
      'There is one free trial for each account and each store subscription. It turns into a paid plan unless you cancel at least a day before it ends.',
    ],
    'Cancelling and refunds': [
      'Cancel on the store’s subscriptions page, which My plan links to. You keep the plan for the time already paid. The store decides on refunds.',
      'Deleting the app or your account doesn’t cancel a plan.',
      'When a plan ends, bank sync stops and all your records stay.',
    ],
    'Tabs and nudges': [
      'A tab is your own note of who owes you. Payment links open Venmo or Cash App, which have their own terms and age limits.',
    ],
  },
};
