/** Draws nothing. A test finds it by type and fires its `scan` event. */
export function FakeQrScanner() {
  return null;
}
