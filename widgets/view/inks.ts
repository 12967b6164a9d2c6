import { type Bucket, BUCKETS } from '@/core/features/buckets/buckets';
import { type Palette, PALETTES, type Scheme } from '@/core/basics/look/palette';
import { ACCENT_PALETTES, FLAMES } from '@/core/basics/look/styles';
import type { WidgetStyle } from '@/core/whole/widgets/snapshot';

type Role = Exclude<keyof Palette, 'buckets' | 'page' | 'link' | 'good' | 'scrim' | 'glass' | 'dangerTint'>;

/** A colour by its role, looked up only when the widget is drawn. */
export type Ink =
  | Role
  | 'warning'
  | 'heroWarning'
  | 'heroDanger'
  | 'flame'
  | 'heroFlame'
  | 'heroTile'
  | Bucket
  | `${Bucket}Tint`;
export type Inks = Record<Ink, `#${string}`>;
export type WidgetLook = Scheme | 'tinted';

const [SOLID, SOFT, FAINT, WASH] = ['#FFFFFF', '#FFFFFFCC', '#FFFFFF40', '#FFFFFF1F'] as const;

function inksFrom({ buckets, page, link, good, scrim, glass, dangerTint, ...roles }: Palette): Inks {
  const bucketInks = BUCKETS.flatMap((bucket) => [
    [bucket, buckets[bucket].ink],
    [`${bucket}Tint`, buckets[bucket].tint],
  ]);
  return {
    ...roles,
    ...Object.fromEntries(bucketInks),
    heroTile: WASH,
    warning: buckets.spend.ink,
    // The hero card is dark in both themes.
    heroWarning: PALETTES.dark.buckets.spend.ink,
    heroDanger: PALETTES.dark.danger,
  };
}

/** On a tinted Home Screen and the Lock Screen, iOS keeps only opacity: a solid fill would swallow its text. */
const TINTED: Palette = {
  ...PALETTES.dark,
  card: '#FFFFFF00',
  tint: WASH,
  border: FAINT,
  primary: FAINT,
  onPrimary: SOLID,
  hero: WASH,
  onHero: SOLID,
  onHeroMuted: SOFT,
  heroTrack: FAINT,
  text: SOLID,
  muted: SOFT,
  accent: SOLID,
  danger: SOLID,
  buckets: {
    spend: { ink: SOLID, tint: WASH },
    save: { ink: SOLID, tint: WASH },
    invest: { ink: SOLID, tint: WASH },
    goals: { ink: SOLID, tint: WASH },
  },
};

const TINTED_INKS: Inks = {
  ...inksFrom(TINTED),
  heroWarning: SOLID,
  heroDanger: SOLID,
  flame: SOLID,
  heroFlame: SOLID,
};

/** Every look, in the accent and the flame that the user's level has unlocked. */
export function inksOf({ accent, flameStyle }: WidgetStyle): Record<WidgetLook, Inks> {
  const { light, dark } = ACCENT_PALETTES[accent];
  const flames = { flame: FLAMES[flameStyle].outer, heroFlame: FLAMES[flameStyle].middle } as Pick<
    Inks,
    'flame' | 'heroFlame'
  >;
  return {
    light: { ...inksFrom(light), ...flames },
    dark: { ...inksFrom(dark), ...flames },
    tinted: TINTED_INKS,
  };
}
