export function WidgetRow() {
  return null;
}
