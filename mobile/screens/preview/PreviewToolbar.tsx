import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { fileTypeColors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { useItemActions } from '@/hooks/itemActions';
import { showToast } from '@/hooks/toasts';
import { validateAttachment } from '@/lib/chat/attachments';
import type { DriveFile } from '@/lib/drive/items';
import { translateErrorCode } from '@/lib/errorMessages';

const MIN_WIDTH_FOR_FULL_LABEL = 350;

interface PreviewToolbarProps {
  file: DriveFile;
  onDownload: () => void;
}

export function PreviewToolbar({ file, onDownload }: PreviewToolbarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setStarred, trashItems } = useItemActions();
  const isOffline = !useIsOnline();
  const { fontScale } = useWindowDimensions();
  const [isNarrow, setIsNarrow] = useState(false);

  const askAssistant = (): void => {
    const errorCode = validateAttachment(file);
    if (errorCode) showToast({ message: translateErrorCode(errorCode), isError: true });
    else navigation.navigate('Chat', { attachmentFileIds: [file.id] });
  };
  const shareLink = (): void =>
    navigation.navigate('ShareSheet', {
      targetType: 'file',
      targetId: file.id,
      name: file.name,
      mimeType: file.mimeType,
    });
  const trashFile = (): void => {
    navigation.goBack();
    void trashItems([file]);
  };

  return (
    <FloatingBar
      onLayout={(event) =>
        setIsNarrow(event.nativeEvent.layout.width < MIN_WIDTH_FOR_FULL_LABEL * fontScale)
      }
    >
      <Button
        isCompact
        icon="sparkles"
        label={t(isNarrow ? 'preview.askShort' : 'preview.ask')}
        onPress={askAssistant}
        style={styles.askButton}
      />
      <IconButton icon="share-outline" label={t('preview.share')} onPress={shareLink} />
      <IconButton
        icon={file.starred ? 'star' : 'star-outline'}
        tint={file.starred ? fileTypeColors.folder : undefined}
        label={t(file.starred ? 'drive.actions.unstar' : 'drive.actions.star')}
        isDisabled={isOffline}
        onPress={() => setStarred([file], !file.starred)}
      />
      <IconButton
        icon="download-outline"
        label={t('preview.download')}
        isDisabled={isOffline}
        onPress={onDownload}
      />
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        isDisabled={isOffline}
        onPress={trashFile}
      />
    </FloatingBar>
  );
}

export function DownloadBar({
  progress,
  onCancel,
}: {
  progress: number;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FloatingBar>
      <View style={styles.progress}>
        <Text variant="label" weight="semibold">
          {t('preview.downloading')}
        </Text>
        <ProgressBar label={t('preview.downloading')} progress={progress} />
      </View>
      <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  askButton: { flex: 1, marginRight: 4, paddingHorizontal: 8 },
  progress: { flex: 1, gap: 6, paddingHorizontal: 14 },
});
