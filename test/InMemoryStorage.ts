import type { KeyValueStorage } from '../src/types/KeyValueStorage';

const MAX_VALUE_BYTES = 2_000_000;
const MAX_BATCH_KEYS = 999;

/** Storage with Android's limits, and a hook that can fail or delay any call. */
export class InMemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  beforeCall?: (method: keyof KeyValueStorage, keys: string[]) => unknown;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  failWrites() {
    this.beforeCall = (method) => {
      if (['save', 'setMany', 'removeMany', 'clear'].includes(method)) {
        throw new Error(`Injected failure of ${method}`);
      }
    };
  }

  async load(key: string) {
    await this.startCall('load', [key]);
    return this.readValue(key);
  }

  async save(key: string, value: string) {
    await this.startCall('save', [key]);
    this.values.set(key, value);
  }

  async clear() {
    await this.startCall('clear', []);
    this.values.clear();
  }

  async getMany(keys: string[]) {
    await this.startCall('getMany', keys);
    return Object.fromEntries(keys.map((key) => [key, this.readValue(key)]));
  }

  async setMany(entries: Record<string, string>) {
    await this.startCall('setMany', Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]) {
    await this.startCall('removeMany', keys);
    keys.forEach((key) => this.values.delete(key));
  }

  async getAllKeys() {
    await this.startCall('getAllKeys', []);
    return [...this.values.keys()];
  }

  private async startCall(method: keyof KeyValueStorage, keys: string[]) {
    if (keys.length > MAX_BATCH_KEYS) {
      throw new Error(
        `${method} received ${keys.length} keys, above ${MAX_BATCH_KEYS}`,
      );
    }
    await this.beforeCall?.(method, keys);
  }

  private readValue(key: string) {
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_VALUE_BYTES) {
      throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    return value;
  }
}
