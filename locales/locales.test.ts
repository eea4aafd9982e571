import { isSimplifiedOnly, loadMissingGlyphCheck } from '@/tests/traditionalChinese';

import { en } from './en';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function listMessages(tree: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

/** Chinese has only the `_other` plural form, so the other forms are left out. */
function mapPlaceholdersByKey(tree: object): Record<string, string[]> {
  const messages = listMessages(tree).filter(
    ([key]) => key.endsWith('_other') || !PLURAL_SUFFIX_PATTERN.test(key),
  );
  return Object.fromEntries(
    messages.map(([key, message]) => [
      key,
      [...new Set(message.match(/\{\{[^}]+\}\}|<\w+>/g))].sort(),
    ]),
  );
}

function findCharacters(tree: object, isFaulty: (character: string) => boolean): string[] {
  return listMessages(tree).flatMap(([key, message]) =>
    [...message].filter(isFaulty).map((character) => `${key}: ${character}`),
  );
}

test.each([
  ['zh-Hans', zhHans],
  ['zh-Hant', zhHant],
])('%s has the same keys and placeholders as en', (_locale, messages) => {
  expect(mapPlaceholdersByKey(messages)).toEqual(mapPlaceholdersByKey(en));
});

test('every English plural has a singular form', () => {
  const keys = listMessages(en).map(([key]) => key);

  const incompleteKeys = keys.filter((key) => !keys.includes(key.replace(/_other$/, '_one')));

  expect(incompleteKeys).toEqual([]);
});

describe('zh-Hant', () => {
  test('the Simplified check detects a Simplified character', () => {
    expect(findCharacters({ title: '解题步驟' }, isSimplifiedOnly)).toEqual(['title: 题']);
  });

  test('has no Simplified-only character', () => {
    expect(findCharacters(zhHant, isSimplifiedOnly)).toEqual([]);
  });

  test.each(['400Regular', '700Bold'] as const)(
    'has no character missing from Noto Sans TC %s',
    (weight) => {
      const missingCharacters = findCharacters(
        { ...zhHant, control: '题' },
        loadMissingGlyphCheck(weight),
      );

      expect(missingCharacters).toEqual(['control: 题']);
    },
  );
});
