import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Small print beside an icon. `children` are text. */
export function Note({
  icon = 'information-circle-outline',
  children,
}: PropsWithChildren<{ icon?: IconName }>) {
  return (
    <View className="flex-row gap-2 px-1">
      <Icon name={icon} size={17} color="textMuted" />
      <Text variant="footnote" color="textMuted" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
