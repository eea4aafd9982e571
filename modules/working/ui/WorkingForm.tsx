import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { MathKeyRow } from '@/components/MathKeyRow';
import { Note } from '@/components/Note';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useMathInput } from '@/components/useMathInput';
import { useIsOnline } from '@/lib/api/connectivity';
import type { RecognizedText } from '@/lib/api/generated';
import { hasLowConfidence } from '@/modules/scan/logic/confidence';
import { ConfidenceBanner } from '@/modules/scan/ui/ConfidenceBanner';
import { QuotaBadge } from '@/modules/usage/ui/QuotaBadge';

import { SourceCard } from './SourceCard';
import { needsScan, type WorkingSource } from '../logic/draft';
import {
  MAX_LINE_COUNT,
  MAX_LINE_LENGTH,
  splitLines,
  workingFormSchema,
} from '../logic/workingForm';

function ReadingBanner({ reading }: { reading: RecognizedText }) {
  const { t } = useTranslation();
  if (hasLowConfidence(reading)) return <ConfidenceBanner reading={reading} />;
  return <Banner tone="practice" message={t('working.scan.compare')} />;
}

interface WorkingFormProps {
  source: WorkingSource;
  defaultText: string;
  /** The photo reading that was last added to the text. */
  reading: RecognizedText | undefined;
  isChecking: boolean;
  error: Error | null;
  onChangeText: (text: string) => void;
  onScan: () => void;
  onSubmit: (lines: string[]) => void;
}

export function WorkingForm({
  source,
  defaultText,
  reading,
  isChecking,
  error,
  onChangeText,
  onScan,
  onSubmit,
}: WorkingFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({
    defaultValues: { text: defaultText },
    resolver: zodResolver(workingFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const { inputProps, insertKey } = useMathInput(field.value, (text) => {
    field.onChange(text);
    onChangeText(text);
  });
  const fieldErrors: Record<string, string> = {
    empty: t('working.form.empty'),
    tooManyLines: t('working.form.tooManyLines', { limit: MAX_LINE_COUNT }),
    lineTooLong: t('working.form.lineTooLong', { limit: MAX_LINE_LENGTH }),
  };
  const submitForm = handleSubmit(({ text }) => {
    Keyboard.dismiss();
    onSubmit(splitLines(text));
  });

  const footer = (
    <Footer accessory={<MathKeyRow onKeyPress={insertKey} />} className="flex-row">
      <Button
        variant="outline"
        icon="camera-outline"
        label={t('working.form.scan')}
        isDisabled={!isOnline || isChecking}
        onPress={onScan}
      />
      <Button
        label={t('working.form.check')}
        isDisabled={!isOnline}
        isLoading={isChecking}
        onPress={() => void submitForm()}
        className="flex-1"
      />
    </Footer>
  );
  const badge = needsScan(source) && <QuotaBadge quota="scans" />;

  return (
    <Screen header={<Header title={t('working.form.title')} actions={badge} />} footer={footer}>
      <OfflineBanner message={t('working.form.offline')} />
      {isOnline && <ErrorBanner error={error} />}
      <SourceCard source={source} />
      {reading && <ReadingBanner reading={reading} />}
      <TextField
        {...inputProps}
        multiline
        label={t('working.form.label')}
        hint={t('working.form.lineCount', {
          number: splitLines(field.value).length,
          limit: MAX_LINE_COUNT,
        })}
        placeholder={t('working.form.placeholder')}
        error={fieldErrors[fieldState.error?.message ?? '']}
        inputClassName="min-h-[192px] max-h-[304px] text-[18px] leading-[28px]"
      />
      <Note>{t(needsScan(source) ? 'working.form.cost' : 'working.form.free')}</Note>
    </Screen>
  );
}
