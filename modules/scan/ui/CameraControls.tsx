import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Footer } from '@/components/Footer';
import { Icon, type IconName } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { mergeClasses } from '@/lib/theme/classNames';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

interface SideButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function SideButton({ icon, label, onPress }: SideButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      className="w-24 items-center gap-1.5 pt-3.5"
    >
      <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-border">
        <Icon name={icon} size={24} />
      </View>
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </PressableScale>
  );
}

interface CameraControlsProps {
  isReady: boolean;
  isCapturing: boolean;
  onTakePhoto: () => void;
  onOpenGallery: () => void;
  onType: () => void;
}

export function CameraControls({
  isReady,
  isCapturing,
  onTakePhoto,
  onOpenGallery,
  onType,
}: CameraControlsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Footer className="flex-row items-start justify-around pb-5 pt-2">
      <SideButton icon="images-outline" label={t('scan.camera.gallery')} onPress={onOpenGallery} />
      <PressableScale
        aria-label={t('scan.camera.shutter')}
        aria-busy={isCapturing}
        disabled={!isReady || isCapturing}
        onPress={onTakePhoto}
        className="h-20 w-20 rounded-full border-4 border-primary p-1"
      >
        <View
          className={mergeClasses(
            'flex-1 items-center justify-center rounded-full',
            isReady ? 'bg-white' : 'bg-borderStrong',
          )}
        >
          {isCapturing && <ActivityIndicator aria-hidden color={colors.background} />}
        </View>
      </PressableScale>
      <SideButton icon="text-outline" label={t('scan.camera.type')} onPress={onType} />
    </Footer>
  );
}
