import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { getFileTypeTile } from '@/components/FileTypeTile';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { useIsOnline } from '@/hooks/connectivity';
import { useReprocessAction } from '@/hooks/processing';
import type { DriveFile } from '@/lib/drive/items';
import { getFileType } from '@/lib/fileTypes';

interface PreviewPlaceholderProps {
  file: DriveFile;
  onDownload: () => void;
}

/** The state of a file whose preview is pending or unavailable. */
export function PreviewPlaceholder({ file, onDownload }: PreviewPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const retryAction = useReprocessAction(file);
  const isDisabled = !useIsOnline();
  const tile = getFileTypeTile(getFileType(file.mimeType));
  const isLocked = file.skipReason === 'password_protected';

  if (file.previewState === 'pending') {
    return (
      <EmptyState
        tile={tile}
        title={t('preview.preparingTitle')}
        message={t('preview.preparingMessage')}
      >
        <Spinner />
      </EmptyState>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        tile={isLocked ? { icon: 'lock-closed', isWarning: true } : tile}
        title={
          file.skipReason
            ? t(`preview.skipReason.${file.skipReason}`)
            : t('preview.unavailableTitle')
        }
        message={t(isLocked ? 'preview.passwordMessage' : 'preview.unavailableMessage')}
        action={{
          label: t('preview.openElsewhere'),
          icon: 'download-outline',
          isDisabled,
          onPress: onDownload,
        }}
      >
        {retryAction && (
          <Button {...retryAction} variant="plain" icon="refresh" isDisabled={isDisabled} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

/** For a file that has a preview but no text. */
export function NotSearchableBanner({ file }: { file: DriveFile }): ReactElement | null {
  const { t } = useTranslation();
  const retryAction = useReprocessAction(file);
  if (!file.skipReason) return null;
  return (
    <Banner
      title={`${t(`preview.skipReason.${file.skipReason}`)}.`}
      message={t('preview.notSearchable')}
      action={retryAction}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  banner: { marginHorizontal: 12, marginBottom: 8 },
});
