import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconBadge, type IconName } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { heldProduct, isSameProduct, PLAN_NAMES, type Product } from '@/core/features/plans/products';
import type { Offer } from '@/core/features/plans/protocol';
import type { PlanId } from '@/core/features/plans/records';
import type { Standing } from '@/core/features/plans/standing';
import { priceOf } from '@/src/plans/pitch';
import { radius, space } from '@/src/theme/scales';
import { themedStyles, useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { Checklist } from './Checklist';

export const PLAN_ICONS: Record<PlanId, IconName> = { solo: 'person-outline', family: 'people-outline' };

const PERKS: Record<PlanId, string[]> = {
  solo: ['Link your bank', 'Paychecks spotted', 'Purchases logged', 'Bills checked off'],
  family: ['Everything in Solo', 'For a parent and every linked teen', 'Each teen’s bank stays private'],
};

interface OfferCardsProps {
  offers: Offer[];
  chosen: Product;
  standing: Standing;
  onChoose: (product: Product) => void;
}

/** The price that renews is the largest text on the Paywall. */
export function OfferCards({ offers, chosen, standing, onChoose }: OfferCardsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const sideBySide = !useIsCramped();
  const current = standing.plan && standing.subscription && heldProduct(standing.subscription);
  return (
    <View role="radiogroup" aria-label="Plans" style={[styles.cards, sideBySide && styles.sideBySide]}>
      {offers.map((offer) => {
        const { plan, period, price } = offer;
        if (period !== chosen.period) return null;
        const isChosen = plan === chosen.plan;
        const name = isSameProduct(offer, current) ? `${PLAN_NAMES[plan]} · yours` : PLAN_NAMES[plan];
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isChosen}
            label={`${name}, ${priceOf(offer)}. ${PERKS[plan].join('. ')}`}
            onPress={() => onChoose({ plan, period })}
            style={[styles.card, sideBySide && layout.grow, isChosen && styles.chosen]}
          >
            <Row spread>
              <IconBadge
                name={PLAN_ICONS[plan]}
                size={36}
                round
                {...(isChosen && { ink: colors.onPrimary, tint: colors.primary })}
              />
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                tone={isChosen ? 'accent' : 'muted'}
              />
            </Row>
            <Column gap="xs">
              <Text variant="row">{name}</Text>
              <Text variant={price.length > 7 ? 'title' : 'figure'}>{price}</Text>
              <Text variant="caption" tone="muted">{`a ${period}`}</Text>
            </Column>
            <Checklist items={PERKS[plan]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cards: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  card: {
    gap: space.md,
    padding: space.md,
    paddingBottom: space.card,
    borderRadius: radius.feature,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent },
}));
