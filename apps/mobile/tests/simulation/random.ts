import fc from 'fast-check';

const RANGE = 2 ** 30;

/** The source of every choice in one run, so that its seed reproduces it. */
export class Random {
  private readonly integers: Iterator<number>;

  constructor(seed: number) {
    const arbitrary = fc.noBias(fc.infiniteStream(fc.nat(RANGE - 1)));
    [this.integers] = fc.sample(arbitrary, { seed, numRuns: 1 });
  }

  /** Returns a number from 0 up to but excluding 1, as `Math.random` does. */
  pickFraction(): number {
    return this.integers.next().value / RANGE;
  }

  /** Returns undefined if `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.pickFraction() * items.length)];
  }
}
