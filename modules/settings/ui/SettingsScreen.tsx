import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { ListGroup } from '@/components/ListGroup';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';

import { HonestyRow, LegalRow } from './AboutRows';
import { AccountCard } from './AccountCard';
import { DeleteAccountRow, SignOutRow } from './AccountRows';
import { AppearanceRow, LanguageRow } from './PreferenceRows';
import { ReminderSwitchRow, ReminderTimeRow } from './ReminderRows';
import { useReminderState } from '../data/reminder';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { reminderTime, hasPermission } = useReminderState();

  return (
    <Screen header={<Header title={t('common.settings')} />}>
      <OfflineBanner />
      <AccountCard />

      <SectionHeading variant="overline" title={t('settings.sections.preferences')} />
      <ListGroup>
        <LanguageRow />
        <AppearanceRow />
        <ReminderSwitchRow />
        {hasPermission && reminderTime !== null && <ReminderTimeRow reminderTime={reminderTime} />}
      </ListGroup>

      <SectionHeading variant="overline" title={t('settings.sections.about')} />
      <ListGroup>
        <HonestyRow />
        <LegalRow document="terms" icon="reader" />
        <LegalRow document="privacy" icon="lock-closed" />
      </ListGroup>

      <SectionHeading variant="overline" title={t('settings.sections.account')} />
      <ListGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}
