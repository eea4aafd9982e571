import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { InlineRichText } from '@/components/math/InlineRichText';
import type { WorkingCheck } from '@/lib/api/generated';
import { playHaptic } from '@/lib/theme/haptics';

const OUTCOME_STYLES = {
  finished: { icon: 'checkmark-done', tone: 'primary', haptic: 'success' },
  unfinished: { icon: 'footsteps', tone: 'practice', haptic: 'light' },
  incorrect: { icon: 'search', tone: 'danger', haptic: 'warning' },
  unsupported: { icon: 'help-circle', tone: 'warning', haptic: 'light' },
} as const;

function getOutcome({ status, isFinished }: WorkingCheck) {
  if (status !== 'correct') return status;
  return isFinished ? 'finished' : 'unfinished';
}

export function ResultSummary({ check }: { check: WorkingCheck }) {
  const { t } = useTranslation();
  const outcome = getOutcome(check);
  const { icon, tone, haptic } = OUTCOME_STYLES[outcome];
  const number = (check.firstErrorIndex ?? check.unsupportedIndex ?? 0) + 1;
  const title = t(`working.result.titles.${outcome}`, { number });
  const messages = {
    finished: t('working.result.finished'),
    unfinished: check.hint,
    incorrect: check.errorKind && t(`working.errorKinds.${check.errorKind}`),
    unsupported: t('working.result.unsupported'),
  };
  const message = messages[outcome];

  useEffect(() => {
    playHaptic(haptic);
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptic, title]);

  return (
    <View className="flex-row items-center gap-3 py-1">
      <IconTile icon={icon} tone={tone} size={44} />
      <View className="flex-1">
        <Text role="heading" variant="title2" color={tone}>
          {title}
        </Text>
        {message !== null && <InlineRichText text={message} color="textSecondary" />}
      </View>
    </View>
  );
}
