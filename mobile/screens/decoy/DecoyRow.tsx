export function DecoyRow() {
  return null;
}
