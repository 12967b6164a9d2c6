import type { ReactElement } from 'react';
import { BankPerks } from '@/components/bank/BankPerks';
import { AlwaysFree } from '@/components/plans/AlwaysFree';
import { CheckoutResult } from '@/components/plans/CheckoutResult';
import { PlanBilling } from '@/components/plans/PlanBilling';
import { PlanHero } from '@/components/plans/PlanHero';
import { TrialWorth } from '@/components/plans/TrialWorth';
import { useCheckout } from '@/components/plans/useCheckout';
import { WhoIsCovered } from '@/components/plans/WhoIsCovered';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { PLAN_NAMES } from '@/core/features/plans/products';
import { router } from '@/src/navigation/router';
import { overlapWarning } from '@/src/plans/pitch';
import { useCatalog, useMaySell } from '@/src/plans/useCatalog';
import { useCheckedPlan } from '@/src/plans/useCheckedPlan';
import { syncNow } from '@/src/store/budget';

export default function MyPlanScreen(): ReactElement {
  const standing = useCheckedPlan();
  const store = useCatalog().data?.store;
  const maySell = useMaySell();
  const checkout = useCheckout();
  const { active, plan, state, subscription, waitingFor, coveredBy } = standing;
  const held = plan || state === 'retry' ? subscription : null;
  const trial = plan && held?.isTrial ? held : null;
  const paysTwice = held?.renewsAs && coveredBy.length > 0;
  return (
    <Screen
      title="My plan"
      testID="my-plan"
      onRefresh={syncNow}
      footer={
        maySell && (
          <Button
            kind={active ? 'secondary' : 'primary'}
            label={plan ? 'Change plan' : 'See plans'}
            onPress={() => router.navigate('/paywall')}
          />
        )
      }
    >
      <PlanHero />
      {active && waitingFor && (
        <Notice icon="time-outline" title={`${PLAN_NAMES[waitingFor]} is waiting for a parent’s OK`} />
      )}
      {paysTwice && (
        <Notice
          icon="people-outline"
          {...overlapWarning({ kind: 'covered', names: coveredBy.map(({ name }) => name) })}
        />
      )}
      {trial && <TrialWorth trial={trial} />}
      {held && <PlanBilling standing={standing} held={held} />}
      {active && <WhoIsCovered standing={standing} />}
      {!active && !held && maySell && (
        <Section title="With a linked bank">
          <BankPerks />
        </Section>
      )}
      {(!active || trial) && <AlwaysFree />}
      {store && (
        <Column gap="sm">
          {store === 'test' && (held || waitingFor) && (
            <MenuRow
              icon="flask-outline"
              title="Test store"
              caption={
                waitingFor ? 'Answer the request as a parent' : 'Try a renewal, a failed payment or a refund'
              }
              onPress={() => router.navigate('/test-store')}
            />
          )}
          <Button
            kind="quiet"
            label="Restore purchases"
            busy={checkout.busy !== null}
            onPress={checkout.restore}
          />
          <CheckoutResult result={checkout.result} />
        </Column>
      )}
    </Screen>
  );
}
