import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type } from '@/src/theme/scales';
import { scaledText } from '@/src/theme/textScale';
import { useColors } from '@/src/theme/theme';

export type Tone =
  'text' | 'muted' | 'accent' | 'link' | 'danger' | 'good' | 'onPrimary' | 'onHero' | 'onHeroMuted';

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
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={scaledText(
        [type[variant], { color: color ?? colors[tone] }, center && { textAlign: 'center' }, style],
        props.allowFontScaling === false ? 1 : maxFontSizeMultiplier,
      )}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text variant="section" role="heading" aria-level={level} {...props} />;
}
