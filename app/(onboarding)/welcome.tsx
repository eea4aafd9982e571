import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

export default function WelcomeRoute() {
  const { t } = useTranslation();
  return <Text className="p-4">{t('common.appName')}</Text>;
}
