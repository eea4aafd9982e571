import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';

import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  variant?: 'headline' | 'overline';
  /** Muted text at the end of the row. */
  detail?: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeading({
  title,
  variant = 'headline',
  detail,
  trailing,
  className,
}: SectionHeadingProps) {
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-3 px-1 pt-1',
        variant === 'overline' && '-mb-1',
        className,
      )}
    >
      <Text
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'textMuted' : 'text'}
        className="flex-1"
      >
        {title}
      </Text>
      {!!detail && (
        <Text
          variant="footnote"
          weight="semibold"
          color="textMuted"
          className="max-w-[50%] text-right"
        >
          {detail}
        </Text>
      )}
      {trailing}
    </View>
  );
}
