import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { QuotaBadge } from '@/modules/usage/ui/QuotaBadge';

export function EssayHeader({ title, onBack }: { title?: string; onBack?: () => void }) {
  const { t } = useTranslation();
  return (
    <Header
      title={title ?? t('essay.title')}
      actions={<QuotaBadge quota="tutorMessages" />}
      onNavigate={onBack}
    />
  );
}
