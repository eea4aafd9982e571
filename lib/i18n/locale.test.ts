import { resolveLocale } from './locale';

test.each([
  ['en-GB', 'en'],
  ['fr-FR', 'en'],
  ['en-HK', 'en'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hant-US', 'zh-Hant'],
])('language tag %s resolves to %s', (languageTag, expectedLocale) => {
  expect(resolveLocale(languageTag)).toBe(expectedLocale);
});
