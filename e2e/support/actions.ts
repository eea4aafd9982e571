import { randomUUID } from 'node:crypto';

import type { SyncAction } from '@/lib/api/generated';
import { formatLocalDate } from '@/lib/i18n/dates';

import type { Student } from './student';

/** Sends outbox actions as another of the student's phones would. */
export async function sendActions({ api }: Student, actions: SyncAction[]): Promise<void> {
  const occurredAt = new Date().toISOString();
  const localDate = formatLocalDate(occurredAt);
  const entries = actions.map((action) => ({ id: randomUUID(), occurredAt, localDate, action }));
  await api.syncEntries({ body: { entries } });
}
