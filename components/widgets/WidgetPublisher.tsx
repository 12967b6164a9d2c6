export function WidgetPublisher(): null {
  return null;
}
