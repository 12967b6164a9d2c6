import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconBadge, type IconName } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PLAN_NAMES } from '@/core/features/plans/products';
import type { Offer } from '@/core/features/plans/protocol';
import type { PlanId } from '@/core/features/plans/records';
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
  chosen: PlanId;
  current: PlanId | null;
  onChoose: (plan: PlanId) => void;
}

export function OfferCards({ offers, chosen, current, onChoose }: OfferCardsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const sideBySide = !useIsCramped();
  return (
    <View role="radiogroup" aria-label="Plans" style={[styles.cards, sideBySide && styles.sideBySide]}>
      {offers.map(({ plan, price }) => {
        const isChosen = plan === chosen;
        const name = plan === current ? `${PLAN_NAMES[plan]} · yours` : PLAN_NAMES[plan];
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isChosen}
            label={`${name}, ${price} a month. ${PERKS[plan].join('. ')}`}
            onPress={() => onChoose(plan)}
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
              <Row wrap style={styles.price}>
                <Text variant="title">{price}</Text>
                <Text variant="caption" tone="muted">
                  a month
                </Text>
              </Row>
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
  price: { alignItems: 'baseline', gap: 0, columnGap: space.xs },
}));
