import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/lib/api/connectivity';
import { useBackOverride } from '@/lib/useBackOverride';

import { EssayHeader } from './EssayHeader';
import { RequestBanner } from './RequestBanner';
import { MODES } from './modes';
import type { EssayHelper } from './useEssayHelper';

/** In a shorter window, the illustration would push the three options off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 700;

export function Refusal({ helper, prompt }: { helper: EssayHelper; prompt: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  useBackOverride(helper.showForm);

  return (
    <Screen
      header={<EssayHeader onBack={helper.showForm} />}
      footer={
        <Footer>
          <Button variant="text" label={t('essay.editRequest')} onPress={helper.showForm} />
        </Footer>
      }
    >
      <RequestBanner error={helper.error} />
      <View className="gap-0.5 rounded-control bg-surfaceMuted px-4 py-3">
        <Text variant="caption" weight="semibold" color="textMuted">
          {t('essay.refusal.youAsked')}
        </Text>
        <Text numberOfLines={3}>{t('essay.quotation', { text: prompt })}</Text>
      </View>
      <View className="grow justify-center gap-4">
        <View className="items-center gap-2">
          {hasIllustration && <Illustration name="essay" />}
          <Text role="heading" variant="title1" className="text-center">
            {t('essay.refusal.title')}
          </Text>
          <Text color="textSecondary" className="max-w-[310px] text-center">
            {t('essay.refusal.message')}
          </Text>
        </View>
        <View className="gap-2">
          {MODES.map(({ mode, icon, tone }) => (
            <Card
              key={mode}
              aria-label={t(`essay.modes.${mode}.name`)}
              accessibilityHint={t(`essay.modes.${mode}.description`)}
              className="flex-row items-center gap-3 p-3.5"
              onPress={isOnline ? () => helper.requestHelp(mode) : undefined}
            >
              <IconTile icon={icon} tone={isOnline ? tone : 'neutral'} size={44} />
              <View className="flex-1">
                <Text variant="headline">{t(`essay.modes.${mode}.name`)}</Text>
                <Text variant="footnote" color="textMuted">
                  {t(`essay.modes.${mode}.description`)}
                </Text>
              </View>
              {isOnline && <Icon name="chevron-forward" size={18} color="textMuted" />}
            </Card>
          ))}
        </View>
      </View>
    </Screen>
  );
}
