export function TitleSearchRow() {
  return null;
}
