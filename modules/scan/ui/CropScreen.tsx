import { Image } from 'expo-image';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { ThemeScope } from '@/lib/theme/ThemeScope';
import { useBackOverride } from '@/lib/useBackOverride';

import { CropFrame, HANDLE_SIZE } from './CropFrame';
import { PhotoStage } from './PhotoStage';
import type { CroppedPhoto } from '../data/upload';
import { fitSize, rotateCrop, rotateSize, WHOLE_PHOTO, type Crop, type Size } from '../logic/crop';

const IMAGE_ERROR_CODES = ['invalid_image', 'image_too_large', 'request_entity_too_large'];

interface CropScreenProps extends CroppedPhoto {
  hint: string;
  isUploading: boolean;
  error: Error | null;
  onChange: (crop: Crop) => void;
  onRetake: () => void;
  onConfirm: () => void;
}

function getUploadErrorMessage(error: Error, t: TFunction): string {
  const isImageError = hasErrorCode(error, ...IMAGE_ERROR_CODES);
  return isImageError ? t('scan.invalidImage') : getErrorMessage(error, t);
}

function CropActions({ isUploading, error, onRetake, onConfirm }: CropScreenProps) {
  const { t } = useTranslation();
  return (
    <Footer className="gap-3">
      {error ? (
        <Banner
          tone="danger"
          title={t('scan.crop.failed')}
          message={getUploadErrorMessage(error, t)}
          className="mt-1"
        />
      ) : (
        <Text variant="footnote" color="textMuted" className="py-3 text-center">
          {t('scan.crop.advice')}
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          icon="camera-outline"
          label={t('scan.retake')}
          onPress={onRetake}
        />
        <Button
          icon={error ? 'refresh' : 'checkmark'}
          label={error ? t('common.retry') : t('scan.crop.confirm')}
          isLoading={isUploading}
          onPress={onConfirm}
          className="flex-1"
        />
      </View>
    </Footer>
  );
}

export function CropScreen(props: CropScreenProps) {
  const { photo, crop, hint, isUploading, onChange, onRetake } = props;
  const { t } = useTranslation();
  // The left handles lie in the area where the back swipe starts.
  useBackOverride(onRetake, { isSwipeEnabled: false });

  function renderPhoto({ width, height }: Size) {
    const bounds = { width: width - HANDLE_SIZE, height: height - HANDLE_SIZE };
    const size = fitSize(rotateSize(photo, crop.quarterTurns), bounds);
    return (
      <>
        <Image
          source={photo.uri}
          accessible
          accessibilityLabel={t('scan.photo')}
          cachePolicy="none"
          style={{
            position: 'absolute',
            ...rotateSize(size, crop.quarterTurns),
            transform: [{ rotate: `${crop.quarterTurns * 90}deg` }],
          }}
        />
        <CropFrame
          size={size}
          rect={crop.rect}
          isDisabled={isUploading}
          onChange={(rect) => onChange({ ...crop, rect })}
        />
      </>
    );
  }

  const headerActions = (
    <>
      <IconButton
        icon="expand-outline"
        label={t('scan.crop.wholePhoto')}
        isDisabled={isUploading}
        onPress={() => onChange({ ...crop, rect: WHOLE_PHOTO })}
      />
      <IconButton
        icon="refresh"
        label={t('scan.crop.rotate')}
        isDisabled={isUploading}
        onPress={() => onChange(rotateCrop(crop))}
      />
    </>
  );

  return (
    <ThemeScope palette="dark">
      <Screen
        isScrollable={false}
        header={
          <Header title={t('scan.crop.title')} onNavigate={onRetake} actions={headerActions} />
        }
        footer={<CropActions {...props} />}
        contentClassName="pt-2"
      >
        <PhotoStage
          icon={isUploading ? 'sparkles' : 'crop'}
          hint={isUploading ? t('scan.crop.reading') : hint}
          renderContent={renderPhoto}
        />
      </Screen>
    </ThemeScope>
  );
}
