import type { View } from 'react-native';

/** Draws a view as a PNG and opens the share sheet, or downloads it in a browser. */
export type SharePicture = (view: View) => Promise<void>;
