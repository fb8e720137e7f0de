export function AboutRow() {
  return null;
}
