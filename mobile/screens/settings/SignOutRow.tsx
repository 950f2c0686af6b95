import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '@/components/ui/FormGroup';
import { Spinner } from '@/components/ui/Spinner';
import { showDialog } from '@/hooks/dialogs';
import { useSessionManager } from '@/hooks/session';
import { showErrorToast } from '@/hooks/toasts';
import { useUnfinishedUploadCount } from '@/hooks/uploads';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const uploadCount = useUnfinishedUploadCount();
  const signOut = useMutation({
    mutationFn: () => sessionManager.signOut(),
    onError: showErrorToast,
  });

  const confirmSignOut = async (): Promise<void> => {
    const hasUploads = uploadCount > 0;
    const isConfirmed = await showDialog({
      title: t('account.signOut.title'),
      message: hasUploads
        ? t('account.signOut.uploads', { count: uploadCount })
        : t('account.signOut.message'),
      confirmLabel: t(hasUploads ? 'account.signOut.confirmWithUploads' : 'account.signOut.action'),
    });
    if (isConfirmed) signOut.mutate();
  };

  return (
    <FormRow
      icon="log-out-outline"
      label={t('account.signOut.action')}
      trailingIcon={null}
      accessory={signOut.isPending && <Spinner />}
      onPress={signOut.isPending ? undefined : () => void confirmSignOut()}
    />
  );
}
