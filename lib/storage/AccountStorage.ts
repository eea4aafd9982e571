import AsyncStorage from '@react-native-async-storage/async-storage';

import { StorageWriteError } from './errors';

const FORMAT_VERSION = 1;
const EVICTION_PREFIX = 'evictable/';
const EVICTION_BATCH_SIZE = 20;
/** `multiGet` deduplicates its keys in quadratic time. */
const READ_BATCH_SIZE = 250;

type StorageEntry<T> = readonly [key: string, value: T];

/** One account's JSON values in AsyncStorage, one key per record. */
export class AccountStorage {
  private readonly namespace: string;
  private isDestroyed = false;

  constructor(accountId: string) {
    this.namespace = `v${FORMAT_VERSION}/${accountId}/`;
  }

  async readValue<T>(key: string): Promise<T | undefined> {
    const json = await AsyncStorage.getItem(this.namespace + key);
    return json === null ? undefined : (JSON.parse(json) as T);
  }

  async readEntries<T>(prefix: string): Promise<StorageEntry<T>[]> {
    const keys = (await this.listKeys(prefix)).map((key) => this.namespace + key);
    const pairs: StorageEntry<string | null>[] = [];
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      pairs.push(...(await AsyncStorage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))));
    }
    return pairs.flatMap(([key, json]) =>
      json === null ? [] : [[key.slice(this.namespace.length), JSON.parse(json) as T] as const],
    );
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.namespace + prefix))
      .map((key) => key.slice(this.namespace.length));
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeEntries([[key, value]]);
  }

  /** Writes a value that is evicted, oldest `createdAt` first, when another write needs space. */
  writeEvictableValue(key: string, value: unknown, createdAt: string): Promise<void> {
    return this.writeEntries([
      [key, value],
      [EVICTION_PREFIX + key, Date.parse(createdAt)],
    ]);
  }

  /** Rejects with StorageWriteError when the write still fails after every eviction. */
  async writeEntries(entries: StorageEntry<unknown>[]): Promise<void> {
    if (this.isDestroyed || entries.length === 0) return;
    try {
      await AsyncStorage.multiSet(
        entries.map(([key, value]) => [this.namespace + key, JSON.stringify(value)]),
      );
    } catch (error) {
      const evictedCount = await this.evictOldestValues();
      if (evictedCount === 0) throw new StorageWriteError(error);
      await this.writeEntries(entries);
    }
  }

  async deleteValues(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await AsyncStorage.multiRemove(
      keys.flatMap((key) => [this.namespace + key, this.namespace + EVICTION_PREFIX + key]),
    );
  }

  /** Deletes every value and ignores later writes, such as those of requests still in flight. */
  async destroyAllValues(): Promise<void> {
    this.isDestroyed = true;
    await this.deleteValues(await this.listKeys(''));
  }

  private async evictOldestValues(): Promise<number> {
    const markers = await this.readEntries<number>(EVICTION_PREFIX);
    const keys = markers
      .sort(([, leftTime], [, rightTime]) => leftTime - rightTime)
      .slice(0, EVICTION_BATCH_SIZE)
      .map(([markerKey]) => markerKey.slice(EVICTION_PREFIX.length));
    await this.deleteValues(keys);
    return keys.length;
  }
}
