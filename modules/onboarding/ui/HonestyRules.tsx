import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

const RULES = [
  { name: 'school', icon: 'school', tone: 'practice' },
  { name: 'verify', icon: 'search', tone: 'warning' },
  { name: 'essays', icon: 'create', tone: 'essay' },
] as const;

export function HonestyRules() {
  const { t } = useTranslation();
  return (
    <View className="gap-5 py-2">
      {RULES.map(({ name, icon, tone }) => (
        <View key={name} accessible className="flex-row gap-4">
          <IconTile icon={icon} tone={tone} size={44} />
          <View className="flex-1 gap-0.5">
            <Text variant="headline">{t(`onboarding.honesty.${name}.title`)}</Text>
            <Text color="textSecondary">{t(`onboarding.honesty.${name}.message`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
