import { openBrowserAsync } from 'expo-web-browser';

import type { LegalDocument } from '@/lib/api/generated';
import { useServices } from '@/lib/services/services';
import { useLocale } from '@/state/preferences';

export function useOpenLegalPage(): (document: LegalDocument) => void {
  const { apiUrl } = useServices();
  const locale = useLocale();
  return (document) => void openBrowserAsync(`${apiUrl}/legal/${document}?locale=${locale}`);
}
