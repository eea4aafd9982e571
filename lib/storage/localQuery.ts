import { queryOptions, type QueryKey } from '@tanstack/react-query';

/** Options of a query that reads storage once. Whatever writes to storage also sets its data. */
export function buildLocalQueryOptions<T>(queryKey: QueryKey, readData: () => Promise<T>) {
  return queryOptions({ queryKey, queryFn: readData, networkMode: 'always', staleTime: 'static' });
}
