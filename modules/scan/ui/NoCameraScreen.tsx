import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Screen } from '@/components/Screen';
import { useServices } from '@/lib/services/services';

interface NoCameraScreenProps {
  header: ReactNode;
  reason: 'denied' | 'unavailable';
  onOpenGallery: () => void;
  onType: () => void;
  onRetry: () => void;
}

export function NoCameraScreen({
  header,
  reason,
  onOpenGallery,
  onType,
  onRetry,
}: NoCameraScreenProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <Screen
      header={header}
      footer={
        <Footer>
          {reason === 'denied' ? (
            <Button
              icon="settings-outline"
              label={t('scan.openSettings')}
              onPress={() => void openSystemSettings()}
            />
          ) : (
            <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
          )}
        </Footer>
      }
    >
      <EmptyState
        illustration="camera"
        title={t(`scan.${reason}.title`)}
        message={t(`scan.${reason}.message`)}
      >
        <ListGroup>
          <ListItem icon="text" title={t('scan.typeInstead')} onPress={onType} className="py-4" />
          <ListItem
            icon="images"
            tone="practice"
            title={t('scan.chooseFromGallery')}
            onPress={onOpenGallery}
            className="py-4"
          />
        </ListGroup>
      </EmptyState>
    </Screen>
  );
}
