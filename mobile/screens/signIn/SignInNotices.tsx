import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/connectivity';
import { useSessionManager } from '@/hooks/session';

/** Says why the previous session ended, and that signing in needs a connection. */
export function SignInNotices(): ReactElement {
  const { t } = useTranslation();
  const endReason = useStore(useSessionManager().store, (state) => state.endReason);
  const isOnline = useIsOnline();
  return (
    <>
      {endReason === 'expired' && <Banner icon="time" message={t('account.signIn.expired')} />}
      {endReason === 'accountDeleted' && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={t('account.signIn.deletionComplete')}
          message={t('errors.account_deleted')}
        />
      )}
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          title={t('common.offline')}
          message={t('account.signIn.offline')}
        />
      )}
    </>
  );
}
