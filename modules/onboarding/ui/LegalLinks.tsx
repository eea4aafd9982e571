import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import type { ColorToken } from '@/lib/theme/tokens';

import { useOpenLegalPage } from '../data/useOpenLegalPage';

const DOCUMENTS = ['terms', 'privacy'] as const;

interface LegalLinksProps {
  labelStyle: 'full' | 'short';
  color: ColorToken;
}

export function LegalLinks({ labelStyle, color }: LegalLinksProps) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <View className="flex-row flex-wrap justify-center">
      {DOCUMENTS.map((document) => (
        <PressableScale
          key={document}
          role="link"
          onPress={() => openLegalPage(document)}
          className="min-h-11 min-w-11 justify-center px-2"
        >
          <Text variant="footnote" weight="semibold" color={color}>
            {t(`onboarding.legal.${document}.${labelStyle}`)}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}
