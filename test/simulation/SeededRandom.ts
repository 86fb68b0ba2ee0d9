import { createHash } from "node:crypto";

type WeightedItems<Item> = readonly (readonly [Item, weight: number])[];

function repeatByWeight<Item>(entries: WeightedItems<Item>) {
  return entries.flatMap(([item, weight]) => Array<Item>(weight).fill(item));
}

/** The same `seed` gives the same sequence of choices. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** An independent sequence, so that one consumer's timing does not shift another's. */
  createStream(name: string) {
    return new SeededRandom(`${this.seed}/${name}`);
  }

  drawBoolean(probability: number) {
    return this.drawFraction() < probability;
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number) {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(0, items.length - 1)];
  }

  pickWeighted<Item>(entries: WeightedItems<Item>) {
    return this.pickItem(repeatByWeight(entries))!;
  }

  /** Draws without replacement, so each cycle yields each item exactly `weight` times. */
  *cycleWeighted<Item>(entries: WeightedItems<Item>): Generator<Item, never> {
    while (true) {
      const items = repeatByWeight(entries);
      while (items.length > 0)
        yield* items.splice(this.drawInteger(0, items.length - 1), 1);
    }
  }

  private drawFraction() {
    const hash = createHash("sha256").update(
      `${this.seed}#${this.drawCount++}`,
    );
    return hash.digest().readUInt32BE() / 2 ** 32;
  }
}
