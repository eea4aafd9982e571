import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import type { QuestionDetail } from '@/lib/api/generated';
import { MakeCardButton } from '@/modules/review/ui/MakeCardButton';

export function SolutionFooter({ question }: { question: QuestionDetail }) {
  const { t } = useTranslation();
  return (
    <Footer variant="bar" className="flex-row flex-wrap">
      {question.topicId !== null && (
        <Button
          variant="outline"
          label={t('solution.practise')}
          className="grow"
          onPress={() => router.dismissTo(`/practice?topicId=${question.topicId}`)}
        />
      )}
      <MakeCardButton
        source={{ questionId: question.id }}
        front={question.richText}
        back={question.solution.finalAnswer}
        steps={question.solution.steps}
        className="grow-[8]"
      />
    </Footer>
  );
}
