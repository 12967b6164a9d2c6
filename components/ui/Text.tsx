import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type } from '@/src/theme/scales';
import { scaledText } from '@/src/theme/textScale';
import { type Tone, useInks } from '@/src/theme/inks';

export type { Tone };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  tone?: Tone;
  /** For a bucket's ink. Prefer `tone`. */
  color?: string;
  center?: boolean;
}

/** Figures are large already, so they grow less with the system's text size. */
const GROWTH_LIMITS: Partial<Record<keyof typeof type, number>> = {
  hero: 1.2,
  figure: 1.3,
  title: 1.5,
  tab: 1.2,
};

export function Text({
  variant = 'body',
  tone = 'text',
  color,
  center,
  style,
  maxFontSizeMultiplier = GROWTH_LIMITS[variant],
  ...props
}: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={scaledText(
        [styles[variant], inks[tone], color !== undefined && { color }, center && styles.center, style],
        props.allowFontScaling === false ? 1 : maxFontSizeMultiplier,
      )}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text variant="section" role="heading" aria-level={level} {...props} />;
}

const styles = StyleSheet.create({ ...type, center: { textAlign: 'center' } });
