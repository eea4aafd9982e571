import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { GRADIENTS } from '@/lib/theme/tokens';

/** Fills its parent, which needs `overflow-hidden` if it has rounded corners. */
export function GradientFill({ gradient }: { gradient: keyof typeof GRADIENTS }) {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      start={[0, 1]}
      end={[1, 0]}
      style={StyleSheet.absoluteFill}
    />
  );
}
