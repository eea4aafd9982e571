import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useBackOverride } from '@/lib/useBackOverride';

interface NoTextScreenProps {
  title: string;
  onRecrop: () => void;
  onRetake: () => void;
  onType: () => void;
}

export function NoTextScreen({ title, onRecrop, onRetake, onType }: NoTextScreenProps) {
  const { t } = useTranslation();
  useBackOverride(onRecrop);
  return (
    <Screen
      header={<Header title={title} onNavigate={onRecrop} />}
      footer={
        <Footer className="gap-1 pb-1">
          <Button icon="camera" label={t('scan.retake')} onPress={onRetake} />
          <Button variant="text" label={t('scan.typeInstead')} onPress={onType} />
        </Footer>
      }
    >
      <EmptyState
        illustration="search"
        title={t('scan.noText.title')}
        message={t('scan.noText.message')}
      />
    </Screen>
  );
}
