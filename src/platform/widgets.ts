import type { WidgetHost } from './widgets.types';

/** Null wherever there are no widgets: here in a browser, and in Expo Go on either phone. */
export const widgetHost: WidgetHost | null = null;
