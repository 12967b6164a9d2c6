import { themedStyles } from './theme';

const TONES = [
  'text',
  'muted',
  'accent',
  'link',
  'danger',
  'good',
  'onPrimary',
  'onHero',
  'onHeroMuted',
] as const;
export type Tone = (typeof TONES)[number];

/** A text colour for each tone. A sheet's styles cost less to draw with than ones written in place. */
export const useInks = themedStyles(
  (colors) =>
    Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])) as Record<
      Tone,
      { color: string }
    >,
);
