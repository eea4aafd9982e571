import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';

export function MasteryRing({ mastery, size }: { mastery: number | null; size?: number }) {
  return (
    <ProgressRing value={mastery ?? 0} size={size}>
      {mastery === null ? <Icon name="play" size={16} color="primary" /> : undefined}
    </ProgressRing>
  );
}
