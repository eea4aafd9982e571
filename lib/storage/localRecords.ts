import { useQuery } from '@tanstack/react-query';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';

import { buildLocalQueryOptions } from './localQuery';

/** Returns the accessors of records that exist only on this phone, stored under `<name>/<id>`. */
export function defineLocalRecords<T extends { id: string }>(name: string) {
  const keyPrefix = `${name}/`;

  function buildOptions({ storage }: AccountScope) {
    return buildLocalQueryOptions(['local-records', name], async () =>
      (await storage.readEntries<T>(keyPrefix)).map(([, record]) => record),
    );
  }

  function useRecordsQuery() {
    return useQuery(buildOptions(useAccountScope()));
  }

  function readRecords(scope: AccountScope): Promise<T[]> {
    return scope.queryClient.ensureQueryData(buildOptions(scope));
  }

  async function replaceCachedRecord(scope: AccountScope, id: string, replacement: T[]) {
    // A first read that is still running would overwrite this change.
    await readRecords(scope);
    scope.queryClient.setQueryData<T[]>(buildOptions(scope).queryKey, (records = []) => [
      ...records.filter((record) => record.id !== id),
      ...replacement,
    ]);
  }

  async function saveRecord(scope: AccountScope, record: T): Promise<void> {
    await scope.storage.writeValue(keyPrefix + record.id, record);
    await replaceCachedRecord(scope, record.id, [record]);
  }

  async function deleteRecord(scope: AccountScope, id: string): Promise<void> {
    await scope.storage.deleteValues([keyPrefix + id]);
    await replaceCachedRecord(scope, id, []);
  }

  return { useRecordsQuery, readRecords, saveRecord, deleteRecord };
}
