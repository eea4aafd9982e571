import type { TFunction } from 'i18next';

import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';

/** Only these responses confirm a refund; after a lost response the reply may still exist. */
const REFUNDED_ERROR_CODES = ['model_failed', 'model_timeout'];

export function getSendErrorMessage(error: unknown, t: TFunction): string {
  const isRefunded = hasErrorCode(error, ...REFUNDED_ERROR_CODES);
  return isRefunded ? t('tutor.failed') : getErrorMessage(error, t);
}
