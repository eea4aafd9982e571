import { useTranslation } from 'react-i18next';

import type { RecognizedText } from '@/lib/api/generated';
import { PhotoReader } from '@/modules/scan/ui/PhotoReader';

import type { WorkingSource } from '../logic/draft';

interface WorkingScannerProps {
  source: WorkingSource;
  onRead: (reading: RecognizedText) => void;
  onClose: () => void;
}

export function WorkingScanner({ source, onRead, onClose }: WorkingScannerProps) {
  const { t } = useTranslation();
  const query =
    source.kind === 'item' ? { itemId: source.itemId } : { questionId: source.questionId };
  return (
    <PhotoReader
      isNested
      title={t('working.scan.title')}
      cameraHint={t('working.scan.cameraHint')}
      cropHint={t('working.scan.cropHint')}
      sendUpload={(api, request) => api.createWorkingScan({ ...request, query })}
      onRead={({ scan }) => onRead(scan)}
      onClose={onClose}
      onType={onClose}
    />
  );
}
