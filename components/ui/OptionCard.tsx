import type { ReactElement, ReactNode } from 'react';
import { radius, space } from '@/src/theme/scales';
import { themedStyles, useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { Icon, IconBadge, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  icon: IconName;
  title: string;
  caption?: string;
  chosen: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** One large choice. Put a set of them in a `Column` with the `radiogroup` role. */
export function OptionCard({
  icon,
  title,
  caption,
  chosen,
  onPress,
  children,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isCramped = useIsCramped();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={caption ? `${title}. ${caption}` : title}
      onPress={onPress}
      style={[styles.card, chosen && styles.chosen]}
    >
      <Row>
        {!isCramped && (
          <IconBadge name={icon} round {...(chosen && { ink: colors.onPrimary, tint: colors.primary })} />
        )}
        <Column grow style={styles.words}>
          <Text variant="row">{title}</Text>
          {caption !== undefined && (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          )}
        </Column>
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          tone={chosen ? 'accent' : 'muted'}
        />
      </Row>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  words: { gap: 2 },
}));
