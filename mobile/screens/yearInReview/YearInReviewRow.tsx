export function YearInReviewRow() {
  return null;
}
