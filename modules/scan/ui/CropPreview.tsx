import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';

import type { LocalImage } from '../data/photos';

/** A taller crop is letterboxed, so that the recognised text stays on screen. */
const MIN_ASPECT_RATIO = 1.9;

function FramedImage({ uri, aspectRatio }: { uri: string; aspectRatio: number }) {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-control border border-border bg-surfaceMuted">
      <Image
        source={uri}
        accessible
        accessibilityLabel={t('scan.photo')}
        cachePolicy="none"
        contentFit="contain"
        style={{ aspectRatio }}
      />
    </View>
  );
}

export function CropPreview({ image, onRecrop }: { image: LocalImage; onRecrop: () => void }) {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const aspectRatio = image.width / image.height;

  return (
    <View>
      <FramedImage uri={image.uri} aspectRatio={Math.max(MIN_ASPECT_RATIO, aspectRatio)} />
      {/* The buttons overlap only the edge, so that they hide none of the question. */}
      <View className="-mt-4 flex-row flex-wrap justify-end gap-2 px-3">
        {aspectRatio < MIN_ASPECT_RATIO && (
          <Button
            variant="outline"
            size="small"
            icon="expand"
            label={t('scan.enlarge')}
            onPress={() => setIsEnlarged(true)}
          />
        )}
        <Button
          variant="outline"
          size="small"
          icon="crop"
          label={t('scan.recrop')}
          onPress={onRecrop}
        />
      </View>
      <BottomSheet
        title={t('scan.photo')}
        isVisible={isEnlarged}
        onClose={() => setIsEnlarged(false)}
      >
        <FramedImage uri={image.uri} aspectRatio={aspectRatio} />
      </BottomSheet>
    </View>
  );
}
