import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { navigateBack } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import type { QuestionDetail } from '@/lib/api/generated';
import { DeleteQuestionDialog } from '@/modules/history/ui/DeleteQuestionDialog';
import { ReportSheet } from '@/modules/reports/ui/ReportSheet';

import { PhotoSheet } from './PhotoSheet';

interface SolutionMenuProps {
  questionId: string;
  detail: QuestionDetail | undefined;
}

export function SolutionMenu({ questionId, detail }: SolutionMenuProps) {
  const { t } = useTranslation();
  const [openModal, setOpenModal] = useState<'menu' | 'photo' | 'report' | 'deletion'>();
  const closeModal = () => setOpenModal(undefined);
  const imageUrl = detail?.imageUrl ?? null;

  function editQuestion() {
    closeModal();
    router.navigate(`/type?questionId=${questionId}`);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('solution.menu')}
        onPress={() => setOpenModal('menu')}
      />
      <BottomSheet isVisible={openModal === 'menu'} onClose={closeModal} title={t('solution.menu')}>
        <ListGroup>
          {imageUrl !== null && (
            <ListItem
              icon="image"
              tone="practice"
              title={t('solution.photo.action')}
              onPress={() => setOpenModal('photo')}
            />
          )}
          <ListItem icon="create" title={t('solution.editAndSolve')} onPress={editQuestion} />
          {detail?.solution.status === 'ready' && (
            <ListItem
              icon="flag"
              tone="warning"
              title={t('reports.title')}
              onPress={() => setOpenModal('report')}
            />
          )}
          <ListItem
            isDestructive
            icon="trash"
            title={t('solution.deleteQuestion')}
            trailingIcon={null}
            onPress={() => setOpenModal('deletion')}
          />
        </ListGroup>
      </BottomSheet>
      {imageUrl !== null && (
        <PhotoSheet isVisible={openModal === 'photo'} onClose={closeModal} imageUrl={imageUrl} />
      )}
      <ReportSheet
        isVisible={openModal === 'report'}
        onClose={closeModal}
        targetKind="solution"
        targetId={questionId}
      />
      <DeleteQuestionDialog
        questionId={openModal === 'deletion' ? questionId : undefined}
        onClose={closeModal}
        onDeleted={navigateBack}
      />
    </>
  );
}
