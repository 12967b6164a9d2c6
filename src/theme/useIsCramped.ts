import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from './scales';
import { browserTextScale } from './textScale';

/** A 390 px phone at 150% text. */
const LEAST_ROOM = 260;

/** The width between a screen's gutters. */
export const useContentWidth = (): number =>
  Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.gutter;

/** How much larger than usual the user has set text. */
export const useTextScale = (): number => useWindowDimensions().fontScale * browserTextScale();

/** True when large text leaves no room for things side by side. Stack them, and drop decoration. */
export function useIsCramped(): boolean {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) / useTextScale() < LEAST_ROOM;
}
