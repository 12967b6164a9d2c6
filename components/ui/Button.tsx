import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, raised, space, TOUCH_TARGET } from '@/src/theme/scales';
import { themedStyles, useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { primary: 'onPrimary', secondary: 'text', quiet: 'link', danger: 'danger' } satisfies Record<
  string,
  Tone
>;

interface ButtonProps extends TouchableProps {
  kind?: keyof typeof TONES;
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
  /** Shown instead of `label`, when a screen reader needs more words than the eye does. */
  text?: string;
}

export function Button({
  kind = 'primary',
  small,
  icon,
  busy,
  text,
  style,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isCramped = useIsCramped();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        small && styles.small,
        isCramped && styles.cramped,
        styles[kind],
        kind === 'primary' && !small && raised,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && !isCramped && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text variant={small ? 'label' : 'row'} tone={tone} center style={styles.text}>
        {text ?? props.label}
      </Text>
    </Touchable>
  );
}

type IconControlProps = TouchableProps & { icon: IconName };

export function IconButton({
  icon,
  bordered,
  tone = 'text',
  ...props
}: IconControlProps & { bordered?: boolean; tone?: Tone }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.iconButton, bordered && styles.secondary]} {...props}>
      <Icon name={icon} size={bordered ? 20 : 22} tone={tone} />
    </Touchable>
  );
}

export function RoundAction({ icon, ...props }: IconControlProps): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <Touchable style={[styles.round, isCramped && styles.roomy]} {...props}>
      <View style={[styles.disc, raised]}>
        <Icon name={icon} size={25} tone="onPrimary" />
      </View>
      <Text variant="label" center maxFontSizeMultiplier={1.3}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 54,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  small: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: 14, borderRadius: radius.input },
  cramped: { paddingHorizontal: space.md },
  text: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  quiet: { minHeight: TOUCH_TARGET },
  danger: { backgroundColor: colors.dangerTint },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { flex: 1, maxWidth: 106, alignItems: 'center', gap: space.sm },
  roomy: { minWidth: 90 },
  disc: {
    width: 58,
    height: 58,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
