import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FadeInView } from '@/components/FadeInView';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { InlineRichText } from '@/components/math/InlineRichText';
import type { WorkingCheck } from '@/lib/api/generated';
import { mergeClasses } from '@/lib/theme/classNames';

const LINE_FONT_SIZE = 19;
const LINE_STYLES = {
  correct: { icon: 'checkmark-circle', color: 'primary', className: '' },
  incorrect: { icon: 'close-circle', color: 'danger', className: 'bg-dangerSoft' },
  unsupported: { icon: 'help-circle', color: 'warning', className: 'bg-warningSoft' },
  unchecked: { icon: 'ellipse-outline', color: 'borderStrong', className: '' },
} as const;

type LineRowProps = PropsWithChildren<{
  number: number;
  text: string;
  mark: keyof typeof LINE_STYLES;
}>;

function LineRow({ number, text, mark, children }: LineRowProps) {
  const { t } = useTranslation();
  const { icon, color, className } = LINE_STYLES[mark];
  return (
    <View role="listitem" className={mergeClasses('gap-2.5 rounded-control p-2.5', className)}>
      <View className="flex-row items-center gap-2.5">
        <Text
          aria-hidden
          variant="footnote"
          weight="semibold"
          color="textSecondary"
          className="min-w-5 text-center"
        >
          {number}
        </Text>
        <InlineRichText
          text={text}
          variant="bodyLarge"
          fontSize={LINE_FONT_SIZE}
          color={mark === 'unchecked' ? 'textMuted' : 'text'}
          className="flex-1"
        />
        <Icon name={icon} size={24} color={color} label={t(`working.marks.${mark}`, { number })} />
      </View>
      {children}
    </View>
  );
}

/** The student's lines with their marks. `children` go under the first line without a tick. */
export function CheckedLines({ check, children }: PropsWithChildren<{ check: WorkingCheck }>) {
  const markedIndex = check.firstErrorIndex ?? check.unsupportedIndex ?? Infinity;

  function getMark(index: number) {
    if (index === markedIndex) return check.status;
    return index < markedIndex ? 'correct' : 'unchecked';
  }

  return (
    <Card role="list" className="p-1.5">
      {check.richLines.map((text, index) => (
        <FadeInView key={index} staggerIndex={index}>
          <LineRow number={index + 1} text={text} mark={getMark(index)}>
            {index === markedIndex && children}
          </LineRow>
        </FadeInView>
      ))}
    </Card>
  );
}
