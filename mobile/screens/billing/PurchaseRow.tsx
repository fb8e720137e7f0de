export function PurchaseRow() {
  return null;
}
