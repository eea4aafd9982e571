import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Api } from '@/lib/api/generated';
import { useServices } from '@/lib/services/services';

const DEBOUNCE_DELAY_MS = 400;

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
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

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
