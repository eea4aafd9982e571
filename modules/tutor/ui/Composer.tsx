import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { CharacterCounter, TextField } from '@/components/TextField';
import { formatClockTime } from '@/lib/i18n/dates';
import { useLocalValue } from '@/lib/storage/localValue';
import { useIsCompactWidth } from '@/lib/useIsCompactWidth';

import { buildDraftValue, type ThreadId } from '../data/thread';
import { MAX_MESSAGE_LENGTH, messageFormSchema } from '../logic/messageForm';

interface ComposerProps {
  threadId: ThreadId;
  canSend: boolean;
  /** The quota's reset time, while no message is left. */
  lockedUntil: string | undefined;
  onSend: (text: string) => void;
}

interface ComposerFormProps extends ComposerProps {
  draft: string;
  onDraftChange: (text: string) => void;
}

function ComposerForm({
  threadId,
  canSend,
  lockedUntil,
  onSend,
  draft,
  onDraftChange,
}: ComposerFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { text: draft },
    mode: 'onChange',
    resolver: zodResolver(messageFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const hasCounter = !useIsCompactWidth() && !lockedUntil;
  const label = t('tutor.inputLabel', { number: threadId.stepIndex + 1 });

  function changeText(text: string) {
    field.onChange(text);
    onDraftChange(text);
  }

  const submitForm = handleSubmit(({ text }) => {
    onSend(text);
    changeText('');
  });

  return (
    <Footer variant="bar">
      <View className="flex-row items-end gap-2">
        <TextField
          multiline
          isLabelHidden
          label={label}
          placeholder={
            lockedUntil ? t('tutor.locked', { time: formatClockTime(lockedUntil) }) : label
          }
          editable={!lockedUntil}
          value={field.value}
          onChangeText={changeText}
          trailing={
            hasCounter && <CharacterCounter text={field.value} limit={MAX_MESSAGE_LENGTH} />
          }
          className="flex-1"
          boxClassName="rounded-hero"
          inputClassName="max-h-[116px] min-h-11 py-2.5 web:[field-sizing:content]"
        />
        <IconButton
          variant="primary"
          size={48}
          icon={lockedUntil ? 'lock-closed' : 'arrow-up'}
          label={t('tutor.send')}
          isDisabled={!canSend}
          onPress={() => void submitForm()}
        />
      </View>
      {fieldState.error?.type === 'too_big' && (
        <FieldError
          message={t('tutor.tooLong', { limit: MAX_MESSAGE_LENGTH.toLocaleString('en') })}
        />
      )}
    </Footer>
  );
}

export function Composer(props: ComposerProps) {
  const { value: draft, saveValue } = useLocalValue(buildDraftValue(props.threadId));
  if (draft === undefined) return null;
  return <ComposerForm {...props} draft={draft} onDraftChange={saveValue} />;
}
