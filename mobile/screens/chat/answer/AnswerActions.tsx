import { useNavigation } from '@react-navigation/native';
import mime from 'mime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MenuButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/connectivity';
import { useShareDownload } from '@/hooks/downloads';
import { useApi } from '@/hooks/session';
import { buildExportFileName, type ExportFormat } from '@/lib/chat/exports';
import { formatClipboardText } from '@/lib/chat/markdown';
import type { Message } from '@/lib/chat/types';
import type { MenuAction } from '@/lib/services/system/types';

import { CopyButton } from '../CopyButton';

const EXPORT_ICONS: [ExportFormat, MenuAction['icon']][] = [
  ['pdf', { name: 'document-outline', symbol: 'doc.richtext' }],
  ['docx', { name: 'document-text-outline', symbol: 'doc.text' }],
  ['xlsx', { name: 'grid-outline', symbol: 'tablecells' }],
];

export function AnswerActions({
  answer,
  chatTitle,
}: {
  answer: Message;
  chatTitle: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const isOnline = useIsOnline();
  const download = useShareDownload();

  function exportAnswer(format: ExportFormat): void {
    download.mutate({
      url: api.buildUrl('/messages/{message_id}/export', {
        path: { message_id: answer.id },
        query: { format },
      }),
      fileName: buildExportFileName(chatTitle, format),
      mimeType: mime.getType(format) ?? 'application/octet-stream',
    });
  }

  return (
    <>
      <CopyButton label={t('chat.copy')} text={formatClipboardText(answer)} />
      <MenuButton
        icon="download-outline"
        color="mutedForeground"
        label={t('chat.export')}
        isDisabled={!isOnline}
        isLoading={download.isPending}
        actions={EXPORT_ICONS.map(([format, icon]) => ({
          title: t(`chat.exportFormats.${format}`),
          icon,
          onSelect: () => exportAnswer(format),
        }))}
      />
      <IconButton
        icon="link-outline"
        color="mutedForeground"
        label={t('chat.shareLink')}
        onPress={() =>
          navigation.navigate('ShareSheet', {
            targetType: 'answer',
            targetId: answer.id,
            name: chatTitle,
          })
        }
      />
    </>
  );
}
