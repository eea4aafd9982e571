import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { mergeClasses } from '@/lib/theme/classNames';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

import type { Size } from '../logic/crop';

interface PhotoStageProps {
  icon: IconName;
  hint: string;
  isContentBehindHint?: boolean;
  renderContent: (size: Size) => ReactNode;
}

/** The rounded area that shows the camera or a photo, with a hint at its top. */
export function PhotoStage({ icon, hint, isContentBehindHint, renderContent }: PhotoStageProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View className="flex-1 overflow-hidden rounded-sheet bg-surface">
      <View className="z-10 mx-2 mt-4 flex-row items-center gap-2 self-center rounded-card bg-background px-3 py-2">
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
      <View
        className={mergeClasses(
          'items-center justify-center',
          isContentBehindHint ? 'absolute inset-0' : 'flex-1',
        )}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size && renderContent(size)}
      </View>
    </View>
  );
}
