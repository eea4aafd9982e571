import type { Locale } from '@/lib/api/generated';

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

/** Maps a BCP 47 tag to the closest supported locale. A script subtag overrides the region. */
export function resolveLocale(languageTag: string): Locale {
  const [language, scriptOrRegion = ''] = languageTag.split('-');
  if (language !== 'zh') return 'en';
  const isTraditional =
    scriptOrRegion === 'Hant' || TRADITIONAL_CHINESE_REGIONS.includes(scriptOrRegion);
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}
