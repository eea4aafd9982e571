import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FadeInView } from '@/components/FadeInView';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { InlineRichText } from '@/components/math/InlineRichText';
import type { RecognizedText } from '@/lib/api/generated';
import { escapeRichText } from '@/lib/math/richText';
import { useBackOverride } from '@/lib/useBackOverride';
import { useQuestionPreview } from '@/modules/ask/data/preview';

import { CropPreview } from './CropPreview';
import type { ReadingProps } from './PhotoReader';
import { hasLowConfidence } from '../logic/confidence';

interface QuestionOptionProps {
  question: RecognizedText;
  isSubmitted: boolean;
  onPress: () => void;
}

function QuestionOption({ question, isSubmitted, onPress }: QuestionOptionProps) {
  const { t } = useTranslation();
  const { richText = escapeRichText(question.ocrText) } = useQuestionPreview(question.ocrText);
  return (
    <Card onPress={onPress} className="min-h-16 flex-row items-center gap-3">
      <View className="flex-1 items-start gap-2">
        <InlineRichText text={richText} weight="medium" numberOfLines={4} />
        {isSubmitted && <Badge icon="checkmark-circle" label={t('scan.picker.submitted')} />}
        {!isSubmitted && hasLowConfidence(question) && (
          <Badge tone="warning" icon="alert-circle" label={t('scan.picker.hardToRead')} />
        )}
      </View>
      <View className="h-8 w-8 items-center justify-center rounded-full bg-primarySoft">
        <Icon name="arrow-forward" size={17} color="primary" />
      </View>
    </Card>
  );
}

interface QuestionPickerScreenProps extends ReadingProps {
  isSubmitted: (question: RecognizedText) => boolean;
  onSelect: (question: RecognizedText) => void;
}

export function QuestionPickerScreen({
  scan,
  image,
  isSubmitted,
  onSelect,
  onRecrop,
}: QuestionPickerScreenProps) {
  const { t } = useTranslation();
  useBackOverride(onRecrop);
  return (
    <Screen
      header={<Header title={t('scan.picker.title')} onNavigate={onRecrop} />}
      footer={
        <Footer>
          <Button
            variant="outline"
            label={t('scan.picker.useAll')}
            onPress={() => onSelect(scan)}
          />
        </Footer>
      }
    >
      <CropPreview image={image} onRecrop={onRecrop} />
      <View className="gap-0.5 px-1">
        <Text role="heading" variant="title2">
          {t('scan.picker.found', { total: scan.questions.length })}
        </Text>
        <Text color="textSecondary">{t('scan.picker.message')}</Text>
      </View>
      {scan.questions.map((question, index) => (
        <FadeInView key={index} staggerIndex={index}>
          <QuestionOption
            question={question}
            isSubmitted={isSubmitted(question)}
            onPress={() => onSelect(question)}
          />
        </FadeInView>
      ))}
    </Screen>
  );
}
