export class EventCounter {
  readonly counts: Record<string, number> = {};

  incrementCount(name: string, amount = 1) {
    this.counts[name] = (this.counts[name] ?? 0) + amount;
  }
}
