import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';
import type { ColorToken } from '@/lib/theme/tokens';

import { ProgressBar } from './ProgressBar';
import { buildProgressAccessibility, convertToPercent } from './progress';

const MAX_SEGMENT_COUNT = 15;

export interface SegmentedProgressProps {
  segmentCount: number;
  filledCount: number;
  label: string;
  color?: ColorToken;
  /** Overrides `color` by index, as for a wrong answer. */
  segmentColors?: readonly ColorToken[];
  className?: string;
}

/** One bar per item, or a single bar when the segments would be too narrow to read. */
export function SegmentedProgress({
  segmentCount,
  filledCount,
  label,
  color,
  segmentColors,
  className,
}: SegmentedProgressProps) {
  const fraction = filledCount / segmentCount;
  return (
    <View
      {...buildProgressAccessibility(label, convertToPercent(fraction))}
      className={mergeClasses('h-2 flex-row gap-1', className)}
    >
      {segmentCount > MAX_SEGMENT_COUNT ? (
        <ProgressBar value={fraction} color={color} className="h-full flex-1" />
      ) : (
        Array.from({ length: segmentCount }, (_, index) => (
          <ProgressBar
            key={index}
            value={index < filledCount ? 1 : 0}
            color={segmentColors?.[index] ?? color}
            className="h-full flex-1"
          />
        ))
      )}
    </View>
  );
}
