import type { Cents } from '@/core/basics/money/formatMoney';
import type { CarryAnswer, LeftoverChoice } from '@/core/features/period/carryChoices';
import type { MoneyFormatter } from '@/src/store/profile';

interface CarryQuestion {
  title: string;
  question: string;
  /** Empty unless covering it would take Save below zero. */
  warning: string;
  options: { value: LeftoverChoice; label: string; answer: CarryAnswer }[];
}

const LEFTOVER: CarryQuestion['options'] = [
  { value: 'spend', label: 'Keep it', answer: { leftoverChoice: 'spend' } },
  { value: 'save', label: 'Save it', answer: { leftoverChoice: 'save' } },
  { value: 'goals', label: 'To Goals', answer: { leftoverChoice: 'goals' } },
];

const OVERSPEND: CarryQuestion['options'] = [
  { value: 'spend', label: 'Take from this pay', answer: { overspendChoice: 'spend' } },
  { value: 'save', label: 'Cover from Save', answer: { overspendChoice: 'save' } },
];

export function carryQuestion(cents: Cents, shortCents: Cents, money: MoneyFormatter): CarryQuestion {
  return cents > 0
    ? {
        title: `${money(cents)} left from before`,
        question: 'Keep it in Spend, or put it away?',
        warning: '',
        options: LEFTOVER,
      }
    : {
        title: `${money(-cents)} overspent before`,
        question: 'It happens. Where should it come from?',
        warning: shortCents > 0 ? `Covering it leaves Save ${money(shortCents)} below zero.` : '',
        options: OVERSPEND,
      };
}
