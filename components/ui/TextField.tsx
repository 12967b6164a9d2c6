import { type ComponentType, createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { fonts, radius, space, type } from '@/src/theme/scales';
import { scaledText } from '@/src/theme/textScale';
import { themedStyles, useColors, useScheme } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A sheet swaps in the input that knows how to lift it above the keyboard. */
export const InputContext = createContext<{ Input: ComponentType<TextInputProps> }>({ Input: TextInput });

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  icon?: IconName;
  prefix?: string;
  suffix?: ReactNode;
  large?: boolean;
  hideLabel?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  hideLabel,
  onChange,
  icon,
  prefix,
  suffix,
  large,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const { Input } = use(InputContext);
  const isCramped = useIsCramped();
  const growthLimit = large ? 1.3 : undefined;
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} hideLabel={hideLabel}>
      <View
        style={[styles.box, large && styles.largeBox, focused && styles.focused, !!error && styles.invalid]}
      >
        {icon && !isCramped && <Icon name={icon} size={18} tone="muted" />}
        {prefix !== undefined && (
          <Text variant={large ? 'title' : 'row'} tone="muted" aria-hidden>
            {prefix}
          </Text>
        )}
        <Input
          {...input}
          aria-label={label}
          aria-invalid={!!error}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={growthLimit}
          style={scaledText(
            [styles.input, large && styles.largeInput, input.multiline && styles.multiline],
            growthLimit,
          )}
        />
        {suffix}
      </View>
    </Field>
  );
}

/** Holds what was typed. `readAmount` turns it into cents when the form is sent. */
export function MoneyField(props: TextFieldProps): ReactElement {
  const prefix = props.value.includes('$') ? undefined : '$';
  return <TextField prefix={prefix} placeholder="0.00" inputMode="decimal" autoComplete="off" {...props} />;
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  largeBox: { minHeight: 64, borderRadius: radius.card, paddingHorizontal: space.card },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // The box draws the focus ring. 16 px keeps a phone's browser from zooming in.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  largeInput: { ...type.figure, fontSize: 30 },
  multiline: { minHeight: 128, paddingVertical: space.md, textAlignVertical: 'top' },
}));
