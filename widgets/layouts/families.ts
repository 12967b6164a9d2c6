import type { WidgetKind } from '@/core/whole/widgets/snapshot';
import catalogue from '../catalogue.json';

export type HomeFamily = 'small' | 'medium' | 'large';
export type Family = HomeFamily | 'inline' | 'circular' | 'rectangular';

export const familiesOf = (kind: WidgetKind): Family[] => catalogue[kind].families as Family[];

export interface Size {
  width: number;
  height: number;
}

/** Points on a 375 by 667 iPhone. Every layout fits these, and stretches into anything larger. */
export const SIZES: Record<Family, Size> = {
  small: { width: 148, height: 148 },
  medium: { width: 321, height: 148 },
  large: { width: 321, height: 324 },
  inline: { width: 225, height: 26 },
  circular: { width: 68, height: 68 },
  rectangular: { width: 153, height: 68 },
};

export const CORNER_RADIUS = 22;
