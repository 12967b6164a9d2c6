import type { ReactElement } from 'react';
import { orToast } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { updatedLabel } from '@/core/features/bank/age';
import { accountTitle } from '@/core/features/bank/figures';
import type { BankAccount } from '@/core/features/bank/records';
import { unlinkBank } from '@/src/bank/linkBank';
import { useMinute } from '@/src/bank/useMinute';
import { useMoney } from '@/src/store/profile';
import { BusyButton } from './BusyButton';
import { syncAndSay } from './refreshBank';

async function askToUnlink(account: BankAccount): Promise<void> {
  const agreed = await confirm({
    title: `Unlink ${accountTitle(account)}?`,
    body: 'New purchases will stop showing up. Everything already in your budget stays.',
    yes: 'Unlink',
    danger: true,
  });
  if (agreed && (await orToast(unlinkBank(account.id)))) showToast(`Unlinked ${accountTitle(account)}.`);
}

export function AccountList({
  accounts,
  canSync,
}: {
  accounts: BankAccount[];
  canSync: boolean;
}): ReactElement {
  const money = useMoney();
  const now = useMinute();
  return (
    <Section title="Your accounts">
      <ListCard>
        {accounts.map((account) => {
          const trouble =
            account.status === 'needs_reauth' ? 'Needs sign-in' : account.problem && 'Sync failed';
          const status = [trouble, updatedLabel(account.lastSyncedAt, now)].filter(Boolean).join(' · ');
          return (
            <ListRow
              key={account.id}
              testID={`bank-${account.type}`}
              icon={
                trouble
                  ? 'alert-circle-outline'
                  : account.type === 'savings'
                    ? 'wallet-outline'
                    : 'card-outline'
              }
              title={accountTitle(account)}
              caption={`${money(account.balanceCents)} at ${account.bankName}\n${status}`}
              action={
                <Button
                  small
                  kind="quiet"
                  text="Unlink"
                  label={`Unlink ${accountTitle(account)}`}
                  onPress={() => void askToUnlink(account)}
                />
              }
            />
          );
        })}
      </ListCard>
      {canSync && (
        <BusyButton small kind="secondary" icon="sync-outline" label="Sync now" work={syncAndSay} />
      )}
    </Section>
  );
}
