const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park–Miller generator. It makes sample data reproducible, and is not for secrets. */
export class SeededRandom {
  /** `state` is the seed, an integer from 1 to 2^31 - 2. */
  constructor(private state: number) {}

  /** Returns an integer from 0 to `upperBound - 1`. */
  getInteger(upperBound: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state % upperBound;
  }

  /** Returns true with a probability of 1 / `denominator`. */
  isOneIn(denominator: number): boolean {
    return this.getInteger(denominator) === 0;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(items.length)] as Item;
  }
}
