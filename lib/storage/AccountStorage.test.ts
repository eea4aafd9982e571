import AsyncStorage from '@react-native-async-storage/async-storage';

import { failNextWrite } from '@/tests/storageFaults';

import { AccountStorage } from './AccountStorage';
import { StorageWriteError } from './errors';

test('a full disk evicts only the oldest evictable values', async () => {
  const storage = new AccountStorage('account-1');
  await storage.writeValue('card', 'kept');
  for (let day = 21; day >= 1; day -= 1) {
    await storage.writeEvictableValue(`solution/${day}`, day, new Date(2027, 0, day).toISOString());
  }
  failNextWrite();

  await storage.writeValue('card-2', 'new');

  expect(await storage.listKeys('solution/')).toEqual(['solution/21']);
  expect(await storage.listKeys('card')).toEqual(['card', 'card-2']);
});

test('a full disk with nothing to evict rejects the write', async () => {
  failNextWrite();

  await expect(new AccountStorage('account-1').writeValue('card', 1)).rejects.toThrow(
    StorageWriteError,
  );
});

test("destroying one account's values keeps another's", async () => {
  const [storage, otherStorage] = [
    new AccountStorage('account-1'),
    new AccountStorage('account-2'),
  ];
  await storage.writeValue('card', 1);
  await otherStorage.writeValue('card', 2);

  await storage.destroyAllValues();

  expect(await AsyncStorage.getAllKeys()).toEqual(['v1/account-2/card']);
});

test('a write after destruction stores nothing', async () => {
  const storage = new AccountStorage('account-1');
  await storage.destroyAllValues();

  await storage.writeValue('card', 1);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('more entries than one read batch are all returned', async () => {
  const storage = new AccountStorage('account-1');
  await storage.writeEntries(Array.from({ length: 601 }, (_, index) => [`card/${index}`, index]));

  expect(await storage.readEntries('card/')).toHaveLength(601);
});
