import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Footer } from '@/components/Footer';
import { Header, navigateBack } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { LeaveDialog } from '@/components/LeaveDialog';
import { MathKeyRow } from '@/components/MathKeyRow';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useMathInput } from '@/components/useMathInput';
import type { CardRead } from '@/lib/api/generated';
import { useEnqueueMutation } from '@/lib/sync/useEnqueueMutation';

import { buildCardFormSchema, type CardFaces } from '../logic/cardForm';
import { convertToEditableText } from '../logic/editableText';

function useFaceField(control: Control<CardFaces>, name: keyof CardFaces) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { inputProps, insertKey } = useMathInput(field.value, field.onChange);
  const errorKey = fieldState.error?.type === 'too_big' ? 'tooLong' : 'required';
  const textFieldProps = {
    ...inputProps,
    multiline: true,
    inputClassName: 'min-h-[150px] max-h-[264px]',
    label: t(`review.editor.${name}`),
    error: fieldState.error && t(`review.editor.${errorKey}`),
  };
  return { textFieldProps, insertKey };
}

export function CardForm({ card }: { card: CardRead }) {
  const { t } = useTranslation();
  const { mutate: enqueueAction, isPending, isSuccess, error } = useEnqueueMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildCardFormSchema(card)),
    defaultValues: {
      front: convertToEditableText(card.front),
      back: convertToEditableText(card.back),
    },
  });
  const fields = { front: useFaceField(control, 'front'), back: useFaceField(control, 'back') };
  const [focusedFace, setFocusedFace] = useState<keyof CardFaces>();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  // An effect, so that LeaveDialog has been disabled by then.
  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  const saveCard = handleSubmit((faces) =>
    enqueueAction({ kind: 'card.edit', cardId: card.id, ...faces }),
  );

  function deleteCard() {
    setIsDeletionOpen(false);
    enqueueAction({ kind: 'card.delete', cardId: card.id });
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('review.editor.delete.confirm')}
      onPress={() => setIsDeletionOpen(true)}
    />
  );
  const footer = (
    <Footer
      variant="bar"
      accessory={focusedFace && <MathKeyRow onKeyPress={fields[focusedFace].insertKey} />}
    >
      <ErrorBanner error={error} />
      <Button label={t('common.save')} isLoading={isPending} onPress={() => void saveCard()} />
    </Footer>
  );

  return (
    <Screen
      header={<Header title={t('review.editor.title')} actions={deleteButton} />}
      footer={footer}
      contentClassName="gap-5"
    >
      <TextField {...fields.front.textFieldProps} onFocus={() => setFocusedFace('front')} />
      <TextField {...fields.back.textFieldProps} onFocus={() => setFocusedFace('back')} />
      <Dialog
        isDestructive
        isVisible={isDeletionOpen}
        icon="trash"
        title={t('review.editor.delete.title')}
        message={t('review.editor.delete.message')}
        confirmLabel={t('review.editor.delete.confirm')}
        onConfirm={deleteCard}
        onClose={() => setIsDeletionOpen(false)}
      />
      <LeaveDialog
        isDestructive
        isEnabled={formState.isDirty && !isSuccess}
        icon="create"
        title={t('review.editor.discard.title')}
        message={t('review.editor.discard.message')}
        confirmLabel={t('review.editor.discard.confirm')}
      />
    </Screen>
  );
}
