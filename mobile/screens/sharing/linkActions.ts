import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { showDialog } from '@/hooks/dialogs';
import { useServices } from '@/hooks/services';
import { type ShareLink, useRevokeShareLink } from '@/hooks/shareLinks';
import { showToast } from '@/hooks/toasts';
import { abbreviateName } from '@/lib/drive/items';
import { i18n } from '@/lib/i18n';

export function describeExpiry({ expiresAt }: ShareLink): string {
  if (!expiresAt) return i18n.t('sharing.neverExpires');
  const count = Math.max(Math.round(dayjs(expiresAt).diff(dayjs(), 'day', true)), 1);
  return i18n.t('sharing.expiresInDays', { count });
}

export function useCopyLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { copyText } = useServices();
  return async (url) => {
    await copyText(url);
    showToast({ message: t('sharing.copied') });
  };
}

export function useRevokeConfirmation(link: ShareLink): {
  confirmRevocation: () => Promise<void>;
  isRevoking: boolean;
} {
  const { t } = useTranslation();
  const revokeLink = useRevokeShareLink(link.id);
  const confirmRevocation = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: t('sharing.revokeTitle', { name: abbreviateName(link.targetName) }),
      message: t('sharing.revokeMessage'),
      confirmLabel: t('sharing.revokeConfirm'),
    });
    if (isConfirmed) revokeLink.mutate();
  };
  return { confirmRevocation, isRevoking: revokeLink.isPending };
}
