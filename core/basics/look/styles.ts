import { type Palette, PALETTES, type Scheme } from './palette';

export const FLAME_STYLES = ['classic', 'blue', 'aurora', 'cosmic', 'rose', 'gold'] as const;
export type FlameStyle = (typeof FLAME_STYLES)[number];

/** Paint, from the outside in. Text never takes it. `outer` keeps a contrast of 3 on light and dark cards. */
export type FlamePaint = Record<'deep' | 'outer' | 'middle' | 'core', string>;

export const FLAMES: Record<FlameStyle, FlamePaint> = {
  classic: { deep: '#D9482B', outer: '#EC6A28', middle: '#FFA63D', core: '#FFE39A' },
  blue: { deep: '#2456C9', outer: '#3583EE', middle: '#6CC2FF', core: '#DDF4FF' },
  aurora: { deep: '#0E7A6B', outer: '#15A078', middle: '#5FDFA4', core: '#E4FFD6' },
  cosmic: { deep: '#6236C4', outer: '#9660EE', middle: '#D79BFF', core: '#FFE6FB' },
  rose: { deep: '#C22A66', outer: '#EC508C', middle: '#FF9BB4', core: '#FFE9DF' },
  gold: { deep: '#96600C', outer: '#BD860F', middle: '#F6C453', core: '#FFF8DC' },
};

export const ACCENTS = ['aubergine', 'ocean', 'forest', 'sunset', 'berry'] as const;
export type Accent = (typeof ACCENTS)[number];

type Tones = Pick<Palette, 'tint' | 'primary' | 'hero' | 'onHeroMuted' | 'accent' | 'link'>;

// prettier-ignore
const TONES: Record<Exclude<Accent, 'aubergine'>, Record<Scheme, Tones>> = {
  ocean: {
    light: { tint: '#E8F0F8', primary: '#0F2540', hero: '#0F2540', onHeroMuted: '#C8D9EC', accent: '#1B4776', link: '#2B5C92' },
    dark: { tint: '#1B2638', primary: '#D3E5FA', hero: '#1E3655', onHeroMuted: '#C8D9EC', accent: '#B4D4F7', link: '#9FC5F2' },
  },
  forest: {
    light: { tint: '#E8F2EB', primary: '#10291E', hero: '#10291E', onHeroMuted: '#C9E0D2', accent: '#1D4D36', link: '#2A6548' },
    dark: { tint: '#1A2B24', primary: '#D2EDDC', hero: '#1D3D2F', onHeroMuted: '#C9E0D2', accent: '#B2E0C4', link: '#9BD6B3' },
  },
  sunset: {
    light: { tint: '#FAEEE5', primary: '#40190C', hero: '#40190C', onHeroMuted: '#F0D4C4', accent: '#7D3414', link: '#94461F' },
    dark: { tint: '#33231F', primary: '#FBDFCC', hero: '#52291A', onHeroMuted: '#F0D4C4', accent: '#F9C9A8', link: '#F3B58C' },
  },
  berry: {
    light: { tint: '#FAEBF1', primary: '#420F29', hero: '#420F29', onHeroMuted: '#F0CFDD', accent: '#7F1C4B', link: '#992F60' },
    dark: { tint: '#341E2D', primary: '#FBD9E8', hero: '#54203C', onHeroMuted: '#F0CFDD', accent: '#F8BFD8', link: '#F3A8C9' },
  },
};

const toned = (accent: keyof typeof TONES): Record<Scheme, Palette> => ({
  light: { ...PALETTES.light, ...TONES[accent].light },
  dark: { ...PALETTES.dark, ...TONES[accent].dark },
});

/** The whole palette in each accent. Buckets keep their own colours. */
export const ACCENT_PALETTES: Record<Accent, Record<Scheme, Palette>> = {
  aubergine: PALETTES,
  ocean: toned('ocean'),
  forest: toned('forest'),
  sunset: toned('sunset'),
  berry: toned('berry'),
};
