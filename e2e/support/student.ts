import type { Page } from '@playwright/test';

import { TOKEN_KEY } from '@/dev/browser/storageKeys';
import { Api, type AccountRead, type Locale, type Tier, type UsageRead } from '@/lib/api/generated';
import { createClient } from '@/lib/api/generated/client';

import { API_URL, TIMEZONE } from './environment';

export interface StudentOptions {
  locale?: Locale;
  tier?: Tier;
  usage?: Partial<Record<Exclude<keyof UsageRead, 'tier' | 'resetAt'>, number>>;
}

export interface Student {
  account: AccountRead;
  token: string;
  /** The real API, called as this student. */
  api: Api;
}

/** Calls a route that only the dev server mounts. */
export async function postDevRoute<T>(path: string, body: object, token?: string): Promise<T> {
  const response = await fetch(`${API_URL}/dev${path}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST /dev${path} failed: ${await response.text()}`);
  return (await response.json()) as T;
}

export async function createStudent(options: StudentOptions): Promise<Student> {
  const body = { ...options, timezone: TIMEZONE };
  const { account, token } = await postDevRoute<Omit<Student, 'api'>>('/users', body);
  const client = createClient({ baseUrl: API_URL, auth: token, throwOnError: true });
  return { account, token, api: new Api({ client }) };
}

/** Stores the student's session before the first page load, and not again after a sign-out. */
export async function storeSession(page: Page, { account, token }: Student): Promise<void> {
  const items = { [TOKEN_KEY]: token, session: JSON.stringify({ state: { account }, version: 1 }) };
  await page.addInitScript(
    ([markerKey, storageItems]) => {
      if (location.protocol === 'about:' || sessionStorage.getItem(markerKey)) return;
      sessionStorage.setItem(markerKey, 'stored');
      for (const [key, value] of Object.entries(storageItems)) localStorage.setItem(key, value);
    },
    [account.id, items] as const,
  );
}
