import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import type { ModalProps } from '@/components/Modal';
import { useServices } from '@/lib/services/services';
import { useSessionStore } from '@/state/session';

const LOADING_ASPECT_RATIO = 2.5;

function StoredPhoto({ imageUrl }: { imageUrl: string }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const token = useSessionStore((session) => session.token);
  const [source] = useState({
    uri: apiUrl + imageUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
  const [aspectRatio, setAspectRatio] = useState(LOADING_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Banner
        message={t('solution.photo.failed')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View className="overflow-hidden rounded-control bg-surfaceMuted">
      <Image
        source={source}
        accessible
        accessibilityLabel={t('solution.photo.title')}
        cachePolicy="memory"
        contentFit="contain"
        style={{ aspectRatio }}
        onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

export function PhotoSheet({ imageUrl, ...modalProps }: ModalProps & { imageUrl: string }) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...modalProps} title={t('solution.photo.title')}>
      <StoredPhoto imageUrl={imageUrl} />
    </BottomSheet>
  );
}
