import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioCard } from '@/components/RadioCard';
import { Text } from '@/components/Text';
import type { Locale } from '@/lib/api/generated';
import { zLocale } from '@/lib/api/generated/zod.gen';
import { mergeClasses } from '@/lib/theme/classNames';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';
import { useLocale } from '@/state/preferences';

function LanguageOption({ locale, onPress }: { locale: Locale; onPress: () => void }) {
  const { t } = useTranslation();
  const isSelected = useLocale() === locale;
  const symbol = (
    <View
      aria-hidden
      className={mergeClasses(
        'h-8 w-8 items-center justify-center rounded-[10px]',
        isSelected ? 'bg-primarySoft' : 'bg-surfaceMuted',
      )}
    >
      <Text
        weight="semibold"
        color={isSelected ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t(`onboarding.languages.${locale}.symbol`)}
      </Text>
    </View>
  );

  return (
    <RadioCard leading={symbol} isSelected={isSelected} onPress={onPress} className="pl-2.5">
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="button">{t(`onboarding.languages.${locale}.name`)}</Text>
        {locale !== 'en' && (
          <Text variant="footnote" color="textMuted">
            {t(`onboarding.languages.${locale}.englishName`)}
          </Text>
        )}
      </View>
    </RadioCard>
  );
}

export function LanguageOptions({ onChange }: { onChange: (locale: Locale) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('settings.language')} className="gap-2">
      {zLocale.options.map((locale) => (
        <LanguageOption key={locale} locale={locale} onPress={() => onChange(locale)} />
      ))}
    </View>
  );
}
