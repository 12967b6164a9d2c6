import { act } from '@/components/forms/act';
import { showToast } from '@/components/ui/Toast';
import type { Id } from '@/core/basics/ids';
import type { TabItem } from '@/core/features/tabs/records';

/** Takes shares off their tabs, with their expense if it is named, and offers Undo. */
export async function removeShares(shares: { item: TabItem }[], said: string, expenseId?: Id): Promise<void> {
  const removal = { itemIds: shares.map(({ item }) => item.id), expenseId };
  if (await act('shares.remove', removal)) showToast(said, () => act('shares.putBack', removal));
}
