import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { FadeInView } from '@/components/FadeInView';
import { Text } from '@/components/Text';
import { RichText } from '@/components/math/RichText';
import type { TutorReply } from '@/lib/api/generated';
import { ReportButton } from '@/modules/reports/ui/ReportButton';

import { StudentBubble, TutorBubble } from './Bubbles';

export function AnsweredExchange({ reply }: { reply: TutorReply }) {
  const { t } = useTranslation();
  const reportButton = (
    <ReportButton isIconOnly targetKind="tutorReply" targetId={reply.id} className="self-end" />
  );

  return (
    <>
      <StudentBubble text={reply.userMessage.text}>
        <Text variant="caption" color="textMuted">
          {t('usage.tutorMessages.leftToday', { count: reply.remainingCount })}
        </Text>
      </StudentBubble>
      <FadeInView>
        <TutorBubble className="flex-1" trailing={reportButton}>
          {reply.uncertain && (
            <Badge
              tone="warning"
              icon="warning"
              label={t('tutor.uncertain')}
              className="self-start"
            />
          )}
          <RichText text={reply.text} hasBoxedFormulas formulaSize={18} />
        </TutorBubble>
      </FadeInView>
    </>
  );
}
