/** The name that plugin.js gives the widget in both native projects. */
export const WIDGET_NAME = 'SafeToSpend';
