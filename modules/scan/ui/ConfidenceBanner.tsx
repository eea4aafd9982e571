import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import type { RecognizedText } from '@/lib/api/generated';

import { buildSpanExcerpt, hasLowConfidence } from '../logic/confidence';

/** Warns about a low-confidence reading and marks its spans. Renders nothing for any other. */
export function ConfidenceBanner({ reading }: { reading: RecognizedText }) {
  const { t } = useTranslation();
  const segments = buildSpanExcerpt(reading);
  const markedTexts = segments.filter(({ isMarked }) => isMarked).map(({ text }) => text);
  const hasSpans = markedTexts.length > 0;
  if (!hasSpans && !hasLowConfidence(reading)) return null;

  return (
    <Banner
      icon="alert-circle"
      title={t('scan.check.lowConfidence')}
      message={t(hasSpans ? 'scan.check.compareMarked' : 'scan.check.compareAll')}
    >
      {hasSpans && (
        <View
          accessible
          aria-label={t('scan.check.markedParts', { parts: markedTexts.join(', ') })}
          className="mt-1.5 rounded-tile bg-surface px-3 py-2"
        >
          <Text>
            {segments.map(({ text, isMarked }, index) =>
              isMarked ? (
                <Text
                  key={index}
                  weight="bold"
                  color="highlight"
                  className="bg-highlightSoft underline"
                >
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        </View>
      )}
    </Banner>
  );
}
