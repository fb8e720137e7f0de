export function TransferRow() {
  return null;
}
