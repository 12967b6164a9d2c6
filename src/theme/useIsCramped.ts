import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from './scales';
import { browserTextScale } from './textScale';

/** A 390 px phone at 150% text. */
const LEAST_ROOM = 260;

/** True when large text leaves no room for things side by side. Stack them, and drop decoration. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, COLUMN_WIDTH) / (fontScale * browserTextScale()) < LEAST_ROOM;
}
