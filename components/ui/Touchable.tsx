import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader says. No control can be built without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Made to be tapped several times running, as a stepper is. Any other control takes a double tap as one. */
  repeats?: boolean;
}

/** A browser presses buttons on Space, but leaves checkboxes, radios, switches and tabs to the page. */
function pressOnSpace(event: KeyboardEvent): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  (event.currentTarget as HTMLElement).click();
}

export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  repeats,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={repeats ? onPress : (event) => isSecondTap(event) || onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
