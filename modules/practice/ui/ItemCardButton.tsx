import type { ButtonProps } from '@/components/Button';
import type { PracticeItem } from '@/lib/api/generated';
import { MakeCardButton } from '@/modules/review/ui/MakeCardButton';

import { getChoiceLetter } from '../logic/answers/choiceAnswer';

export function ItemCardButton({ item, size }: { item: PracticeItem; size?: ButtonProps['size'] }) {
  // "Which of these…" cannot be answered without its choices.
  const choiceLines = item.choices?.map((text, index) => `${getChoiceLetter(index)}. ${text}`);
  return (
    <MakeCardButton
      variant="soft"
      size={size}
      source={{ itemId: item.id }}
      front={choiceLines ? `${item.prompt}\n\n${choiceLines.join('\n')}` : item.prompt}
      back={item.displayAnswer}
      steps={item.solutionSteps}
    />
  );
}
