import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import type { IconName } from '@/constants/icons';
import { fileTypeColors, TILE_SIZE } from '@/constants/theme';
import type { FileType } from '@/lib/fileTypes';

const FILE_TYPE_ICONS: Record<FileType, IconName> = {
  folder: 'folder',
  pdf: 'document-text',
  document: 'document-text',
  spreadsheet: 'grid',
  presentation: 'easel',
  image: 'image',
  other: 'document',
};

export function getFileTypeTile(fileType: FileType): IconTileProps {
  return { icon: FILE_TYPE_ICONS[fileType], tint: fileTypeColors[fileType] };
}

export function FileTypeTile({
  fileType,
  size = TILE_SIZE,
}: {
  fileType: FileType;
  size?: number;
}): ReactElement {
  if (fileType !== 'folder') return <IconTile {...getFileTypeTile(fileType)} size={size} />;
  return (
    <View style={[styles.folder, { width: size, height: size }]}>
      <Icon name="folder" size={size * 0.92} tint={fileTypeColors.folder} />
    </View>
  );
}

const styles = StyleSheet.create({ folder: { alignItems: 'center', justifyContent: 'center' } });
