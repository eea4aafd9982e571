import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Footer } from '@/components/Footer';
import { Header, navigateBack } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { InlineRichText } from '@/components/math/InlineRichText';
import { getErrorMessage } from '@/lib/api/errors';
import type { CardRead } from '@/lib/api/generated';
import { zEditCardAction } from '@/lib/api/generated/zod.gen';
import { useEnqueueMutation } from '@/lib/sync/useEnqueueMutation';

const cardFormSchema = z.object({
  front: z.string().trim().pipe(zEditCardAction.shape.front),
  back: z.string().trim().pipe(zEditCardAction.shape.back),
});

type CardFaces = z.infer<typeof cardFormSchema>;

function FaceField({ control, name }: { control: Control<CardFaces>; name: keyof CardFaces }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorKey = fieldState.error?.type === 'too_big' ? 'tooLong' : 'required';
  return (
    <View className="gap-2">
      <TextField
        multiline
        inputClassName="min-h-[150px]"
        label={t(`review.editor.${name}`)}
        value={field.value}
        error={fieldState.error && t(`review.editor.${errorKey}`)}
        onChangeText={field.onChange}
      />
      {field.value.includes('$') && (
        <View className="gap-0.5 rounded-tile bg-reviewSoft px-3.5 py-2.5">
          <Text variant="overline" color="review">
            {t('review.editor.preview')}
          </Text>
          {field.value.split(/\n+/).map((line, index) => (
            <InlineRichText key={index} text={line} />
          ))}
        </View>
      )}
    </View>
  );
}

export function CardForm({ card }: { card: CardRead }) {
  const { t } = useTranslation();
  const { mutate: enqueueAction, isPending, isSuccess, error } = useEnqueueMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(cardFormSchema),
    defaultValues: { front: card.front, back: card.back },
  });
  const [openDialog, setOpenDialog] = useState<'delete' | 'discard'>();
  const [isDiscarded, setIsDiscarded] = useState(false);

  const isFinished = isSuccess || isDiscarded;
  usePreventRemove(formState.isDirty && !isFinished, () => setOpenDialog('discard'));
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  const saveCard = handleSubmit((faces) =>
    enqueueAction({ kind: 'card.edit', cardId: card.id, ...faces }),
  );

  function confirmDialog() {
    setOpenDialog(undefined);
    if (openDialog === 'delete') enqueueAction({ kind: 'card.delete', cardId: card.id });
    else setIsDiscarded(true);
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('review.editor.delete.confirm')}
      onPress={() => setOpenDialog('delete')}
    />
  );
  const footer = (
    <Footer variant="bar">
      {error && <Banner tone="danger" message={getErrorMessage(error, t)} />}
      <Button label={t('common.save')} isLoading={isPending} onPress={() => void saveCard()} />
    </Footer>
  );
  const dialogKey = `review.editor.${openDialog ?? 'discard'}` as const;

  return (
    <Screen
      header={<Header title={t('review.editor.title')} actions={deleteButton} />}
      footer={footer}
      contentClassName="gap-5"
    >
      <FaceField control={control} name="front" />
      <FaceField control={control} name="back" />
      <Note>{t('review.editor.mathHint')}</Note>
      <Dialog
        isDestructive
        isVisible={openDialog !== undefined}
        icon="trash"
        title={t(`${dialogKey}.title`)}
        message={t(`${dialogKey}.message`)}
        confirmLabel={t(`${dialogKey}.confirm`)}
        onConfirm={confirmDialog}
        onClose={() => setOpenDialog(undefined)}
      />
    </Screen>
  );
}
