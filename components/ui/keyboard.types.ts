import type { Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

export interface KeyboardScrollProps extends ScrollViewProps {
  ref: Ref<ScrollView>;
  /** The room to leave between the focused field and the keyboard. */
  bottomOffset: number;
}

export type KeyboardViewProps = Pick<ViewProps, 'style' | 'onLayout' | 'children'>;
