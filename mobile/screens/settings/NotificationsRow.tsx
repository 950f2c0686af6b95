import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '@/components/ui/FormGroup';
import { Switch } from '@/components/ui/Switch';
import { showDialog } from '@/hooks/dialogs';
import { useUpdateProfile } from '@/hooks/profile';
import { usePushPermission } from '@/hooks/push';
import { useServices } from '@/hooks/services';
import { showErrorToast } from '@/hooks/toasts';

/** `isEnabled` is the account's setting. The switch is on if this phone also has the permission. */
export function NotificationsRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { pushService, openSystemSettings } = useServices();
  const permission = usePushPermission();
  const updateProfile = useUpdateProfile();
  const permissionRequest = useMutation({
    mutationFn: async () => {
      const isGranted = await pushService.requestPermission();
      await permission.refetch();
      if (isGranted) return;
      const isConfirmed = await showDialog({
        title: t('account.push.deniedTitle'),
        message: t('account.push.deniedMessage'),
        confirmLabel: t('account.push.openSettings'),
      });
      if (isConfirmed) await openSystemSettings();
    },
    onError: showErrorToast,
  });
  const isRequested = updateProfile.isPending ? updateProfile.variables.pushEnabled : isEnabled;
  const isBlocked = isRequested && permission.data === false && !permissionRequest.isPending;

  const handleValueChange = (pushEnabled: boolean): void => {
    updateProfile.mutate({ pushEnabled });
    if (pushEnabled) permissionRequest.mutate();
  };

  return (
    <FormRow
      icon="notifications-outline"
      label={t('account.push.title')}
      description={t(isBlocked ? 'account.push.notAllowed' : 'account.push.details')}
      accessory={
        <Switch
          label={t('account.push.title')}
          value={isRequested && !isBlocked}
          onValueChange={handleValueChange}
        />
      }
    />
  );
}
