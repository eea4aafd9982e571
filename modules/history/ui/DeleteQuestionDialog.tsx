import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { showToast } from '@/components/Toast';

import { useDeleteQuestionMutation } from '../data/queries';

interface DeleteQuestionDialogProps {
  /** The dialog is closed while this is undefined. */
  questionId: string | undefined;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteQuestionDialog({
  questionId,
  onClose,
  onDeleted,
}: DeleteQuestionDialogProps) {
  const { t } = useTranslation();
  const deletion = useDeleteQuestionMutation();

  function finishDeletion() {
    onClose();
    showToast({ message: t('history.deletion.done') });
    onDeleted?.();
  }

  return (
    <Dialog
      isVisible={questionId !== undefined}
      isDestructive
      icon="trash"
      title={t('history.deletion.title')}
      message={t('history.deletion.message')}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => questionId && deletion.mutate(questionId, { onSuccess: finishDeletion })}
      onClose={() => {
        deletion.reset();
        onClose();
      }}
    />
  );
}
