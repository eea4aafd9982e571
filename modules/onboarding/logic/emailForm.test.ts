import { emailFormSchema } from './emailForm';

test.each([
  ' Mia@Example.COM\n',
  'mia @example.com',
  'ｍｉａ＠example。com',
  '\uFEFFmia\u200B@example.com',
])('%j is normalised', (email) => {
  expect(emailFormSchema.parse({ email })).toEqual({ email: 'mia@example.com' });
});

test.each(['', 'mia@', 'mia@example'])('%j is invalid', (email) => {
  expect(emailFormSchema.safeParse({ email }).success).toBe(false);
});
