import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ReportButton } from '@/modules/reports/ui/ReportButton';
import { ItemWorkingButton } from '@/modules/working/ui/ItemWorkingButton';

import { FeedbackPanel } from './FeedbackPanel';
import { ItemCardButton } from './ItemCardButton';
import { ItemExplanationSheet, type AnsweredItem } from './ItemExplanationSheet';

export function ItemFeedback(answeredItem: AnsweredItem) {
  const { t } = useTranslation();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { item, correct } = answeredItem;
  return (
    <>
      <FeedbackPanel
        item={item}
        isCorrect={correct}
        headingAction={<ReportButton isIconOnly targetKind="practiceItem" targetId={item.id} />}
        stepsAction={
          <Button
            variant="outline"
            size="small"
            icon="list"
            className="self-start"
            label={t('practice.fullSteps')}
            onPress={() => setIsExplanationOpen(true)}
          />
        }
      >
        {!correct && (
          <>
            <ItemWorkingButton item={item} />
            <ItemCardButton item={item} size="small" />
          </>
        )}
      </FeedbackPanel>
      <ItemExplanationSheet
        answeredItem={isExplanationOpen ? answeredItem : undefined}
        onClose={() => setIsExplanationOpen(false)}
      />
    </>
  );
}
