import type { ReactElement } from 'react';
import { AccountList } from '@/components/bank/AccountList';
import { BankNotices } from '@/components/bank/BankNotices';
import { BankPitch } from '@/components/bank/BankPitch';
import { BusyButton } from '@/components/bank/BusyButton';
import { FoundSubscriptions } from '@/components/bank/FoundSubscriptions';
import { LinkButton } from '@/components/bank/LinkButton';
import { refreshBank } from '@/components/bank/refreshBank';
import { UncountedLink } from '@/components/bank/UncountedLink';
import { standIns } from '@/components/standIns';
import { Loading } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/List';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { linkedAccounts } from '@/core/features/bank/figures';
import { type BankOffer, NO_BANK_MESSAGE } from '@/core/features/bank/schemas';
import { useServerQuery } from '@/src/api/useServerQuery';
import { router } from '@/src/navigation/router';
import { useCatalog, useMaySell } from '@/src/plans/useCatalog';
import { usePremium } from '@/src/plans/usePremium';
import { useLedger } from '@/src/store/budget';

export default function BankScreen(): ReactElement {
  const accounts = linkedAccounts(useLedger());
  const { active } = usePremium();
  const { data: offer, error, refetch } = useServerQuery<BankOffer>('/api/bank');
  const { isPending } = useCatalog();
  const isLinked = accounts.length > 0;
  const hasNoBank = offer?.provider === 'none';
  const maySell = useMaySell();
  const canLink = !hasNoBank && (active || maySell);
  const linkButton = canLink && <LinkButton linked={accounts.length} />;

  return (
    <Screen
      title="Bank"
      footer={!isLinked && linkButton}
      onRefresh={() => Promise.all([refetch(), refreshBank()])}
    >
      {error && (
        <Notice icon="cloud-offline-outline" title={error.message}>
          <BusyButton small kind="secondary" label="Try again" work={refetch} />
        </Notice>
      )}
      {(hasNoBank || (!canLink && !isPending && !isLinked)) && (
        <Notice icon="information-circle-outline" title={NO_BANK_MESSAGE} />
      )}
      {!canLink && isPending && <Loading />}
      <BankNotices />
      <Column gap="xs">
        {isLinked ? <AccountList accounts={accounts} canSync={active} /> : canLink && <BankPitch />}
        {isLinked && linkButton}
      </Column>
      <MenuRow
        icon="download-outline"
        title="Import a statement"
        caption="Free, from a file that your bank gives you"
        onPress={() => router.navigate('/import')}
      />
      <FoundSubscriptions />
      <UncountedLink />
      {isLinked && active && offer?.sampleBehaviour && standIns && (
        <standIns.SampleBankControls behaviour={offer.sampleBehaviour} />
      )}
      <Column gap="sm">
        {offer?.provider === 'sample' && (canLink || isLinked) && (
          <Footnote icon="flask-outline">
            This is a sample bank with made-up transactions. No real money is involved.
          </Footnote>
        )}
        <Footnote icon="lock-closed-outline">
          The app can’t move your money, and parents never see your bank.
        </Footnote>
      </Column>
    </Screen>
  );
}
