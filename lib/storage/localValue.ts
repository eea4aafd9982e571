import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';

import { buildLocalQueryOptions } from './localQuery';

/** A value that exists only on this phone, such as a draft. */
export interface LocalValue<T> {
  key: string;
  defaultValue: T;
}

function buildValueOptions<T>({ storage }: AccountScope, { key, defaultValue }: LocalValue<T>) {
  return buildLocalQueryOptions<T>(
    ['local-value', key],
    async () => (await storage.readValue<T>(key)) ?? defaultValue,
  );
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
  if (value === localValue.defaultValue) await scope.storage.deleteValues([localValue.key]);
  else await scope.storage.writeValue(localValue.key, value);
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
