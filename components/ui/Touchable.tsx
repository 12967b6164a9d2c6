import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from './isSecondTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader says. No control can be built without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Pressing it can bring another control under the finger, which a double tap must not press too. */
  givesWay?: boolean;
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
  givesWay,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={givesWay ? (event) => isSecondTap(event) || onPress?.(event) : onPress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
