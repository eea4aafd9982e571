import { useState, type ReactNode } from 'react';

import { CaptureStep, type CaptureStepProps } from './CaptureStep';
import { CropScreen } from './CropScreen';
import { NoTextScreen } from './NoTextScreen';
import { useScanMutation, type CroppedPhoto, type ScanResult } from '../data/upload';

export interface ReadingProps extends ScanResult {
  onRecrop: () => void;
}

interface PhotoReaderProps extends Omit<CaptureStepProps, 'onCapture'> {
  cropHint: string;
  /** Runs `upload`, or blocks it and says why. */
  guardUpload?: (upload: () => void) => void;
  onUploadError?: (error: Error) => void;
  /** Renders the screen for a crop in which text was found. */
  renderReading: (props: ReadingProps) => ReactNode;
}

/** The full-screen flow from the camera or gallery, through the crop, to recognised text. */
export function PhotoReader({
  cropHint,
  guardUpload = (upload) => upload(),
  onUploadError,
  renderReading,
  ...captureProps
}: PhotoReaderProps) {
  const [croppedPhoto, setCroppedPhoto] = useState<CroppedPhoto>();
  const upload = useScanMutation();

  function discardPhoto() {
    upload.reset();
    setCroppedPhoto(undefined);
  }

  if (croppedPhoto === undefined)
    return <CaptureStep {...captureProps} onCapture={setCroppedPhoto} />;
  if (!upload.isSuccess) {
    return (
      <CropScreen
        {...croppedPhoto}
        hint={cropHint}
        isUploading={upload.isPending}
        error={upload.error}
        onChange={(crop) => setCroppedPhoto((current) => current && { ...current, crop })}
        onRetake={discardPhoto}
        onConfirm={() => guardUpload(() => upload.mutate(croppedPhoto, { onError: onUploadError }))}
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
  return renderReading({ ...upload.data, onRecrop: upload.reset });
}
