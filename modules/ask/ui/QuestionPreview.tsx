import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { RichText } from '@/components/math/RichText';
import { cleanInputText } from '@/lib/inputText';

import { useQuestionPreview } from '../data/preview';
import { MAX_QUESTION_LENGTH } from '../logic/questionForm';

const FORMULA_SIZE = 22;
const OUTDATED_OPACITY = 0.6;

function PreviewContent({ text }: { text: string }) {
  const { t } = useTranslation();
  const { richText, isOutdated, isUnavailable } = useQuestionPreview(text);

  if (isUnavailable) return <Text color="textMuted">{t('ask.preview.unavailable')}</Text>;
  if (richText === undefined) return <Skeleton className="my-1 w-3/5" />;
  return (
    <View aria-busy={isOutdated} style={{ opacity: isOutdated ? OUTDATED_OPACITY : 1 }}>
      <RichText text={richText} align="left" formulaSize={FORMULA_SIZE} />
    </View>
  );
}

/** Shows `text` as the server reads it, at no cost in scans. */
export function QuestionPreview({ text }: { text: string }) {
  const { t } = useTranslation();
  const cleanText = cleanInputText(text);
  if (cleanText.length > MAX_QUESTION_LENGTH) return null;

  return (
    <View className="gap-1.5 rounded-control bg-surfaceMuted px-3.5 py-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name="eye-outline" size={16} color="textMuted" />
        <Text role="heading" variant="overline" color="textMuted">
          {t('ask.preview.title')}
        </Text>
      </View>
      {cleanText === '' ? (
        <Text color="textMuted">{t('ask.preview.empty')}</Text>
      ) : (
        <PreviewContent text={cleanText} />
      )}
    </View>
  );
}
