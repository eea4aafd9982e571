import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';

import { StepRow } from './StepRow';

const ROW_OPACITIES = [1, 0.8, 0.5];

export function StepListSkeleton() {
  return (
    <SkeletonGroup>
      {ROW_OPACITIES.map((opacity, index) => (
        <View key={opacity} aria-hidden style={{ opacity }}>
          <StepRow number={index + 1} isLast={index === ROW_OPACITIES.length - 1} isMuted>
            <Card className="gap-2.5 p-3.5">
              <Skeleton className="w-3/5" />
              <Skeleton className="h-3" />
              <Skeleton className="h-3 w-3/4" />
              <Skeleton className="h-11" />
            </Card>
          </StepRow>
        </View>
      ))}
    </SkeletonGroup>
  );
}
