import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { later } from '@/components/ui/later';
import type { Id } from '@/core/basics/ids';
import { expenseTitle } from '@/core/features/spending/records';
import { sharesOfCharge } from '@/core/features/tabs/items';
import { useBudget } from '@/src/store/budget';
import type { SplitSheetProps } from './SplitSheet';

const ChargeSheet = later('ChargeSheet');

export function SplitAction({
  transactionId,
  ...fromForm
}: { transactionId: Id } & Pick<SplitSheetProps, 'edits' | 'onSplit'>): ReactElement | null {
  const charge = useBudget(({ ledger }) => ledger.get('transactions', transactionId));
  const isSplit = useBudget(({ ledger }) => sharesOfCharge(ledger, transactionId).length > 0);
  // Held by id, because a list can hand this row to another charge while the sheet is open.
  const [openId, setOpenId] = useState<Id | null>(null);
  const opened = useBudget(({ ledger }) => (openId ? ledger.get('transactions', openId) : undefined));
  if (!charge) return null;

  return (
    <>
      <IconButton
        icon={isSplit ? 'people' : 'people-outline'}
        tone={isSplit ? 'accent' : 'muted'}
        label={`Split ${expenseTitle(charge)}${isSplit ? ', already split' : ''}`}
        onPress={() => setOpenId(transactionId)}
      />
      {opened && <ChargeSheet {...fromForm} charge={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}
