import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/api/errors';

import { Banner } from './Banner';

/** Renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  return error && <Banner tone="danger" message={getErrorMessage(error, t)} />;
}
