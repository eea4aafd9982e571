import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { REMINDER_KEY, REMINDER_PERMISSION_KEY } from '@/dev/browser/storageKeys';
import type { OrderStatus } from '@/lib/api/generated';

import { postDevRoute, type Student } from './student';

export function buildEmail(): string {
  return `mia.${randomUUID().slice(0, 8)}@example.com`;
}

export function fetchSignInCode(email: string): Promise<string> {
  return postDevRoute<string>('/mail/code', { email });
}

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
}

export async function submitCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
  await page.getByRole('button', { name: 'Verify' }).click();
}

/** Reports a yearly order that ends on 2 September 2099, as the store's server would. */
export async function reportOrder({ account, token }: Student, status: OrderStatus): Promise<void> {
  const order = { orderId: account.id, plan: 'year', status, expiresAt: '2099-09-02T12:00:00Z' };
  await postDevRoute('/billing/orders', order, token);
}

export async function chooseFakeStoreOption(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Fake store' }).click();
  await page.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Fake store' }).click();
}

export function readScheduledReminder(page: Page): Promise<unknown> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? 'null'), REMINDER_KEY);
}

export async function denyReminderPermission(page: Page): Promise<void> {
  await page.addInitScript((key) => localStorage.setItem(key, 'denied'), REMINDER_PERMISSION_KEY);
}
