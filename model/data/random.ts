/** A seeded generator (Park and Miller's), so that the same examples give the same training data. */
export class Random {
  private static readonly MODULUS = 2_147_483_647;
  private static readonly MULTIPLIER = 48_271;

  constructor(private state: number) {}

  /** From `min` to `max`, both included. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  private drawFraction(): number {
    this.state = (this.state * Random.MULTIPLIER) % Random.MODULUS;
    return this.state / Random.MODULUS;
  }
}
