import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FileTypeTile } from '@/components/FileTypeTile';
import { radii, TILE_SIZE } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import { useThumbnailUri } from '@/hooks/thumbnails';
import type { DriveFile, DriveItem } from '@/lib/drive/items';
import { getFileType } from '@/lib/fileTypes';

interface ThumbnailImageProps extends Pick<ImageProps, 'style' | 'contentPosition'> {
  fileId: string;
  /** Shown until the thumbnail has loaded, and if it cannot be loaded. */
  fallback: ReactElement;
}

export function ThumbnailImage({ fileId, fallback, ...props }: ThumbnailImageProps): ReactElement {
  const uri = useThumbnailUri(fileId);
  if (!uri) return fallback;
  // The default cache policy would write the decrypted picture to the disk.
  return (
    <Image
      {...props}
      testID="thumbnail"
      source={{ uri }}
      cachePolicy="none"
      recyclingKey={fileId}
    />
  );
}

/** A photo shows its thumbnail. A document shows its type, because a page is illegible at this size. */
export function FileTile({
  file,
}: {
  file: Pick<DriveFile, 'id' | 'mimeType' | 'hasThumbnail'>;
}): ReactElement {
  const styles = useStyles();
  const fileType = getFileType(file.mimeType);
  const typeTile = <FileTypeTile fileType={fileType} />;
  if (fileType !== 'image' || !file.hasThumbnail) return typeTile;
  return <ThumbnailImage fileId={file.id} fallback={typeTile} style={styles.photo} />;
}

export function ItemTile({ item }: { item: DriveItem }): ReactElement {
  return item.kind === 'file' ? <FileTile file={item} /> : <FileTypeTile fileType="folder" />;
}

const useStyles = createStyles((palette) => ({
  photo: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.tile,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
}));
