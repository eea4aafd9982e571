import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

export default function HomeRoute() {
  const { t } = useTranslation();
  return <Text className="p-4">{t('common.appName')}</Text>;
}
