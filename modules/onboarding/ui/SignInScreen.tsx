import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { AppMark } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';

import { LegalLinks } from './LegalLinks';
import { OnboardingStep } from './OnboardingStep';
import { ProviderButtons } from './ProviderButtons';
import { getSignInErrorMessage } from './errorMessages';
import { useRequestCodeMutation } from '../data/queries';
import { emailFormSchema } from '../logic/emailForm';

function EmailForm() {
  const { t } = useTranslation();
  const request = useRequestCodeMutation();
  const requestError = request.error ? getSignInErrorMessage(request.error, t) : undefined;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (request.isPending) return;
    request.mutate(email, {
      onSuccess: () => router.navigate({ pathname: '/code', params: { email } }),
    });
  });

  return (
    <>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('onboarding.signIn.email')}
            icon="mail-outline"
            placeholder="name@example.com"
            value={field.value}
            error={fieldState.invalid ? t('onboarding.errors.invalidEmail') : requestError}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitEmail()}
          />
        )}
      />
      <Button
        label={t('onboarding.signIn.sendCode')}
        isLoading={request.isPending}
        onPress={() => void submitEmail()}
      />
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      stepNumber={3}
      artwork={
        <View className="pb-3 pt-5">
          <AppMark size={84} />
        </View>
      }
      title={t('onboarding.signIn.title')}
      message={t('onboarding.signIn.message')}
    >
      <EmailForm />
      <ProviderButtons />
      <View className="-mb-5 mt-auto pt-4">
        <Text variant="footnote" color="textMuted" className="-mb-2 text-center">
          {t('onboarding.signIn.agreement')}
        </Text>
        <LegalLinks labelStyle="full" color="primary" />
      </View>
    </OnboardingStep>
  );
}
