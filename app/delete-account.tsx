import { type ReactElement, useState } from 'react';
import { BillingWarning } from '@/components/account/BillingWarning';
import { ConfirmIdentity } from '@/components/account/ConfirmIdentity';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { ExportRow } from '@/components/account/ExportRow';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Account } from '@/core/features/auth/account';
import { deleteAccount } from '@/src/account/deleteAccount';
import { usePremium } from '@/src/plans/usePremium';

export default function DeleteAccount(): ReactElement {
  const { plan, teens } = usePremium();
  const coversTeens = plan === 'family' && teens.length > 0;
  const [unconfirmed, setUnconfirmed] = useState<Account | null>(null);
  if (unconfirmed) {
    return (
      <ConfirmIdentity
        account={unconfirmed}
        submitLabel="Delete for good"
        onConfirmed={deleteAccount}
        onBack={() => setUnconfirmed(null)}
      />
    );
  }
  return (
    <Screen title="Delete account" footer={<DeleteAccountButton onUnconfirmed={setUnconfirmed} />}>
      <BillingWarning />
      <Section title="What goes">
        <ListCard>
          <ListRow
            icon="wallet-outline"
            title="Your whole budget"
            caption="Paychecks, spending, goals, tabs and badges"
          />
          <ListRow icon="link-outline" title="Your bank link" caption="Your real money isn’t touched" />
          <ListRow
            icon="people-outline"
            title="Your family links"
            caption={`Everyone else keeps their own budget${coversTeens ? ', but your plan stops covering your teens' : ''}`}
          />
          <ListRow icon="phone-portrait-outline" title="Your sign-ins" caption="On every device" />
        </ListCard>
      </Section>
      <ListCard>
        <ExportRow title="Save a copy first" />
      </ListCard>
    </Screen>
  );
}
