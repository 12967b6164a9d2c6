import { formatMoney } from '@/core/basics/money/formatMoney';
import type { BalanceCheckTables } from '@/core/features/balanceCheck/records';
import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import type { JobTables } from '@/core/features/jobs/records';
import { PAY_FREQUENCY_NAMES } from '@/core/features/jobs/schedule';
import { jobStandingOf } from '@/core/features/jobs/standings';
import { type Exports, inWords, moneyOrNothing, yesOrNo } from './line';

export const paydayLines: Exports<keyof (JobTables & BalanceCheckTables)> = {
  jobs(job, ledger) {
    const standing = jobStandingOf(ledger, job.id);
    return {
      record: 'Job',
      name: standing?.name,
      status: inWords(job.status),
      details: {
        'Pay frequency': PAY_FREQUENCY_NAMES[job.payFrequency],
        'Next payday': standing?.nextPayday,
        'Usual pay': moneyOrNothing(standing?.usualCents ?? null),
        Allowance: yesOrNo(job.isAllowance),
      },
    };
  },

  balanceChecks: ({ date, standing, bucket, statedCents, alsoHolds }) => ({
    record: 'Stated balance',
    date,
    name: standing === 'start' ? `Start of ${BUCKET_NAMES[bucket]}` : 'Balance check',
    details: {
      Balance: formatMoney(statedCents),
      'Also holds': alsoHolds
        .map((other) => (other === 'card' ? 'Credit card' : BUCKET_NAMES[other]))
        .join(', '),
    },
  }),
};
