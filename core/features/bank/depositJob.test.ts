import { expect, it } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { importFile } from '@/core/features/statements/testing/importFile';
import { testBudget } from '@/core/testing/testBudget';

const statement = (...lines) => ['Date,Description,Amount', ...lines].join('\n');

/** Two jobs that both paid on Jan 8, and both pay again on Jan 22. */
function twoJobs() {
  const budget = testBudget();
  budget.earn(31_020, { source: 'Diner' });
  const campus = budget.run('job.add', { id: budget.newId(), name: 'Campus', payFrequency: 'biweekly' });
  budget.earn(64_483, { jobId: campus });
  function splitDeposit(cents) {
    budget.today = '2027-01-22';
    importFile(budget, statement(`01/22/2027,UT AUSTIN PAYROLL,${cents / 100}`));
    const { id } = budget.ledger.all('bankRows').find(({ outcome }) => outcome === 'waiting');
    budget.run('bank.placeDeposit', { id, kind: 'paycheck', split: PRESET_SPLITS.balanced });
    return budget.ledger.where('incomes', 'date', budget.today)[0].jobId;
  }
  return { budget, campus, splitDeposit };
}

it('gives a new payer’s deposit to the due job that usually pays about that', () => {
  const { campus, splitDeposit } = twoJobs();
  expect(splitDeposit(65_010)).toBe(campus);
});

it('gives a known payer’s deposit to the job that it paid before, whatever the amount', () => {
  const { budget, campus, splitDeposit } = twoJobs();
  importFile(budget, statement('01/08/2027,UT AUSTIN PAYROLL,644.83'));
  expect(splitDeposit(30_510)).toBe(campus);
});
