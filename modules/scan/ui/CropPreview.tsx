import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';

import type { LocalImage } from '../data/photos';

/** A taller crop is letterboxed, so that the text stays on screen. */
const MIN_ASPECT_RATIO = 1.9;

export function CropPreview({ image, onRecrop }: { image: LocalImage; onRecrop: () => void }) {
  const { t } = useTranslation();
  return (
    <View>
      <View className="overflow-hidden rounded-control border border-border bg-surfaceMuted">
        <Image
          source={image.uri}
          alt={t('scan.photo')}
          cachePolicy="none"
          contentFit="contain"
          style={{ aspectRatio: Math.max(MIN_ASPECT_RATIO, image.width / image.height) }}
        />
      </View>
      {/* The button overlaps only the edge, so that it hides none of the question. */}
      <Button
        variant="outline"
        size="small"
        icon="crop"
        label={t('scan.recrop')}
        onPress={onRecrop}
        className="-mt-5 mr-3 self-end"
      />
    </View>
  );
}
