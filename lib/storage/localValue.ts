import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';

/** A value that exists only on this phone, such as a draft. */
export interface LocalValue<T> {
  key: string;
  defaultValue: T;
}

function buildValueOptions<T>({ storage }: AccountScope, { key, defaultValue }: LocalValue<T>) {
  return queryOptions({
    queryKey: ['local-value', key],
    queryFn: async (): Promise<T> => (await storage.readValue<T>(key)) ?? defaultValue,
    networkMode: 'always',
    staleTime: 'static',
  });
}

/** Shows the new value at once, then stores it. */
export async function updateLocalValue<T>(
  scope: AccountScope,
  localValue: LocalValue<T>,
  computeValue: (currentValue: T) => T,
): Promise<void> {
  const options = buildValueOptions(scope, localValue);
  const storedValue = await scope.queryClient.ensureQueryData(options);
  const value = scope.queryClient.setQueryData<T>(options.queryKey, (currentValue) =>
    computeValue(currentValue ?? storedValue),
  );
  await scope.storage.writeValue(localValue.key, value);
}

/** `value` is undefined while it is being read. */
export function useLocalValue<T>(localValue: LocalValue<T>) {
  const scope = useAccountScope();
  const { data: value } = useQuery(buildValueOptions(scope, localValue));
  const { mutate: saveValue, error: saveError } = useMutation({
    mutationFn: (newValue: T) => updateLocalValue(scope, localValue, () => newValue),
  });
  return { value, saveValue, saveError };
}
