import mime from 'mime';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileTypeTile } from '@/components/FileTypeTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import { getFileType } from '@/lib/fileTypes';

interface AttachmentChipProps {
  name: string | undefined;
  mimeType: string | undefined;
  /** The second line, unless there is an error or progress. Defaults to the file's format. */
  caption?: string;
  errorMessage?: string;
  /** From 0 to 1. */
  progress?: number;
  /** Buttons at the end of the chip. */
  children?: ReactNode;
}

export function AttachmentChip({
  name,
  mimeType = '',
  caption,
  errorMessage,
  progress,
  children,
}: AttachmentChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <FileTypeTile fileType={getFileType(mimeType)} size={36} />
      <View style={[styles.labels, !children && styles.labelsWithoutButtons]}>
        <Text variant="label" weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {name ?? t('chat.attachment')}
        </Text>
        {progress === undefined ? (
          <Text
            variant="caption"
            color={errorMessage ? 'warning' : 'mutedForeground'}
            numberOfLines={2}
          >
            {errorMessage ?? caption ?? mime.getExtension(mimeType)?.toUpperCase()}
          </Text>
        ) : (
          <View style={styles.progress}>
            <ProgressBar label={t('chat.uploadProgress', { name })} progress={progress} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  chip: {
    maxWidth: 248,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.border,
  },
  labels: { minWidth: 72, flexShrink: 1, paddingLeft: 10, paddingVertical: 6 },
  labelsWithoutButtons: { paddingRight: 14 },
  progress: { paddingVertical: 7 },
}));
