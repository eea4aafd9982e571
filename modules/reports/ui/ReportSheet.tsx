import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { Note } from '@/components/Note';
import { RadioCard } from '@/components/RadioCard';
import { showToast } from '@/components/Toast';
import { useIsOnline } from '@/lib/api/connectivity';
import type { CreateReportAction, ReportReason } from '@/lib/api/generated';
import { zReportReason } from '@/lib/api/generated/zod.gen';
import { useEnqueueMutation } from '@/lib/sync/useEnqueueMutation';

const REASON_TILES = {
  wrong: { icon: 'close-circle', tone: 'danger' },
  unclear: { icon: 'help-circle', tone: 'practice' },
  inappropriate: { icon: 'hand-left', tone: 'warning' },
} as const;

export type ReportTarget = Pick<CreateReportAction, 'targetKind' | 'targetId'>;

interface ReportSheetProps extends ReportTarget {
  isVisible: boolean;
  onClose: () => void;
}

export function ReportSheet({ isVisible, onClose, targetKind, targetId }: ReportSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const enqueueMutation = useEnqueueMutation();
  const [reason, setReason] = useState<ReportReason>();

  function closeSheet() {
    setReason(undefined);
    enqueueMutation.reset();
    onClose();
  }

  function confirmReport() {
    closeSheet();
    showToast({ message: t(isOnline ? 'reports.sent' : 'reports.queued') });
  }

  function sendReport() {
    if (reason === undefined) return;
    enqueueMutation.mutate(
      { kind: 'report.create', targetKind, targetId, reason },
      { onSuccess: confirmReport },
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('reports.title')}
      footer={
        <Button
          label={t('reports.send')}
          isDisabled={reason === undefined}
          isLoading={enqueueMutation.isPending}
          onPress={sendReport}
        />
      }
    >
      <View role="radiogroup" aria-label={t('reports.reasonLabel')} className="gap-2">
        {zReportReason.options.map((option) => (
          <RadioCard
            key={option}
            leading={<IconTile {...REASON_TILES[option]} />}
            title={t(`reports.reasons.${option}.title`)}
            description={t(`reports.reasons.${option}.description`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <Note>{t('reports.notice')}</Note>
      <ErrorBanner error={enqueueMutation.error} />
    </BottomSheet>
  );
}
