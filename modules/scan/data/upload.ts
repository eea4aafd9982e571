import { useMutation } from '@tanstack/react-query';
import { SaveFormat } from 'expo-image-manipulator';

import type { Api, BodyCreateScan, ScanRead } from '@/lib/api/generated';
import { useServices, type Services } from '@/lib/services/services';

import { saveCroppedImage, type LocalImage, type Photo } from './photos';
import { getOriginalRect, type Crop } from '../logic/crop';

const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

export interface CroppedPhoto {
  photo: Photo;
  crop: Crop;
}

export interface ScanResult {
  scan: ScanRead;
  image: LocalImage;
}

export type UploadSender = (
  api: Api,
  request: { body: BodyCreateScan; bodySerializer: () => FormData },
) => Promise<ScanRead>;

/** The generated serializer would JSON-encode expo-file-system's File, which is not a Blob. */
function buildFormData(body: BodyCreateScan): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body)) formData.append(name, value);
  return formData;
}

export async function uploadCrop(
  services: Services,
  { photo, crop }: CroppedPhoto,
  sendUpload: UploadSender = (api, request) => api.createScan(request),
  // JPEG turns transparent pixels black, which would hide black text.
  format = photo.mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG,
): Promise<ScanResult> {
  const image = await saveCroppedImage(photo, crop, format);
  const file = await services.localFiles.openFile(image.uri);
  if (file.size > MAX_UPLOAD_BYTES && format === SaveFormat.PNG) {
    return uploadCrop(services, { photo, crop }, sendUpload, SaveFormat.JPEG);
  }
  const body = { image: file, cropRect: JSON.stringify(getOriginalRect(crop)) };
  const scan = await sendUpload(services.api, { body, bodySerializer: () => buildFormData(body) });
  return { scan, image };
}

export function useScanMutation(sendUpload?: UploadSender) {
  const services = useServices();
  return useMutation({
    mutationFn: (croppedPhoto: CroppedPhoto) => uploadCrop(services, croppedPhoto, sendUpload),
  });
}
