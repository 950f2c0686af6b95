import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EndAlignedScrollView } from '@/components/ui/EndAlignedScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER } from '@/constants/theme';
import { replaceDraftAttachment } from '@/hooks/chatDrafts';
import { useFile } from '@/hooks/drive';
import { useUpload, useUploadQueue } from '@/hooks/uploads';
import { hasErrorCode } from '@/lib/api/errors';
import { formatFileError } from '@/lib/chat/attachments';
import type { DraftAttachment } from '@/lib/chat/drafts';
import { formatBytes } from '@/lib/formatting';
import { isRetryable } from '@/lib/uploads/states';
import { translateUploadError } from '@/lib/uploads/status';
import { computeUploadProgress } from '@/lib/uploads/summary';

import { AttachmentChip } from '../AttachmentChip';

interface ChipProps {
  draftKey: string;
  attachment: DraftAttachment;
}

function RemoveButton({ draftKey, attachment: { kind, id, name } }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const uploadQueue = useUploadQueue();

  function removeAttachment(): void {
    replaceDraftAttachment(draftKey, id);
    if (kind === 'upload') uploadQueue.cancelUploads([id]);
  }

  return (
    <IconButton
      icon="close"
      color="mutedForeground"
      label={t('chat.removeAttachment', { name: name ?? t('chat.attachment') })}
      onPress={removeAttachment}
    />
  );
}

function FileChip({ draftKey, attachment }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const { data: file, error } = useFile(attachment.id);

  // A file that was attached through the route is known only by its id.
  useEffect(() => {
    if (!file || attachment.name) return;
    replaceDraftAttachment(draftKey, file.id, {
      ...attachment,
      name: file.name,
      mimeType: file.mimeType,
    });
  }, [draftKey, attachment, file]);

  const { name, mimeType } = file ?? attachment;
  return (
    <AttachmentChip
      name={name}
      mimeType={mimeType}
      caption={
        file?.indexState === 'pending'
          ? t('chat.attachmentPending')
          : file && formatBytes(file.sizeBytes)
      }
      errorMessage={
        hasErrorCode(error, 'not_found') ? t('chat.fileGone') : file && formatFileError(file)
      }
    >
      <RemoveButton draftKey={draftKey} attachment={attachment} />
    </AttachmentChip>
  );
}

function UploadChip({ draftKey, attachment }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, mimeType } = attachment;
  const upload = useUpload(id);
  const uploadQueue = useUploadQueue();
  const fileId = upload?.fileId;

  useEffect(() => {
    if (fileId)
      replaceDraftAttachment(draftKey, attachment.id, { ...attachment, kind: 'file', id: fileId });
  }, [draftKey, attachment, fileId]);

  function formatUploadError(): string | undefined {
    if (!upload) return t('chat.uploadMissing');
    if (upload.state === 'paused') return t('chat.uploadPaused');
    return upload.state === 'failed' ? translateUploadError(upload.errorCode) : undefined;
  }

  const errorMessage = formatUploadError();
  return (
    <AttachmentChip
      name={name}
      mimeType={mimeType}
      errorMessage={errorMessage}
      progress={upload && !errorMessage ? computeUploadProgress(upload) : undefined}
    >
      {upload && (upload.state === 'paused' || isRetryable(upload)) && (
        <IconButton
          icon="refresh"
          label={t('chat.retryUpload', { name })}
          onPress={() => uploadQueue.resumeUploads([id])}
        />
      )}
      <RemoveButton draftKey={draftKey} attachment={attachment} />
    </AttachmentChip>
  );
}

export function DraftAttachments({
  draftKey,
  attachments,
}: {
  draftKey: string;
  attachments: DraftAttachment[];
}): ReactElement {
  return (
    <EndAlignedScrollView
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {attachments.map((attachment) => {
        const Chip = attachment.kind === 'file' ? FileChip : UploadChip;
        return <Chip key={attachment.id} draftKey={draftKey} attachment={attachment} />;
      })}
    </EndAlignedScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 4 },
});
