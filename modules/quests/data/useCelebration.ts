import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccountScope } from '@/lib/account/accountScope';
import type { QuestRead } from '@/lib/api/generated';
import { buildLocalQueryOptions } from '@/lib/storage/localQuery';

const STORAGE_KEY = 'celebrated-quests';
/** Three days of quests: after westward travel, an earlier date is today again. */
const RETAINED_KEY_COUNT = 12;

function getQuestKey({ localDate, kind }: QuestRead): string {
  return `${localDate}/${kind}`;
}

/** Returns the completed `quests` that this phone has not yet celebrated. */
export function useCelebration(quests: QuestRead[]) {
  const { storage, queryClient } = useAccountScope();
  const completedQuests = quests.filter(({ completed }) => completed);

  const { data: celebratedKeys } = useQuery(
    buildLocalQueryOptions([STORAGE_KEY], async () => {
      // Quests that were complete before this sign-in have been celebrated elsewhere.
      const keys =
        (await storage.readValue<string[]>(STORAGE_KEY)) ?? completedQuests.map(getQuestKey);
      await storage.writeValue(STORAGE_KEY, keys);
      return keys;
    }),
  );
  const { mutate: saveKeys } = useMutation({
    mutationFn: (keys: string[]) => storage.writeValue(STORAGE_KEY, keys),
    onMutate: (keys) => queryClient.setQueryData([STORAGE_KEY], keys),
  });

  const newQuests = completedQuests.filter(
    (quest) => celebratedKeys !== undefined && !celebratedKeys.includes(getQuestKey(quest)),
  );
  function markCelebrated() {
    saveKeys([...(celebratedKeys ?? []), ...newQuests.map(getQuestKey)].slice(-RETAINED_KEY_COUNT));
  }
  return { newQuests, markCelebrated };
}
