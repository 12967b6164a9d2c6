export function WidgetOffer(): null {
  return null;
}
