import type { KeyValueStorage } from "@/lib/device/adapters";

/** Like AsyncStorage on iOS, it writes the keys of a batch one by one. */
export class InMemoryStorage implements KeyValueStorage {
  values = new Map<string, string>();
  /** Keys set or removed so far. */
  writeCount = 0;
  isFull = false;
  /** Reading one of these throws, and fails its whole multiGet as on Android. */
  unreadableKeys = new Set<string>();
  /** Runs before each key is set or removed. It may throw to fail the write. */
  onBeforeWrite: (key: string) => void = () => {};

  async getItem(key: string) {
    return this.readValue(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key): [string, string | null] => [
      key,
      this.readValue(key),
    ]);
  }

  setItem(key: string, value: string) {
    return this.multiSet([[key, value]]);
  }

  async multiSet(pairs: readonly (readonly [string, string])[]) {
    for (const [key, value] of pairs) {
      if (this.isFull) throw new Error("database or disk is full");
      this.onBeforeWrite(key);
      this.values.set(key, value);
      this.unreadableKeys.delete(key);
      this.writeCount += 1;
    }
  }

  removeItem(key: string) {
    return this.multiRemove([key]);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.onBeforeWrite(key);
      this.values.delete(key);
      this.writeCount += 1;
    }
  }

  findKeys(substring: string) {
    return [...this.values.keys()].filter((key) => key.includes(substring));
  }

  private readValue(key: string) {
    if (this.unreadableKeys.has(key))
      throw new Error(`cannot read the row of key ${key}`);
    return this.values.get(key) ?? null;
  }
}
