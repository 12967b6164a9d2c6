import { later } from './later';

/** A bottom sheet, open for as long as it is rendered. Its libraries are the app's heaviest, so Home opens without them. */
export const Sheet = later('SheetPanel');
