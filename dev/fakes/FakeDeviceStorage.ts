import type { DeviceStorage } from '@/lib/storage/DeviceStorage';

export class FakeDeviceStorage implements DeviceStorage {
  readonly valuesByKey = new Map<string, string>();
  /** The most characters that all values together can hold. */
  capacity = Infinity;

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.valuesByKey.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    const size = this.calculateSize() - (this.valuesByKey.get(key)?.length ?? 0) + value.length;
    if (size > this.capacity) {
      return Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)'));
    }
    this.valuesByKey.set(key, value);
    return Promise.resolve();
  }

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.valuesByKey.keys()]);
  }

  multiRemove(keys: string[]): Promise<void> {
    keys.forEach((key) => this.valuesByKey.delete(key));
    return Promise.resolve();
  }

  calculateSize(): number {
    return [...this.valuesByKey.values()].reduce((size, value) => size + value.length, 0);
  }
}
