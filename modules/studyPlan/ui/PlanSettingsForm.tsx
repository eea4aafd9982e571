import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Footer } from '@/components/Footer';
import { Header, navigateBack } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import type { PracticeTopic, StudyPlanSettings } from '@/lib/api/generated';
import { zStudyPlanSettings } from '@/lib/api/generated/zod.gen';

import { TopicPicker } from './TopicPicker';
import { useSavePlanMutation } from '../data/mutations';
import { buildDefaultSettings, DAILY_MINUTES_RANGE } from '../logic/settings';

function DailyMinutesField(props: { value: number; onChange: (minutes: number) => void }) {
  const { t } = useTranslation();
  const label = t('studyPlan.settings.dailyMinutes');
  const formatMinutes = (count: number) => t('studyPlan.minutes', { count });
  return (
    <Card>
      <SectionHeading
        title={label}
        trailing={
          <Text variant="headline" color="primary">
            {formatMinutes(props.value)}
          </Text>
        }
        className="p-0"
      />
      <Slider {...props} {...DAILY_MINUTES_RANGE} label={label} formatValue={formatMinutes} />
    </Card>
  );
}

interface PlanSettingsFormProps {
  topics: PracticeTopic[];
  /** Undefined before the first plan. */
  savedSettings: StudyPlanSettings | undefined;
}

export function PlanSettingsForm({ topics, savedSettings }: PlanSettingsFormProps) {
  const { t } = useTranslation();
  const { mutate: savePlan, isPending, error } = useSavePlanMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(zStudyPlanSettings),
    defaultValues: savedSettings ?? buildDefaultSettings(topics),
  });
  const submitForm = handleSubmit((settings) => savePlan(settings, { onSuccess: navigateBack }));

  const footer = (
    <Footer variant="bar" caption={savedSettings && t('studyPlan.settings.saveEffect')}>
      {formState.errors.topicIds && <Banner message={t('studyPlan.settings.noTopics')} />}
      <ErrorBanner error={error} />
      <Button
        label={t(savedSettings ? 'common.save' : 'studyPlan.settings.create')}
        isLoading={isPending}
        onPress={() => void submitForm()}
      />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('studyPlan.settings.edit')} />} footer={footer}>
      <OfflineBanner message={t('studyPlan.settings.offline')} />
      <Controller
        control={control}
        name="dailyMinutes"
        render={({ field }) => <DailyMinutesField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="topicIds"
        render={({ field: { value, onChange } }) => (
          <>
            <SectionHeading
              title={t('studyPlan.settings.topics')}
              detail={t('studyPlan.settings.selectedCount', { count: value.length })}
            />
            <TopicPicker
              topics={topics.filter(({ id, itemCount }) => itemCount > 0 || value.includes(id))}
              value={value}
              onChange={onChange}
            />
          </>
        )}
      />
    </Screen>
  );
}
