import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';

import type { Api } from '@/lib/api/generated';
import { useServices } from '@/lib/services/services';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

export function buildPreviewOptions(api: Api, text: string) {
  return queryOptions({
    queryKey: ['question-preview', text],
    queryFn: async ({ signal }) => (await api.previewQuestion({ body: { text }, signal })).richText,
    staleTime: Infinity,
  });
}

/** Returns `text` as the server reads it. While `isOutdated`, it is that of earlier text. */
export function useQuestionPreview(text: string) {
  const { api } = useServices();
  const debouncedText = useDebouncedValue(text);

  const query = useQuery({
    ...buildPreviewOptions(api, debouncedText),
    placeholderData: keepPreviousData,
  });
  return {
    richText: query.data,
    isOutdated: query.isPlaceholderData || text !== debouncedText,
    isUnavailable: query.isError || query.isPaused,
  };
}
