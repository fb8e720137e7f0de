export function SpendingSection() {
  return null;
}
