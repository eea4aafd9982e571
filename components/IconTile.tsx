import { View } from 'react-native';

import { TONES, type Tone } from '@/lib/theme/tones';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';

const RADIUS_RATIO = 0.3;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * RADIUS_RATIO,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={Math.round(size / 2) + 1} color={foreground} />
    </View>
  );
}
