import type { PerBucket } from '@/core/features/buckets/buckets';

export interface Palette {
  page: string;
  card: string;
  tint: string;
  border: string;
  primary: string;
  onPrimary: string;
  hero: string;
  onHero: string;
  onHeroMuted: string;
  heroTrack: string;
  text: string;
  muted: string;
  accent: string;
  link: string;
  danger: string;
  dangerTint: string;
  good: string;
  scrim: string;
  glass: string;
  buckets: PerBucket<{ ink: string; tint: string }>;
}

export type Scheme = 'light' | 'dark';

/** Plain data, so that the app and the widgets wear the same colours. */
export const PALETTES: Record<Scheme, Palette> = {
  light: {
    page: '#FAF9FB',
    card: '#FFFFFF',
    tint: '#F3EBF1',
    border: '#E9E1EB',
    primary: '#20142A',
    onPrimary: '#FFFFFF',
    hero: '#20142A',
    onHero: '#FFFFFF',
    onHeroMuted: '#DCCFE2',
    heroTrack: '#FFFFFF2E',
    text: '#1C1C1E',
    muted: '#6B5F70',
    accent: '#4B2C40',
    link: '#6C4C7A',
    danger: '#B3261E',
    dangerTint: '#FBECEA',
    good: '#2F6B47',
    scrim: '#130D1980',
    glass: '#FFFFFFD9',
    buckets: {
      spend: { ink: '#96531F', tint: '#F7EEE5' },
      save: { ink: '#456651', tint: '#EAF2EA' },
      invest: { ink: '#486081', tint: '#EAF0F6' },
      goals: { ink: '#735380', tint: '#F2ECF5' },
    },
  },
  dark: {
    page: '#130D19',
    card: '#1E1626',
    tint: '#2C2136',
    border: '#362A41',
    primary: '#EADCF0',
    onPrimary: '#20142A',
    hero: '#3A2749',
    onHero: '#FFFFFF',
    onHeroMuted: '#DCCFE2',
    heroTrack: '#FFFFFF2E',
    text: '#F5F0F7',
    muted: '#B3A6BA',
    accent: '#E3C4D8',
    link: '#CDB0DC',
    danger: '#FF9A90',
    dangerTint: '#3D1F24',
    good: '#8FD3A8',
    scrim: '#000000A6',
    glass: '#1E1626E0',
    buckets: {
      spend: { ink: '#F0B584', tint: '#3A2A1E' },
      save: { ink: '#9BD0AE', tint: '#1F3328' },
      invest: { ink: '#A5C0E6', tint: '#202C3E' },
      goals: { ink: '#D2B2E0', tint: '#33253C' },
    },
  },
};
