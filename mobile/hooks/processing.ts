import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DriveFile } from '@/lib/drive/items';

import { useApi } from './session';
import { showErrorToast } from './toasts';

interface ReprocessAction {
  label: string;
  isLoading: boolean;
  onPress: () => void;
}

/** Returns the Retry action of a file whose processing can succeed at another attempt. */
export function useReprocessAction(file: DriveFile): ReprocessAction | undefined {
  const { t } = useTranslation();
  const api = useApi();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.post('/files/{file_id}/reprocess', { path: { file_id: file.id } }),
    onError: showErrorToast,
  });
  if (!file.canReprocess) return undefined;
  return { label: t('common.retry'), isLoading: isPending, onPress: mutate };
}
