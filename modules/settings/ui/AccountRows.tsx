import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Dialog } from '@/components/Dialog';
import { ListItem } from '@/components/ListItem';
import { showToast } from '@/components/Toast';
import { useUnsentCount } from '@/lib/sync/useUnsentCount';

import { useDeleteAccountMutation, useSignOutMutation } from '../data/account';

export function SignOutRow() {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const signOut = useSignOutMutation();
  const [isOpen, setIsOpen] = useState(false);
  const hasUnsentWork = unsentCount > 0;

  return (
    <>
      <ListItem
        icon="log-out-outline"
        tone="neutral"
        title={t('settings.signOut.action')}
        trailingIcon={null}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isVisible={isOpen}
        icon="log-out-outline"
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t(hasUnsentWork ? 'settings.signOut.confirmLoss' : 'settings.signOut.action')}
        cancelLabel={t('settings.signOut.cancel')}
        isDestructive={hasUnsentWork}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsOpen(false)}
      >
        {hasUnsentWork && <Banner message={t('settings.signOut.unsent', { count: unsentCount })} />}
      </Dialog>
    </>
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const deletion = useDeleteAccountMutation(() =>
    showToast({ message: t('settings.deletion.done') }),
  );
  const [isOpen, setIsOpen] = useState(false);

  function openDialog() {
    deletion.reset();
    setIsOpen(true);
  }

  return (
    <>
      <ListItem
        isDestructive
        icon="trash"
        title={t('settings.deletion.action')}
        trailingIcon={null}
        onPress={openDialog}
      />
      <Dialog
        isDestructive
        isVisible={isOpen}
        icon="trash"
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        cancelLabel={t('settings.deletion.cancel')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsOpen(false)}
      >
        <Banner message={t('settings.deletion.subscriptionWarning')} />
      </Dialog>
    </>
  );
}
