import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export function ThemeProvider({ children }: PropsWithChildren) {
  return <View className="flex-1">{children}</View>;
}
