import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { standIns } from '@/components/standIns';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState, Loading, Unavailable } from '@/components/ui/EmptyState';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Footnote, Notice, Tag } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { type Effect, effectOf, overlapOf, suggestedProduct } from '@/core/features/plans/choices';
import { isSameProduct } from '@/core/features/plans/products';
import type { PlanId } from '@/core/features/plans/records';
import { router } from '@/src/navigation/router';
import { NO_STORE_MESSAGE } from '@/src/plans/createBilling';
import { overlapWarning, pitchFor } from '@/src/plans/pitch';
import { useCatalog } from '@/src/plans/useCatalog';
import { useCheckedPlan } from '@/src/plans/useCheckedPlan';
import { STORE_NAMES, summaryOf, TEST_STORE_LABEL } from '@/src/plans/words';
import { useProfile } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';
import { AlwaysFree } from './AlwaysFree';
import { AskParent } from './AskParent';
import { CheckoutResult } from './CheckoutResult';
import { OfferCards } from './OfferCards';
import { openStorePage } from './openStorePage';
import { PeriodChoice } from './PeriodChoice';
import { TrialTimeline } from './TrialTimeline';
import { useCheckout } from './useCheckout';

interface PaywallProps {
  /** The plan to open on. */
  plan?: PlanId;
  /** With no effect after a restore. */
  onDone: (effect?: Effect) => void;
}

export function Paywall({ plan, onDone }: PaywallProps): ReactElement {
  const today = useToday();
  const standing = useCheckedPlan();
  const role = useProfile()?.role ?? 'solo';
  const catalog = useCatalog();
  const checkout = useCheckout(onDone);
  const [chosen, choose] = useState(() => ({ ...suggestedProduct(standing, role), ...(plan && { plan }) }));

  const { store, offers = [] } = (!catalog.error && catalog.data) || {};
  const offer =
    offers.find((one) => isSameProduct(one, chosen)) ??
    offers.find(({ period }) => period === chosen.period) ??
    offers[0];
  const sale = store && offer ? { store, offer, effect: effectOf(standing, offer, store) } : null;
  const [action, terms] = sale ? pitchFor(sale.effect, sale.offer, standing, today) : ['', ''];
  const canBuy = sale?.effect !== 'none' && sale?.effect !== 'otherStore';
  const overlap = offer && canBuy ? overlapOf(standing, offer.plan, role) : null;
  const current = summaryOf(standing, today);

  const footer = sale && (
    <>
      <CheckoutResult result={checkout.result} />
      <Button
        testID="submit"
        label={action}
        disabled={!canBuy}
        busy={checkout.busy === 'buying'}
        onPress={() =>
          sale.effect === 'fixPayment'
            ? openStorePage(sale.store)
            : checkout.buy(sale.offer, sale.effect, overlap)
        }
      />
      <Text variant="label" center>
        {terms}
      </Text>
    </>
  );

  return (
    <Screen testID="paywall" scroll={false} footer={footer}>
      <Row style={styles.header}>
        <Heading level={1} variant="title" style={layout.grow}>
          Plans
        </Heading>
        <IconButton icon="close" label="Close" bordered onPress={goBack} />
      </Row>
      <ScrollView contentContainerStyle={styles.content}>
        {catalog.isPending && <Loading label="Loading plans" />}
        {catalog.error && <Unavailable message={catalog.error.message} onRetry={catalog.refetch} />}
        {catalog.isSuccess && !sale && <EmptyState icon="storefront-outline" title={NO_STORE_MESSAGE} />}
        {sale && (
          <Column>
            <Text tone="muted">
              {current.badge
                ? current.caption
                : 'Link your bank, and paychecks and purchases log themselves.'}
            </Text>
            {sale.store === 'test' && <Tag>{TEST_STORE_LABEL}</Tag>}
            <PeriodChoice offers={offers} chosen={sale.offer} onChoose={choose} />
            <OfferCards offers={offers} chosen={sale.offer} standing={standing} onChoose={choose} />
            {overlap && <Notice icon="people-outline" {...overlapWarning(overlap)} />}
          </Column>
        )}
        {sale && !standing.active && role !== 'parent' && <AskParent isTeen={role === 'teen'} />}
        {sale?.effect === 'trial' && (
          <TrialTimeline days={sale.offer.trialDays ?? 0} price={sale.offer.price} />
        )}
        <AlwaysFree />
        <Column gap="xs">
          {sale && (
            <Footnote>
              {`This plan renews every ${sale.offer.period} until you cancel, and ${STORE_NAMES[sale.store]} handles payment. Cancel at least a day before a renewal, and keep the plan until then. Under 18? Check with a parent first.`}
            </Footnote>
          )}
          <Row wrap gap="xs" style={styles.links}>
            {sale && (
              <Button
                small
                kind="quiet"
                label="Restore purchases"
                busy={checkout.busy === 'restoring'}
                onPress={checkout.restore}
              />
            )}
            <Row gap="xs">
              <Button small kind="quiet" label="Terms" onPress={() => router.navigate('/terms')} />
              <Button small kind="quiet" label="Privacy" onPress={() => router.navigate('/privacy')} />
            </Row>
          </Row>
        </Column>
      </ScrollView>
      {standIns && (
        <standIns.TestStoreSheet
          terms={sale?.effect === 'trial' ? `${sale.offer.trialDays} days free. ${terms}` : terms}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: space.gutter },
  content: { gap: space.section, paddingHorizontal: space.gutter, paddingBottom: space.section },
  links: { justifyContent: 'center' },
});
