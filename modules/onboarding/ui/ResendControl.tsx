import { differenceInSeconds } from 'date-fns';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatCountdown } from '@/lib/i18n/dates';
import { useNow } from '@/lib/useNow';

const RESEND_DELAY_SECONDS = 45;
const TICK_INTERVAL_MS = 1_000;

/** Counts down from its mount, then becomes the resend button. A new `key` restarts it. */
export function ResendControl(buttonProps: ButtonProps) {
  const { t } = useTranslation();
  const now = useNow(TICK_INTERVAL_MS);
  const [startedAt] = useState(now);
  const remainingSeconds =
    RESEND_DELAY_SECONDS - differenceInSeconds(now, startedAt, { roundingMethod: 'round' });
  if (remainingSeconds <= 0) return <Button {...buttonProps} variant="text" />;

  return (
    <Text variant="footnote" color="textMuted" className="py-3 text-center">
      <Trans
        t={t}
        i18nKey="onboarding.code.resendIn"
        values={{ time: formatCountdown(remainingSeconds) }}
        components={{ bold: <Text weight="bold" color="text" /> }}
      />
    </Text>
  );
}
