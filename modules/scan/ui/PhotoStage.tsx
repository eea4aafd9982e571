import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

import type { Size } from '../logic/crop';

interface PhotoStageProps {
  icon: IconName;
  hint: string;
  renderContent: (size: Size) => ReactNode;
}

/** The rounded area that shows the camera or a photo, with a hint at its top. */
export function PhotoStage({ icon, hint, renderContent }: PhotoStageProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden rounded-sheet bg-surface"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && renderContent(size)}
      <View className="absolute inset-x-4 top-4 items-center" style={{ pointerEvents: 'none' }}>
        <View className="flex-row items-center gap-2 rounded-card bg-background px-3.5 py-2">
          <Icon name={icon} size={16} color="primary" />
          <Text
            aria-live="polite"
            variant="footnote"
            weight="semibold"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="shrink"
          >
            {hint}
          </Text>
        </View>
      </View>
    </View>
  );
}
