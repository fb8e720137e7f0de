export function RestorePurchaseRow() {
  return null;
}
