import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { navigateBack } from '@/components/Header';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Note } from '@/components/Note';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import type { EntitlementRead } from '@/lib/api/generated';
import { formatClockTime, formatDate } from '@/lib/i18n/dates';
import { useUsageQuery } from '@/modules/usage/data/queries';
import { getRemainingCount } from '@/modules/usage/logic/quota';
import { useLocale } from '@/state/preferences';

import { NoticeBanner } from './NoticeBanner';
import { PlansLayout } from './PlansLayout';
import { PLUS_QUOTAS } from './plusQuotas';
import type { PlanNotice } from '../logic/notices';

function StatusBadge({ entitlement }: { entitlement: EntitlementRead }) {
  const { t } = useTranslation();
  if (entitlement.state === 'grace')
    return <Badge tone="warning" label={t('plans.status.grace')} />;
  if (entitlement.isCancelled) return <Badge tone="neutral" label={t('plans.status.cancelled')} />;
  return <Badge label={t('plans.status.active')} />;
}

function RemainingQuotas() {
  const { t } = useTranslation();
  const { data: usage } = useUsageQuery();
  // The stored copy still has the free limits for a moment after a purchase.
  if (usage?.tier !== 'plus') return null;

  return (
    <>
      <SectionHeading
        title={t('plans.leftToday')}
        detail={t('plans.resetsAt', { time: formatClockTime(usage.resetAt) })}
      />
      <ListGroup>
        {PLUS_QUOTAS.map(({ quota, icon, tone }) => {
          const remainingCount = getRemainingCount(usage, quota);
          const { limit } = usage[quota];
          const title = (
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 pb-1.5">
              <Text weight="semibold">{t(`plans.quotas.${quota}.name`)}</Text>
              <Text variant="footnote" weight="semibold" color="textSecondary">
                {t('plans.remaining', { remainingCount, limit })}
              </Text>
            </View>
          );
          return (
            <ListItem
              key={quota}
              icon={icon}
              tone={tone}
              title={title}
              subtitle={<ProgressBar value={remainingCount / limit} className="h-1.5" />}
              className="py-3"
            />
          );
        })}
      </ListGroup>
    </>
  );
}

interface ActivePlanViewProps {
  entitlement: EntitlementRead;
  notice: PlanNotice | undefined;
  restoreRow: ReactNode;
}

export function ActivePlanView({ entitlement, notice, restoreRow }: ActivePlanViewProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { plan, state, expiresAt, isCancelled } = entitlement;
  const footer = (
    <Footer className="pb-1">
      <Button label={t('common.done')} onPress={navigateBack} />
      {restoreRow}
    </Footer>
  );

  return (
    <PlansLayout
      tagline={state === 'active' ? t('plans.activeTagline') : undefined}
      footer={footer}
    >
      {notice && <NoticeBanner notice={notice} />}
      {plan !== null && expiresAt !== null && (
        <ListGroup>
          <ListItem
            icon="star"
            tone="warning"
            title={t(`plans.periods.${plan}.name`)}
            subtitle={t('plans.until', { date: formatDate(expiresAt, 'dayMonthYear', locale) })}
            trailing={<StatusBadge entitlement={entitlement} />}
            className="py-4"
          />
        </ListGroup>
      )}
      <RemainingQuotas />
      {!isCancelled && <Note>{t('plans.cancelHint')}</Note>}
    </PlansLayout>
  );
}
