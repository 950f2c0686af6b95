import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/hooks/toasts';
import type { Citation } from '@/lib/chat/types';
import { i18n } from '@/lib/i18n';

export function showFileGoneToast(name: string): void {
  showToast({ message: i18n.t('chat.fileGoneMessage', { name }), isError: true });
}

export function useOpenCitation(): (citation: Citation) => void {
  const navigation = useNavigation();
  return ({ id: citationId, messageId, title, url, fileId, page, fileGone }) => {
    if (url) {
      navigation.navigate('WebPage', { url, title });
    } else if (fileId && !fileGone) {
      navigation.navigate('Preview', {
        fileId,
        page: page ?? undefined,
        citation: { messageId, citationId },
      });
    } else {
      showFileGoneToast(title);
    }
  };
}
