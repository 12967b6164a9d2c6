import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { frequentPurchases } from '@/core/features/spending/frequent';
import { expenseTitle, type Transaction } from '@/core/features/spending/records';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

interface FrequentChipsProps {
  typed: Pick<Transaction, 'amountCents' | 'merchant'>;
  onPick: (purchase: Transaction) => void;
}

/** One tap fills the form with something that the user buys often. */
export function FrequentChips({ typed, onPick }: FrequentChipsProps): ReactElement | null {
  const money = useMoney();
  const purchases = frequentPurchases(useLedger(), useToday());
  if (purchases.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {purchases.map((purchase) => (
        <Chip
          key={purchase.id}
          label={`${expenseTitle(purchase)} · ${money(purchase.amountCents)}`}
          chosen={purchase.amountCents === typed.amountCents && purchase.merchant === typed.merchant}
          onPress={() => onPick(purchase)}
        />
      ))}
    </Row>
  );
}
