/** Device storage. Every method rejects when the platform call fails. */
export interface KeyValueStorage {
  /** Resolves to null when `key` has no value. */
  load(key: string): Promise<string | null>;
  save(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
