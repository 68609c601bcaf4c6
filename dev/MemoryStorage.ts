import type { KeyValueStorage } from '../src/storage/keyValueStorage';

/** Key-value storage that lasts as long as the process. */
export class MemoryStorage implements KeyValueStorage {
  constructor(readonly values = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async multiSet(pairs: [key: string, value: string][]): Promise<void> {
    pairs.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}
