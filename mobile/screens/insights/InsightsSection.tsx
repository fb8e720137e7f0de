export function InsightsSection() {
  return null;
}
