import { createAccountWrapper } from '@/tests/accountWrapper';
import { failNextWrite } from '@/tests/storageFaults';

import { createCollectionCopy, type Collection } from './collection';
import { readStoredData, saveStoredData, type StoredQuery } from './storedQuery';

const cardsQuery: StoredQuery<Collection<{ id: string }>> = {
  queryKey: ['cards'],
  fetchData: jest.fn(),
  localCopy: createCollectionCopy(),
};
const [FIRST_CARD, SECOND_CARD] = [{ id: 'a' }, { id: 'b' }];

async function readRecordsAfterRestart() {
  const { scope } = await createAccountWrapper();
  return (await readStoredData(scope, cardsQuery))?.records;
}

test('data that does not fit in storage is still shown', async () => {
  const { scope } = await createAccountWrapper();
  failNextWrite();

  await saveStoredData(scope, cardsQuery, { records: [FIRST_CARD], cursor: 1 });

  expect(await readStoredData(scope, cardsQuery)).toEqual({ records: [{ id: 'a' }], cursor: 1 });
});

test('the write after a failed one stores the records that it missed', async () => {
  const { scope } = await createAccountWrapper();
  failNextWrite();
  await saveStoredData(scope, cardsQuery, { records: [FIRST_CARD], cursor: 1 });

  await saveStoredData(scope, cardsQuery, { records: [FIRST_CARD, SECOND_CARD], cursor: 2 });

  expect(await readRecordsAfterRestart()).toEqual([{ id: 'a' }, { id: 'b' }]);
});

test('a record deleted while it is being written does not return after a restart', async () => {
  const { scope } = await createAccountWrapper();

  await Promise.all([
    saveStoredData(scope, cardsQuery, { records: [FIRST_CARD], cursor: 1 }),
    saveStoredData(scope, cardsQuery, { records: [], cursor: 2 }),
  ]);

  expect(await readRecordsAfterRestart()).toEqual([]);
});
