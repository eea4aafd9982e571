import type { AccountRead } from '@/lib/api/generated';

export function buildAccount(overrides: Partial<AccountRead> = {}): AccountRead {
  return {
    id: '0b0f4f3e-6a52-4c0b-9d51-1f1d6c1f0a01',
    email: 'student@example.com',
    locale: 'en',
    timezone: 'UTC',
    reminderTime: null,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}
