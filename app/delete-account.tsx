import type { ReactElement } from 'react';
import { BillingWarning } from '@/components/account/BillingWarning';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { ExportRow } from '@/components/account/ExportRow';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { usePremium } from '@/src/plans/usePremium';

export default function DeleteAccount(): ReactElement {
  const { plan, teens } = usePremium();
  const coversTeens = plan === 'family' && teens.length > 0;
  return (
    <Screen title="Delete account" footer={<DeleteAccountButton />}>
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
