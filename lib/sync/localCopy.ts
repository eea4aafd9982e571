import type { AccountStorage } from '@/lib/storage/AccountStorage';

/** Server data, and the last outbox sequence that the server had applied before returning it. */
export interface Snapshot<T> {
  data: T;
  sentSequence: number;
}

/** How a stored query keeps its snapshot on the phone. */
export interface LocalCopy<T> {
  readSnapshot(storage: AccountStorage, key: string): Promise<Snapshot<T> | undefined>;
  writeSnapshot(
    storage: AccountStorage,
    key: string,
    snapshot: Snapshot<T>,
    previousData: T | undefined,
  ): Promise<void>;
}

/** Stores the snapshot under one key. */
export function createDocumentCopy<T>(): LocalCopy<T> {
  return {
    readSnapshot: (storage, key) => storage.readValue(key),
    writeSnapshot: (storage, key, snapshot) => storage.writeValue(key, snapshot),
  };
}

/** Stores the snapshot under one key that is evicted, oldest first, when space runs out. */
export function createEvictableCopy<T>(getCreatedAt: (data: T) => string): LocalCopy<T> {
  return {
    ...createDocumentCopy<T>(),
    writeSnapshot: (storage, key, snapshot) =>
      storage.writeEvictableValue(key, snapshot, getCreatedAt(snapshot.data)),
  };
}
