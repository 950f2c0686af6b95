import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MenuButton } from '@/components/ui/IconButton';
import type { AttachmentPicker } from '@/hooks/chatAttachments';
import { showToast } from '@/hooks/toasts';
import { translateErrorCode } from '@/lib/errorMessages';

function showLimitToast(): void {
  showToast({ message: translateErrorCode('too_many_attachments'), isError: true });
}

export function AttachButton({
  picker,
  isDisabled,
}: {
  picker: AttachmentPicker;
  isDisabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const buttonProps = {
    variant: 'filled',
    icon: 'attach',
    label: t('chat.addAttachment'),
    isDisabled,
  } as const;
  if (picker.remainingCount <= 0) return <IconButton {...buttonProps} onPress={showLimitToast} />;
  return <MenuButton {...buttonProps} isLoading={picker.isEnqueuing} actions={picker.actions} />;
}
