import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  color?: string;
}

export interface ChoiceProps<Value> extends Omit<FieldProps<Value>, 'value'> {
  value: Value | null | undefined;
  options: readonly Option<Value>[];
  hideLabel?: boolean;
}

/** Options from a list of values and a table of their names. */
export function optionsOf<Value extends string>(
  values: readonly Value[],
  names: Record<Value, string>,
  icons?: Record<Value, IconName>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: names[value], icon: icons?.[value] }));
}

interface ChipProps extends TouchableProps {
  icon?: IconName;
  color?: string;
  chosen?: boolean;
}

export function Chip({ icon, color, chosen, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = chosen ? 'accent' : 'muted';
  return (
    <Touchable style={[styles.chip, chosen && styles.chosen]} {...props}>
      {icon && <Icon name={icon} size={16} tone={tone} color={color} />}
      <Text variant="label" tone={chosen ? 'accent' : 'text'} style={layout.shrink}>
        {props.label}
      </Text>
    </Touchable>
  );
}

/** Pick one of several, in pills that wrap. */
export function ChipField<Value>({ options, value, onChange, ...frame }: ChoiceProps<Value>): ReactElement {
  return (
    <Field {...frame}>
      <Row wrap gap="sm" role="radiogroup" aria-label={frame.label}>
        {options.map(({ value: own, ...option }) => (
          <Chip
            key={option.label}
            {...option}
            role="radio"
            aria-checked={own === value}
            chosen={own === value}
            onPress={() => onChange(own)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Pick one of a few short options, on one track. */
export function SegmentField<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  // A pair shares the track equally, and four that must wrap do so two by two.
  const size = isCramped ? options.length === 4 && styles.half : options.length === 2 && styles.equal;
  return (
    <Field {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.track}>
        {options.map(({ value: own, label, color }) => (
          <Touchable
            key={label}
            label={label}
            role="radio"
            aria-checked={own === value}
            onPress={() => onChange(own)}
            style={[styles.segment, size, own === value && styles.thumb]}
          >
            <Text
              variant="label"
              tone={own === value ? 'text' : 'muted'}
              color={own === value ? color : undefined}
              center
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: {
    borderColor: colors.accent,
    backgroundColor: colors.tint,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.tint,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.tint,
  },
  equal: { flexBasis: 0 },
  half: { minWidth: '45%' },
  thumb: { borderColor: colors.accent, backgroundColor: colors.card },
}));
