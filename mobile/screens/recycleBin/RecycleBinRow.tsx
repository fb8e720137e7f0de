export function RecycleBinRow() {
  return null;
}
