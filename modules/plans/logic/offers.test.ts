import { STORE_PLANS } from '@/tests/factories/plans';

import { buildOffers, formatPrice } from './offers';

test('savings compare each period with the weekly plan, longest period first', () => {
  const savings = buildOffers(STORE_PLANS).map(({ plan, savingPercent }) => [plan, savingPercent]);

  expect(savings).toEqual([
    ['year', 66],
    ['quarter', 52],
    ['month', 42],
    ['week', 0],
  ]);
});

test('no saving is claimed when the store has no weekly plan', () => {
  const [offer] = buildOffers([{ plan: 'year', price: 69.99, currencyCode: 'USD' }]);

  expect(offer?.savingPercent).toBe(0);
});

test.each([
  [2.2992, 'USD', 'en', '$2.30'],
  [2190, 'TWD', 'en', 'NT$2,190'],
  [73.648, 'TWD', 'en', 'NT$73.65'],
  [207.13, 'JPY', 'en', '¥207'],
  [3.99, 'USD', 'zh-Hant', 'US$3.99'],
] as const)('%d %s is written in %s as %s', (amount, currencyCode, locale, expected) => {
  expect(formatPrice(amount, currencyCode, locale)).toBe(expected);
});
