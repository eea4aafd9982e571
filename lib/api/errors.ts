import type { TFunction } from 'i18next';
import { z } from 'zod';

import { formatClockTime } from '@/lib/i18n/dates';
import { StorageWriteError } from '@/lib/storage/errors';

import { zErrorBody } from './generated/zod.gen';

const errorBodySchema = zErrorBody.extend({ resetAt: z.iso.datetime({ offset: true }).optional() });

/** A failed request. `code` is the server's, or "offline" or "timeout" when no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly resetAt: string | undefined;

  constructor(
    body: z.infer<typeof errorBodySchema>,
    readonly status?: number,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.resetAt = body.resetAt;
  }
}

export function parseErrorResponse(body: unknown, status: number): ApiError {
  const proxyErrorBody = { code: 'http_error', message: `Request failed: status=${status}` };
  return new ApiError(errorBodySchema.catch(proxyErrorBody).parse(body), status);
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns the sentence to show for an error that a screen has no specific text for. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof StorageWriteError) return t('errors.storageFull');
  if (!(error instanceof ApiError)) return t('errors.unknown');

  if (error.resetAt !== undefined) {
    const key = error.code === 'quota_exceeded' ? 'errors.quotaExceeded' : 'errors.rateLimited';
    return t(key, { time: formatClockTime(error.resetAt) });
  }
  if (error.code === 'offline') return t('errors.offline');
  if (error.code === 'timeout' || error.status === 504) return t('errors.timeout');
  if (error.code === 'not_found') return t('errors.notFound');
  if (error.status === 502 || error.status === 503) return t('errors.unavailable');
  return t('errors.unknown');
}
