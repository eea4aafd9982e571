import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { useIsCompactWidth } from '@/lib/useIsCompactWidth';

import { useRegeneratePlanMutation } from '../data/mutations';

export function RegenerateButton() {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { mutate: regeneratePlan, isPending, error, reset } = useRegeneratePlanMutation();
  const buttonProps = {
    icon: 'sync',
    variant: 'soft',
    label: t('studyPlan.regenerate.action'),
    onPress: () => setIsDialogVisible(true),
  } as const;

  function closeDialog() {
    setIsDialogVisible(false);
    reset();
  }

  return (
    <>
      {isCompact ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} size="small" className="min-h-10" />
      )}
      <Dialog
        isVisible={isDialogVisible}
        icon="sync"
        title={t('studyPlan.regenerate.title')}
        message={t('studyPlan.regenerate.message')}
        confirmLabel={t('studyPlan.regenerate.confirm')}
        isLoading={isPending}
        error={error}
        onConfirm={() => regeneratePlan(undefined, { onSuccess: closeDialog })}
        onClose={closeDialog}
      />
    </>
  );
}
