export function FreeItemsNotice() {
  return null;
}
