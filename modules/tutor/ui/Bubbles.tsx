import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppMark } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { mergeClasses } from '@/lib/theme/classNames';

/** `children` go below the bubble. */
export function StudentBubble({ text, children }: PropsWithChildren<{ text: string }>) {
  return (
    <View className="items-end gap-1 pl-10">
      <View className="max-w-full rounded-card rounded-br-md bg-primary px-3.5 py-2.5">
        <Text selectable color="onPrimary">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

type TutorBubbleProps = PropsWithChildren<{ trailing?: ReactNode; className?: string }>;

export function TutorBubble({ trailing, className, children }: TutorBubbleProps) {
  return (
    <View className="flex-row items-start">
      <AppMark size={28} />
      <View
        className={mergeClasses(
          'ml-2 gap-2 rounded-card rounded-tl-md border border-border bg-surface px-3.5 py-3',
          className,
        )}
      >
        {children}
      </View>
      {trailing}
    </View>
  );
}
