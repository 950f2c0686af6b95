import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/services';
import { showErrorToast, showToast } from '@/hooks/toasts';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useServices();
  return (
    <IconButton
      icon="copy-outline"
      color="mutedForeground"
      label={label}
      onPress={() =>
        void copyText(text).then(() => showToast({ message: t('chat.copied') }), showErrorToast)
      }
    />
  );
}
