export function WatchRow() {
  return null;
}
