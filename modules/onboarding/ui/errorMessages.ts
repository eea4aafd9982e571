import { isToday } from 'date-fns';
import type { TFunction } from 'i18next';

import { ApiError, getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { formatClockTime } from '@/lib/i18n/dates';

const MESSAGE_KEYS = {
  code_incorrect: 'onboarding.errors.codeIncorrect',
  code_expired: 'onboarding.errors.codeExpired',
  code_locked: 'onboarding.errors.codeLocked',
  mail_unavailable: 'onboarding.errors.mailUnavailable',
  recipient_refused: 'onboarding.errors.addressRefused',
  invalid_request: 'onboarding.errors.addressRefused',
} as const;

export function getSignInErrorMessage(error: Error, t: TFunction): string {
  if (error instanceof ApiError && error.resetAt !== undefined && !isToday(error.resetAt)) {
    return t('onboarding.errors.limitedUntilTomorrow', { time: formatClockTime(error.resetAt) });
  }
  const messageKey = Object.entries(MESSAGE_KEYS).find(([code]) => hasErrorCode(error, code))?.[1];
  return messageKey ? t(messageKey) : getErrorMessage(error, t);
}
