import type { ReactElement, Ref } from 'react';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { KeyboardScrollProps, KeyboardViewProps } from './keyboard.types';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Keeps the focused field in view. */
export function KeyboardScroll({ ref, ...props }: KeyboardScrollProps): ReactElement {
  return <KeyboardAwareScrollView ref={ref as Ref<KeyboardAwareScrollViewRef>} {...props} />;
}

/** Ends where the keyboard begins. */
export function KeyboardRoom(props: KeyboardViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** Rests above the home bar, and rides on the keyboard. */
export function KeyboardFooter(props: KeyboardViewProps): ReactElement {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}
