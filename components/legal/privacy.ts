import type { LegalText } from './LegalPage';

export const PRIVACY: LegalText = {
  title: 'Privacy',
  summary:
    'We keep what you put in so the app works on all your devices. There are no ads and no trackers. A linked parent never sees your purchases.',
  sections: {
    'What we keep': [
      'Your email address, the name you choose and your settings. If you sign in with Apple or Google, the id they give us, and a token that ends your Apple sign-in if you delete your account.',
      'What you log: income, spending, buckets, bills, goals, Roth IRA entries and tabs, with the names and payment handles you add.',
      'The kind of each device that’s signed in, and about when it was last used, so that you can sign it out.',
      'Your time zone, so that a linked parent sees the same day as you.',
      'The changes you made in the last 30 days, so that your devices can put them back if our server loses them.',
      'It’s stored on the app’s server, with a copy on each device you sign in to so that it works offline.',
    ],
    'If you link a bank': [
      'We keep each account’s type, last four digits, balance and transactions. We never get your bank password, and we can’t move money. You can unlink any time.',
    ],
    'If you link a parent': [
      'They see your name, your split, how much has gone into each bucket, your goals and your streak, and can work out your pay from that. They can change your split and send you notes.',
      'They never see your purchases or bank data. Either of you can end the link.',
    ],
    'If you buy a plan': [
      'The store tells us which plan you have, its dates, and whether it was paid or refunded. We never see your card. The store gets your account’s random id, so the plan lands on the right account.',
    ],
    'Your age': [
      'Where the law requires it, the app asks the App Store or Google Play whether you’re 13 or older. We don’t keep the answer, and we never get your birth date.',
      'On an iPhone we keep a scrambled form of the store’s id for your download, so that we can act if a parent withdraws their consent.',
    ],
    'Who else gets anything': [
      'An email service delivers your sign-in codes. A nudge goes only where you share it.',
      'Widgets can show amounts to anyone who sees your screen, unless you hide them.',
      'To stop people guessing codes, we briefly keep a scrambled form of the network address that a try came from.',
    ],
    'Deleting your account': [
      'Delete it in Settings. That removes your records, your family links and your bank link. Server backups made before then keep a copy until they’re deleted.',
      'We keep a store subscription’s dates and status, with nothing that names you, so that it can be restored and its free trial isn’t given twice.',
    ],
  },
};
