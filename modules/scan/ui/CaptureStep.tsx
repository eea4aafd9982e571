import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { showToast } from '@/components/Toast';
import { useIsOnline } from '@/lib/api/connectivity';
import { OfflineScreen } from '@/modules/offline/ui/OfflineScreen';

import { CameraScreen, type CameraScreenProps } from './CameraScreen';
import { NoCameraScreen } from './NoCameraScreen';
import { useCameraAccess } from '../data/cameraPermission';
import { pickPhoto } from '../data/photos';
import { WHOLE_PHOTO } from '../logic/crop';

export type CaptureStepProps = Omit<
  CameraScreenProps,
  'isPermitted' | 'onMountError' | 'onOpenGallery'
>;

/** Gets a photo from the camera or the gallery, or explains why it cannot. */
export function CaptureStep(props: CaptureStepProps) {
  const { title, onCapture, onClose, onType } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const access = useCameraAccess();
  const [hasMountError, setHasMountError] = useState(false);
  const gallery = useMutation({ mutationFn: pickPhoto });

  function openGallery() {
    gallery.mutate(undefined, {
      onSuccess: (photo) =>
        photo && onCapture({ photo, crop: { rect: WHOLE_PHOTO, quarterTurns: 0 } }),
      onError: () => showToast({ message: t('scan.invalidImage'), isError: true }),
    });
  }

  const header = <Header navigation="close" onNavigate={onClose} title={title} />;
  if (!isOnline) return <OfflineScreen header={header} />;
  if (access === 'denied' || hasMountError) {
    return (
      <NoCameraScreen
        header={header}
        reason={access === 'denied' ? 'denied' : 'unavailable'}
        onOpenGallery={openGallery}
        onType={onType}
        onRetry={() => setHasMountError(false)}
      />
    );
  }
  return (
    <CameraScreen
      {...props}
      isPermitted={access === 'granted'}
      onMountError={() => setHasMountError(true)}
      onOpenGallery={openGallery}
    />
  );
}
