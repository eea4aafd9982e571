import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

type SettingCardProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  /** The current value, at the end of the heading. */
  summary: ReactNode;
}>;

export function SettingCard({ icon, title, summary, children }: SettingCardProps) {
  return (
    <Card className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <IconTile icon={icon} tone="paper" size={32} />
        <Text role="heading" variant="headline" className="grow">
          {title}
        </Text>
        {summary}
      </View>
      {children}
    </Card>
  );
}
