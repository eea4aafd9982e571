import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import { useProviderSignInMutation, useProvidersQuery } from '../data/queries';

/** One button per provider that the server has configured. */
export function ProviderButtons() {
  const { t } = useTranslation();
  const { data: providers = [] } = useProvidersQuery();
  const signIn = useProviderSignInMutation();
  if (providers.length === 0) return null;

  return (
    <>
      <View className="flex-row items-center gap-3 py-2">
        <View className="h-px flex-1 bg-border" />
        <Text variant="footnote" color="textMuted">
          {t('onboarding.signIn.or')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {signIn.isError && <Banner tone="danger" message={t('onboarding.errors.providerFailed')} />}
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="outline"
          icon={`logo-${provider}`}
          label={t(`onboarding.signIn.${provider}`)}
          isLoading={signIn.isPending && signIn.variables === provider}
          isDisabled={signIn.isPending && signIn.variables !== provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </>
  );
}
