import type { LocalCopy } from './localCopy';

interface Identified {
  id: string;
}

/** A whole server collection, in no particular order, as of a change feed's `cursor`. */
export interface Collection<T extends Identified> {
  records: T[];
  cursor: number;
}

interface ChangePage<T> {
  items: T[];
  deletedIds: string[];
  cursor: number;
  hasMore: boolean;
}

interface CollectionMetadata {
  cursor: number;
  sentSequence: number;
}

/** Follows a change feed from `previous.cursor` to its end. */
export async function fetchCollection<T extends Identified>(
  previous: Collection<T> | undefined,
  fetchPage: (cursor: number) => Promise<ChangePage<T>>,
): Promise<Collection<T>> {
  const recordsById = new Map(previous?.records.map((record) => [record.id, record]));
  let cursor = previous?.cursor ?? 0;
  let hasMore = true;
  while (hasMore) {
    const page = await fetchPage(cursor);
    for (const item of page.items) recordsById.set(item.id, item);
    for (const id of page.deletedIds) recordsById.delete(id);
    ({ cursor, hasMore } = page);
  }
  return { records: [...recordsById.values()], cursor };
}

/** Stores one key per record, and writes only the records that changed. */
export function createCollectionCopy<T extends Identified>(): LocalCopy<Collection<T>> {
  return {
    async readSnapshot(storage, key) {
      const metadata = await storage.readValue<CollectionMetadata>(key);
      if (metadata === undefined) return undefined;
      const entries = await storage.readEntries<T>(getRecordKey(key, ''));
      const records = entries.map(([, record]) => record);
      return { data: { records, cursor: metadata.cursor }, sentSequence: metadata.sentSequence };
    },

    async writeSnapshot(storage, key, { data, sentSequence }, previousData) {
      const previousRecords = new Set(previousData?.records);
      const currentIds = new Set(data.records.map((record) => record.id));
      const changedRecords = data.records.filter((record) => !previousRecords.has(record));
      const deletedRecords = [...previousRecords].filter((record) => !currentIds.has(record.id));

      await storage.deleteValues(deletedRecords.map((record) => getRecordKey(key, record.id)));
      await storage.writeEntries(
        changedRecords.map((record) => [getRecordKey(key, record.id), record]),
      );
      // Written last: after an interrupted write, the old cursor fetches the same changes again.
      await storage.writeValue(key, {
        cursor: data.cursor,
        sentSequence,
      } satisfies CollectionMetadata);
    },
  };
}

function getRecordKey(collectionKey: string, recordId: string): string {
  return `${collectionKey}/records/${recordId}`;
}
