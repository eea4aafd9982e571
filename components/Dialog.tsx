import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SHADOWS } from '@/lib/theme/tokens';
import { useIsCompactHeight } from '@/lib/useIsCompactHeight';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Modal, type ModalProps } from './Modal';
import { Scrim } from './Scrim';
import { Text } from './Text';

export interface DialogProps extends ModalProps {
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button, and keeps the dialog open. */
  isLoading?: boolean;
  /** Why the confirmed action failed. */
  error?: Error | null;
}

export function Dialog({
  isVisible,
  onClose,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  error = null,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const tone = isDestructive ? 'danger' : 'primary';

  function requestClose() {
    if (!isLoading) onClose();
  }

  return (
    <Modal isVisible={isVisible} onClose={requestClose} label={title}>
      <View className="flex-1 items-center justify-center px-6 py-14">
        <Scrim onPress={requestClose} />
        <View
          className="w-full max-w-[360px] shrink rounded-hero border border-border bg-surface"
          style={SHADOWS.raised}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2.5 p-5">
            <View className="items-center gap-2 pb-2 pt-1">
              {icon && !isCompact && <IconTile icon={icon} tone={tone} size={56} />}
              <Text role="heading" variant="title2" className="mt-1.5 text-center">
                {title}
              </Text>
              {!!message && (
                <Text color="textSecondary" className="text-center">
                  {message}
                </Text>
              )}
            </View>
            {children}
            <ErrorBanner error={error} />
            <Button
              variant={tone}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={() => onConfirm()}
            />
            <Button
              variant="outline"
              label={cancelLabel ?? t('common.cancel')}
              isDisabled={isLoading}
              onPress={requestClose}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
