import type { LayoutDirection, TextDirection } from '../../src/ports/layoutDirection';

/** As on a phone, a requested direction takes effect at the next restart. */
export class FakeLayoutDirection implements LayoutDirection {
  private requestedDirection: TextDirection = 'ltr';

  direction: TextDirection = 'ltr';
  restartCount = 0;

  applyDirection(direction: TextDirection) {
    this.requestedDirection = direction;
    return this.direction;
  }

  restartApp = async () => {
    this.restartCount += 1;
    this.direction = this.requestedDirection;
  };
}
