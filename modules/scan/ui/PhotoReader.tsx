import { useState, type ReactNode } from 'react';

import { useBackOverride } from '@/lib/useBackOverride';

import { CaptureStep, type CaptureStepProps } from './CaptureStep';
import { CropScreen } from './CropScreen';
import { NoTextScreen } from './NoTextScreen';
import {
  useScanMutation,
  type CroppedPhoto,
  type ScanResult,
  type UploadSender,
} from '../data/upload';

export interface ReadingProps extends ScanResult {
  onRecrop: () => void;
}

interface PhotoReaderProps extends Omit<CaptureStepProps, 'onCapture'> {
  cropHint: string;
  /** Runs `upload`, or blocks it and says why. */
  guardUpload?: (upload: () => void) => void;
  /** Replaces the request that reads a question. */
  sendUpload?: UploadSender;
  /** True inside another screen, where Back on the camera calls `onClose`. */
  isNested?: boolean;
  onUploadError?: (error: Error) => void;
  /** Called for a crop in which text was found. */
  onRead?: (result: ScanResult) => void;
  /** Renders the screen for a crop in which text was found. */
  renderReading?: (props: ReadingProps) => ReactNode;
}

function NestedCaptureStep(props: CaptureStepProps) {
  useBackOverride(props.onClose);
  return <CaptureStep {...props} />;
}

/** The full-screen flow from the camera or gallery, through the crop, to recognised text. */
export function PhotoReader({
  cropHint,
  guardUpload = (upload) => upload(),
  sendUpload,
  isNested = false,
  onUploadError,
  onRead,
  renderReading,
  ...captureProps
}: PhotoReaderProps) {
  const [croppedPhoto, setCroppedPhoto] = useState<CroppedPhoto>();
  const upload = useScanMutation(sendUpload);

  function discardPhoto() {
    upload.reset();
    setCroppedPhoto(undefined);
  }

  function uploadPhoto(photo: CroppedPhoto) {
    upload.mutate(photo, {
      onSuccess: (result) => result.scan.questions.length > 0 && onRead?.(result),
      onError: onUploadError,
    });
  }

  if (croppedPhoto === undefined) {
    const Step = isNested ? NestedCaptureStep : CaptureStep;
    return <Step {...captureProps} onCapture={setCroppedPhoto} />;
  }
  if (!upload.isSuccess) {
    return (
      <CropScreen
        {...croppedPhoto}
        hint={cropHint}
        isUploading={upload.isPending}
        error={upload.error}
        onChange={(crop) => setCroppedPhoto((current) => current && { ...current, crop })}
        onRetake={discardPhoto}
        onConfirm={() => guardUpload(() => uploadPhoto(croppedPhoto))}
      />
    );
  }
  if (upload.data.scan.questions.length === 0) {
    return (
      <NoTextScreen
        title={captureProps.title}
        onRecrop={upload.reset}
        onRetake={discardPhoto}
        onType={captureProps.onType}
      />
    );
  }
  return renderReading?.({ ...upload.data, onRecrop: upload.reset });
}
