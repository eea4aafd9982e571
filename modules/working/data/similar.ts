import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/services/services';

/** Each `roundIndex` is a new question, which never changes while it is on screen. */
export function useSimilarQuestionQuery(questionId: string, roundIndex: number) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['similar-question', questionId, roundIndex],
    queryFn: ({ signal }) => api.createSimilarQuestion({ path: { questionId }, signal }),
    staleTime: 'static',
    gcTime: 0,
  });
}
