import { formatSplit, PERSONALITY_NAMES, splitOf } from '@/core/features/buckets/split';
import type { FamilyTables } from '@/core/features/family/records';
import { PAY_FREQUENCY_NAMES } from '@/core/features/jobs/schedule';
import { heldProduct, PERIOD_NAMES, PLAN_NAMES } from '@/core/features/plans/products';
import type { Member, PlanTables } from '@/core/features/plans/records';
import type { ProfileTables } from '@/core/features/profile/records';
import { dayOf } from '@/core/basics/time/day';
import { bucketName } from './budgetLines';
import { type Exports, inWords, yesOrNo } from './line';

const NEWS = {
  joined: 'Joined',
  left: 'Left',
  teenLeft: 'Left',
  split: 'Changed your split',
  covered: 'Covered you with Family',
  declinedToPay: 'Said not now to Family',
};

const namesOf = (members: Member[]): string => members.map(({ name }) => name).join(', ');

export const accountLines: Exports<keyof (FamilyTables & PlanTables & ProfileTables)> = {
  encouragements: ({ sentAt, message, fromName, read, reaction }) => ({
    record: 'Note from a parent',
    date: dayOf(new Date(sentAt)),
    name: message,
    person: fromName,
    status: read ? 'Read' : 'Unread',
    details: { Reaction: reaction && inWords(reaction) },
  }),

  familyNews: ({ sentAt, kind, fromName, change }) => ({
    record: 'Family news',
    date: dayOf(new Date(sentAt)),
    name: NEWS[kind],
    person: fromName,
    details: { Before: change && formatSplit(change.before), After: change && formatSplit(change.after) },
  }),

  planStatuses: ({ subscription, trialUsed, covers, teens }) => ({
    record: 'Plan',
    name: subscription ? PLAN_NAMES[subscription.plan] : 'Free',
    details: {
      Store: subscription && inWords(subscription.store),
      Billed: subscription && PERIOD_NAMES[heldProduct(subscription).period],
      From: subscription?.startedAt,
      Until: subscription?.expiresAt,
      'Renews as': subscription?.renewsAs && PLAN_NAMES[subscription.renewsAs],
      Refunded: subscription && yesOrNo(subscription.isRefunded),
      'Trial used': yesOrNo(trialUsed),
      'Covered by': namesOf(covers),
      Teens: namesOf(teens),
    },
  }),

  profiles: ({ displayName, role, theme, hideAmounts }) => ({
    record: 'Profile',
    name: displayName,
    details: { Role: inWords(role), Theme: inWords(theme), 'Hide amounts': yesOrNo(hideAmounts) },
  }),

  splitSettings: (setting) => ({
    record: 'Settings',
    name: 'Paychecks',
    details: {
      'Money personality': PERSONALITY_NAMES[setting.personality],
      Split: formatSplit(splitOf(setting)),
      'Pay frequency': PAY_FREQUENCY_NAMES[setting.payFrequency],
      Paydays: setting.payFrequency === 'semimonthly' ? inWords(setting.semimonthlyDays) : null,
      'Payday you set': setting.correctedPayday,
      'Leftover goes to': bucketName(setting.leftoverDefault),
      'Overspending comes from': bucketName(setting.overspendDefault),
    },
  }),
};
