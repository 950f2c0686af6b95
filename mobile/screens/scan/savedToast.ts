import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/toasts';
import { useUploadQueue } from '@/hooks/uploads';

/**
 * The returned function offers to open a scan once its upload has finished, because the new row can
 * be far down in the folder. The subscription outlives the screen.
 */
export function useSavedToast(): (uploadId: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useUploadQueue().repository;

  function showSavedToast(fileId: string): void {
    showToast({
      message: t('scan.save.saved'),
      action: {
        label: t('scan.save.open'),
        onPress: () => navigation.navigate('Preview', { fileId }),
      },
    });
  }

  return (uploadId) => {
    const unsubscribe = store.subscribe(({ uploads }) => {
      const upload = uploads.get(uploadId);
      if (upload && !upload.fileId) return;
      unsubscribe();
      // A relocated upload has its own toast, which names the new folder.
      if (upload?.fileId && !upload.isRelocated) showSavedToast(upload.fileId);
    });
  };
}
