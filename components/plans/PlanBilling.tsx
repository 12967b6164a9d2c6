import type { ReactElement } from 'react';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { isSameProduct, nextProduct, PERIOD_NAMES, PLAN_NAMES } from '@/core/features/plans/products';
import type { Subscription } from '@/core/features/plans/records';
import { type Standing, trialReminderAt } from '@/core/features/plans/standing';
import { useCatalog } from '@/src/plans/useCatalog';
import { dateOn, STORE_NAMES, TEST_STORE_LABEL } from '@/src/plans/words';
import { usePermission } from '@/src/reminders/permission';
import { useToday } from '@/src/store/today';
import { openStorePage } from './openStorePage';

/** What will be charged next, and the ways to the store's own page. */
export function PlanBilling({ standing, held }: { standing: Standing; held: Subscription }): ReactElement {
  const today = useToday();
  const catalog = useCatalog().data;
  const mayNotify = usePermission() === 'granted';
  const { state, trialEndsSoon } = standing;
  const { store, expiresAt } = held;
  const next = nextProduct(held);
  const price =
    catalog?.store === store ? catalog.offers.find((offer) => isSameProduct(offer, next))?.price : undefined;
  const inStore = { caption: `Opens ${STORE_NAMES[store]}`, onPress: () => openStorePage(store) };
  return (
    <Section title="Billing">
      <ListCard>
        {state === 'trial' && !trialEndsSoon && (
          <ListRow
            icon="notifications-outline"
            title={`Reminder on ${dateOn(trialReminderAt(expiresAt), today)}`}
            caption={mayNotify ? 'A notification, and a note on Home' : 'A note on Home'}
          />
        )}
        {(state === 'trial' || state === 'active') && next && (
          <ListRow
            testID="next-charge"
            icon="calendar-outline"
            title={`${state === 'trial' ? 'First' : 'Next'} charge on ${dateOn(expiresAt, today)}`}
            caption={
              store === 'test'
                ? TEST_STORE_LABEL
                : `${PLAN_NAMES[next.plan]} ${PERIOD_NAMES[next.period]}, billed by ${STORE_NAMES[store]}`
            }
            value={price}
          />
        )}
        {(state === 'grace' || state === 'retry') && (
          <ListRow icon="card-outline" title="Update payment" {...inStore} />
        )}
        {next ? (
          <ListRow icon="close-circle-outline" title="Cancel plan" {...inStore} />
        ) : (
          <ListRow icon="refresh-outline" title="Turn renewal back on" {...inStore} />
        )}
      </ListCard>
    </Section>
  );
}
