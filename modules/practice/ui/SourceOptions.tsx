import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { RadioCard } from '@/components/RadioCard';
import type { ItemOrigin, PracticeTopic } from '@/lib/api/generated';
import { QuotaBadge } from '@/modules/usage/ui/QuotaBadge';

import { OriginBadge } from './OriginBadge';

interface SourceOptionsProps {
  topic: PracticeTopic;
  isSaved: boolean;
  value: ItemOrigin;
  onChange: (origin: ItemOrigin) => void;
}

function describeVerification({ itemCount, reviewedItemCount }: PracticeTopic) {
  if (itemCount === 0) return 'none';
  if (reviewedItemCount === 0) return 'automatic';
  return reviewedItemCount === itemCount ? 'reviewer' : 'mixed';
}

export function SourceOptions({ topic, isSaved, value, onChange }: SourceOptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('practice.source.subtitle')} className="gap-3">
      <RadioCard
        title={t('practice.origins.bank')}
        description={t(`practice.source.verification.${describeVerification(topic)}`)}
        leading={<IconTile icon="shield-checkmark" size={44} />}
        isSelected={value === 'bank'}
        onPress={() => onChange('bank')}
      >
        {isSaved && (
          <Badge
            tone="neutral"
            icon="arrow-down-circle"
            label={t('practice.source.savedForOffline')}
            className="mt-1 self-start"
          />
        )}
      </RadioCard>
      <RadioCard
        title={t('practice.origins.ai')}
        description={t('practice.source.aiDescription')}
        leading={<IconTile icon="sparkles" tone="review" size={44} />}
        isSelected={value === 'ai'}
        onPress={() => onChange('ai')}
      >
        <View className="-mr-9 mt-1 flex-row flex-wrap gap-1.5">
          <OriginBadge origin="ai" />
          <QuotaBadge quota="aiSets" />
        </View>
      </RadioCard>
    </View>
  );
}
