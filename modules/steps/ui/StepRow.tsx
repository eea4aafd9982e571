import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';

import { StepNumber } from './StepNumber';

type StepRowProps = PropsWithChildren<{ number: number; isLast: boolean; isMuted?: boolean }>;

/** A card beside its number. The rail continues across a 12 pt gap to whatever follows. */
export function StepRow({ number, isLast, isMuted = false, children }: StepRowProps) {
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-3">
        <View
          className={mergeClasses(
            'absolute left-[13px] top-6 w-0.5',
            isLast ? '-bottom-3' : '-bottom-6',
            isMuted ? 'bg-track' : 'bg-accent/30',
          )}
        />
        <StepNumber number={number} isMuted={isMuted} />
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
