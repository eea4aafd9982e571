import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FadeInView } from '@/components/FadeInView';
import { Footer } from '@/components/Footer';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { EssayRead } from '@/lib/api/generated';
import { useBackOverride } from '@/lib/useBackOverride';
import { ReportButton } from '@/modules/reports/ui/ReportButton';
import { SupportBanner } from '@/modules/tutor/ui/Support';

import { EssayHeader } from './EssayHeader';
import { CommentCard, SectionCard } from './NoteCards';
import { hasNotes } from '../logic/essaySession';

function formatHeadline({ mode, comments }: EssayRead, t: TFunction): string {
  if (mode !== 'feedback') return t(`essay.result.${mode}`);
  const strengthCount = comments.filter(({ category }) => category === 'strength').length;
  const suggestionCount = comments.length - strengthCount;
  return [
    strengthCount > 0 && t('essay.result.strengths', { count: strengthCount }),
    suggestionCount > 0 && t('essay.result.suggestions', { count: suggestionCount }),
  ]
    .filter(Boolean)
    .join(t('essay.result.separator'));
}

function ResultNotes({ result }: { result: EssayRead }) {
  const { t } = useTranslation();
  return (
    <>
      {result.needsSupport && <SupportBanner />}
      <View className="gap-0.5 px-1">
        <Text role="heading" variant="title1">
          {formatHeadline(result, t)}
        </Text>
        <Text variant="footnote" color="textMuted" numberOfLines={2}>
          {result.prompt}
        </Text>
      </View>
      {result.uncertain && (
        <Banner title={t('tutor.uncertain')} message={t('essay.result.uncertain')} />
      )}
      {result.sections.map((section, index) => (
        <FadeInView key={index} staggerIndex={index}>
          <SectionCard section={section} number={index + 1} />
        </FadeInView>
      ))}
      {result.comments.map((comment, index) => (
        <FadeInView key={index} staggerIndex={index}>
          <CommentCard comment={comment} />
        </FadeInView>
      ))}
      <Note>{t('essay.result.notice')}</Note>
    </>
  );
}

export function EssayResult({ result, onBack }: { result: EssayRead; onBack: () => void }) {
  const { t } = useTranslation();
  const title = hasNotes(result) ? t(`essay.modes.${result.mode}.name`) : undefined;
  useBackOverride(onBack);

  return (
    <Screen
      header={<EssayHeader title={title} onBack={onBack} />}
      footer={
        hasNotes(result) && (
          <Footer>
            <Button
              icon="create-outline"
              label={t(result.mode === 'feedback' ? 'essay.editDraft' : 'essay.writeDraft')}
              onPress={onBack}
            />
          </Footer>
        )
      }
    >
      {hasNotes(result) ? (
        <ResultNotes result={result} />
      ) : (
        <EmptyState
          illustration="support"
          title={t('tutor.support.title')}
          message={t('tutor.support.message')}
          action={{ variant: 'soft', label: t('common.close'), onPress: onBack }}
        />
      )}
      <ReportButton targetKind="essayResult" targetId={result.id} className="self-center" />
    </Screen>
  );
}
