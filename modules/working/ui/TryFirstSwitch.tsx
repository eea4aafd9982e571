import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ToggleProps } from '@/components/Checkbox';
import { Icon } from '@/components/Icon';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';

export function TryFirstSwitch(props: Pick<ToggleProps, 'isChecked' | 'onChange'>) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-surfaceMuted px-3.5 py-2">
      <Icon name="eye-off-outline" color={props.isChecked ? 'primary' : 'textSecondary'} />
      <View className="flex-1">
        <Text weight="semibold">{t('working.tryFirst.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('working.tryFirst.description')}
        </Text>
      </View>
      <Switch {...props} label={t('working.tryFirst.title')} />
    </View>
  );
}
