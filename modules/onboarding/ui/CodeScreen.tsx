import { useRef, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CodeInput } from '@/components/CodeInput';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { hasErrorCode } from '@/lib/api/errors';
import { zCodeVerification } from '@/lib/api/generated/zod.gen';
import { playHaptic } from '@/lib/theme/haptics';

import { OnboardingStep } from './OnboardingStep';
import { ResendControl } from './ResendControl';
import { getSignInErrorMessage } from './errorMessages';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../data/queries';

function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const verify = useVerifyCodeMutation(email);
  const resend = useRequestCodeMutation();
  const error = resend.error ?? verify.error;
  const isComplete = zCodeVerification.shape.code.safeParse(code).success;
  const needsNewCode =
    hasErrorCode(verify.error, 'code_expired') || hasErrorCode(verify.error, 'code_locked');

  function changeCode(nextCode: string) {
    setCode(nextCode);
    if (verify.isError && !needsNewCode) verify.reset();
  }

  function submitCode() {
    if (!isComplete || verify.isPending) return;
    resend.reset();
    verify.mutate(code, {
      onError: (verifyError) => {
        playHaptic('warning');
        if (hasErrorCode(verifyError, 'code_incorrect')) setCode('');
      },
    });
  }

  function resendCode() {
    resend.mutate(email, {
      onSuccess: () => {
        verify.reset();
        setCode('');
        setResendCount((count) => count + 1);
        inputRef.current?.focus();
      },
    });
  }

  const resendProps = {
    label: t('onboarding.code.resend'),
    isLoading: resend.isPending,
    onPress: resendCode,
  };

  return (
    <>
      <CodeInput
        ref={inputRef}
        autoFocus
        label={t('onboarding.code.label')}
        value={code}
        error={error ? getSignInErrorMessage(error, t) : undefined}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      {needsNewCode ? (
        <Button {...resendProps} />
      ) : (
        <>
          <Button
            label={t('onboarding.code.verify')}
            isDisabled={!isComplete}
            isLoading={verify.isPending}
            onPress={submitCode}
          />
          {resend.isSuccess && <Banner tone="primary" message={t('onboarding.code.resent')} />}
          <ResendControl key={resendCount} {...resendProps} />
        </>
      )}
    </>
  );
}

export function CodeScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const address = (
    <Text weight="semibold" color="text">
      {email}
    </Text>
  );

  return (
    <OnboardingStep
      stepNumber={4}
      artwork={<Illustration name="mail" width={150} />}
      title={t('onboarding.code.title')}
      message={<Trans t={t} i18nKey="onboarding.code.message" components={{ address }} />}
    >
      <CodeForm email={email} />
    </OnboardingStep>
  );
}
