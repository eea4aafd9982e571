import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatCountdown, splitSeconds } from '@/lib/i18n/dates';
import { mergeClasses } from '@/lib/theme/classNames';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

import type { PaperRun } from '../data/PaperRun';
import { getUrgency } from '../logic/deadline';

const APPEARANCES = {
  normal: { className: 'bg-text', color: 'background', icon: 'timer-outline' },
  warning: { className: 'bg-reward', color: 'onReward', icon: 'hourglass-outline' },
  critical: { className: 'bg-danger', color: 'surface', icon: 'alarm' },
} as const;

/** The only component that subscribes to the seconds, so that a tick re-renders nothing else. */
export function Countdown({ run }: { run: PaperRun }) {
  const { t } = useTranslation();
  const remainingSeconds = useStore(run.store, () => run.getRemainingSeconds());
  const { minutes, seconds } = splitSeconds(remainingSeconds);
  const { className, color, icon } = APPEARANCES[getUrgency(remainingSeconds)];

  return (
    <View
      accessible
      role="timer"
      aria-label={t('papers.runner.timeLeft', { minutes, seconds })}
      className={mergeClasses(
        'min-h-10 flex-row items-center gap-2 rounded-full px-3.5',
        className,
      )}
    >
      <Icon name={icon} size={18} color={color} />
      <Text
        variant="title2"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.digits}
      >
        {formatCountdown(remainingSeconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
