import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { ThemeScope } from '@/lib/theme/ThemeScope';
import { playHaptic } from '@/lib/theme/haptics';
import { DURATIONS_MS } from '@/lib/theme/motion';

import { CameraControls } from './CameraControls';
import { PhotoStage } from './PhotoStage';
import { computeFrameSize, Viewfinder } from './Viewfinder';
import { loadPhoto } from '../data/photos';
import type { CroppedPhoto } from '../data/upload';
import { mapFrameToPhoto, rotateSize, type Size } from '../logic/crop';

export interface CameraScreenProps {
  title: string;
  subtitle?: string;
  cameraHint: string;
  isPermitted: boolean;
  onClose: () => void;
  onCapture: (croppedPhoto: CroppedPhoto) => void;
  onMountError: () => void;
  onOpenGallery: () => void;
  onType: () => void;
}

async function capturePhoto(
  camera: CameraView | null,
  viewSize: Size | null,
): Promise<CroppedPhoto> {
  if (camera === null || viewSize === null) throw new Error('The camera view is not mounted');
  const picture = await camera.takePictureAsync({ shutterSound: false });
  const photo = await loadPhoto(picture.uri);
  // Android turns the photo with the phone, although the screen stays in portrait.
  const viewTurns = Platform.OS === 'android' && photo.width > photo.height ? 1 : 0;
  const frameSize = rotateSize(computeFrameSize(viewSize), viewTurns);
  const rect = mapFrameToPhoto(frameSize, rotateSize(viewSize, viewTurns), photo);
  return { photo, crop: { rect, quarterTurns: 0 } };
}

function useShutterFlash() {
  const opacity = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const playFlash = () =>
    opacity.set(
      withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: DURATIONS_MS.flash })),
    );
  const flashOverlay = (
    <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, style]}>
      <View className="flex-1 bg-white" />
    </Animated.View>
  );
  return { playFlash, flashOverlay };
}

export function CameraScreen({
  title,
  subtitle,
  cameraHint,
  isPermitted,
  onClose,
  onCapture,
  onMountError,
  onOpenGallery,
  onType,
}: CameraScreenProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  const viewSizeRef = useRef<Size>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { playFlash, flashOverlay } = useShutterFlash();
  const capture = useMutation({
    mutationFn: () => capturePhoto(cameraRef.current, viewSizeRef.current),
  });

  function takePhoto() {
    playHaptic('medium');
    playFlash();
    capture.mutate(undefined, {
      onSuccess: (croppedPhoto) => onCapture(croppedPhoto),
      onError: () => showToast({ message: t('scan.camera.captureFailed'), isError: true }),
    });
  }

  function renderPreview(size: Size) {
    return (
      <View
        className="absolute inset-0"
        onLayout={(event) => (viewSizeRef.current = event.nativeEvent.layout)}
      >
        {isPermitted && isFocused && (
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            animateShutter={false}
            onCameraReady={() => setIsReady(true)}
            onMountError={onMountError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Viewfinder size={size} />
        {flashOverlay}
      </View>
    );
  }

  const torchButton = (
    <IconButton
      role="switch"
      aria-checked={isTorchOn}
      variant={isTorchOn ? 'primary' : 'muted'}
      icon={isTorchOn ? 'flash' : 'flash-off-outline'}
      label={t('scan.camera.torch')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ThemeScope palette="dark">
      <Screen
        isScrollable={false}
        header={
          <Header
            navigation="close"
            onNavigate={onClose}
            title={title}
            subtitle={subtitle}
            actions={torchButton}
          />
        }
        footer={
          <CameraControls
            isReady={isReady}
            isCapturing={capture.isPending}
            onTakePhoto={takePhoto}
            onOpenGallery={onOpenGallery}
            onType={onType}
          />
        }
        contentClassName="pt-2"
      >
        <PhotoStage
          isContentBehindHint
          icon="scan"
          hint={cameraHint}
          renderContent={renderPreview}
        />
      </Screen>
    </ThemeScope>
  );
}
