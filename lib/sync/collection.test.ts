import { AccountStorage } from '@/lib/storage/AccountStorage';

import { createCollectionCopy, fetchCollection } from './collection';

test('fetching follows the feed from the previous cursor to its last page', async () => {
  const previous = { records: [{ id: 'a' }, { id: 'b' }], cursor: 2 };

  const collection = await fetchCollection(previous, async (cursor) =>
    cursor === 2
      ? { items: [{ id: 'c' }], deletedIds: [], cursor: 3, hasMore: true }
      : { items: [], deletedIds: ['a'], cursor: 4, hasMore: false },
  );

  expect(collection).toEqual({ records: [{ id: 'b' }, { id: 'c' }], cursor: 4 });
});

test('the stored copy reflects added and deleted records', async () => {
  const storage = new AccountStorage('account-1');
  const localCopy = createCollectionCopy();
  const firstData = { records: [{ id: 'a' }], cursor: 1 };
  const secondSnapshot = { data: { records: [{ id: 'b' }], cursor: 3 }, sentSequence: 7 };
  await localCopy.writeSnapshot(storage, 'cards', { data: firstData, sentSequence: 0 }, undefined);

  await localCopy.writeSnapshot(storage, 'cards', secondSnapshot, firstData);

  expect(await localCopy.readSnapshot(storage, 'cards')).toEqual(secondSnapshot);
});
