import mime from 'mime';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileTypeTile } from '@/components/FileTypeTile';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/connectivity';
import { useCountdown } from '@/hooks/countdown';
import { type UploadAction, useUploadActions } from '@/hooks/uploadActions';
import { useUpload, useUploadQueue } from '@/hooks/uploads';
import { getFileType } from '@/lib/fileTypes';
import { hasNameConflict, isFailed, isPending } from '@/lib/uploads/states';
import { describeUpload } from '@/lib/uploads/status';
import { computeUploadProgress } from '@/lib/uploads/summary';
import type { Upload } from '@/lib/uploads/types';

function UploadTile({ upload }: { upload: Upload }): ReactElement {
  return <FileTypeTile fileType={getFileType(mime.getType(upload.name))} />;
}

function StatusLine({ upload }: { upload: Upload }): ReactElement {
  const description = describeUpload(upload, useIsOnline(), useCountdown(upload.retryAt));
  return (
    <View style={styles.statusLine}>
      {isFailed(upload) && (
        <View style={styles.statusIcon}>
          <Icon name="warning" size={14} color="warning" />
        </View>
      )}
      <Text
        variant="caption"
        color={isFailed(upload) ? 'warning' : 'mutedForeground'}
        // A text that counts must not change the height of the row.
        numberOfLines={upload.state === 'uploading' ? 1 : undefined}
        style={styles.statusText}
      >
        {description}
      </Text>
    </View>
  );
}

function ActionButton({ action }: { action: UploadAction }): ReactElement {
  return (
    <IconButton
      icon={action.icon.name}
      color="mutedForeground"
      label={action.label}
      onPress={action.onSelect}
    />
  );
}

function UnfinishedRow({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const { stateActions, cancelAction } = useUploadActions(upload);
  const [primaryAction] = stateActions;
  const isUploading = upload.state === 'uploading';
  return (
    <ListRow
      leading={<UploadTile upload={upload} />}
      title={upload.name}
      longPressActions={[...stateActions, cancelAction]}
      controls={
        <>
          <ActionButton action={cancelAction} />
          {primaryAction && <ActionButton action={primaryAction} />}
        </>
      }
    >
      {isPending(upload) && (
        <View style={styles.progress}>
          <ProgressBar
            label={t('uploads.progressOf', { name: upload.name })}
            progress={computeUploadProgress(upload)}
            color={isUploading ? 'accent' : 'mutedForeground'}
          />
        </View>
      )}
      <StatusLine upload={upload} />
      {hasNameConflict(upload) && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.keepBoth')}
          onPress={() => queue.resolveNameConflicts([upload.id])}
          style={styles.keepBothButton}
        />
      )}
    </ListRow>
  );
}

interface UploadRowProps {
  uploadId: string;
  /** Makes the row of a finished upload pressable. */
  onOpenFile?: (fileId: string) => void;
}

/** Subscribes to its own upload, so progress re-renders neither the list nor the other rows. */
export const UploadRow = memo(function UploadRow({
  uploadId,
  onOpenFile,
}: UploadRowProps): ReactElement | null {
  const upload = useUpload(uploadId);
  if (!upload) return null;
  const { fileId } = upload;
  if (!fileId) return <UnfinishedRow upload={upload} />;
  return (
    <ListRow
      leading={<UploadTile upload={upload} />}
      title={upload.name}
      indicators={<Icon name="checkmark-circle" color="success" />}
      onPress={onOpenFile && (() => onOpenFile(fileId))}
    >
      <StatusLine upload={upload} />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  progress: { marginTop: 2, marginBottom: 4 },
  statusLine: { flexDirection: 'row', gap: 4 },
  statusIcon: { paddingTop: 2 },
  statusText: { flex: 1, fontVariant: ['tabular-nums'] },
  keepBothButton: { alignSelf: 'flex-start', marginTop: 8 },
});
