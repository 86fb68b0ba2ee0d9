export class EventCounter {
  readonly counts: Record<string, number> = {};

  incrementCount(name: string) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }
}
