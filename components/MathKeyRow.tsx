import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { splitUnicodeMath } from '@/lib/math/runs';
import { playHaptic } from '@/lib/theme/haptics';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { MathRuns } from './math/MathRuns';
import { MATH_KEYS, type MathInsertion } from './mathKeys';

const SYMBOL_FONT_SIZE = 19;

/** Goes in a Footer's `accessory`, where it sits on the system keyboard. */
export function MathKeyRow({ onKeyPress }: { onKeyPress: (insertion: MathInsertion) => void }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('math.keyRow')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0 border-t border-border bg-surface"
      contentContainerClassName="gap-1.5 p-1.5"
    >
      {MATH_KEYS.map((key) => (
        <PressableScale
          key={key.name}
          aria-label={t(`math.keys.${key.name}`)}
          onPress={() => {
            playHaptic('selection');
            onKeyPress(key);
          }}
          className="h-11 min-w-11 items-center justify-center rounded-tile bg-primarySoft px-1"
        >
          <Text variant="bodyLarge" color="primary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            <MathRuns runs={splitUnicodeMath(key.symbol)} fontSize={SYMBOL_FONT_SIZE} />
          </Text>
        </PressableScale>
      ))}
    </ScrollView>
  );
}
