import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback } from '@/components/QueryFallback';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { usePreviewDownload } from '@/hooks/downloads';
import { useServices } from '@/hooks/services';
import { createStyles } from '@/hooks/theme';
import { ApiError } from '@/lib/api/errors';
import type { DriveFile } from '@/lib/drive/items';

import { ZoomableImage } from './ZoomableImage';

const SKELETON_LINE_WIDTHS = ['45%', '100%', '94%', '98%', '62%', '96%', '90%', '40%'] as const;

export function PageSkeleton({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.skeletonPage}>
      <ProgressBar label={t('preview.downloading')} progress={progress} />
      <Skeleton style={styles.skeletonLines}>
        {SKELETON_LINE_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={10} />
        ))}
      </Skeleton>
    </View>
  );
}

interface DocumentViewerProps {
  file: DriveFile;
  previewUrl: string;
  initialPage: number;
}

export function DocumentViewer({
  file,
  previewUrl,
  initialPage,
}: DocumentViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfViewer } = useServices();
  const isImage = file.previewState === 'image';
  const { query, progress } = usePreviewDownload(
    previewUrl,
    isImage ? 'preview.jpg' : 'preview.pdf',
  );
  const [position, setPosition] = useState({ page: initialPage, pageCount: file.pageCount });
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const handleError = (): void => setHasViewerFailed(true);

  if (!query.data || query.isFetching)
    return <QueryFallback query={query} skeleton={<PageSkeleton progress={progress} />} />;
  if (hasViewerFailed) {
    // The system can purge the local copy, so a retry downloads it again.
    const refetch = (): Promise<void> => query.refetch().then(() => setHasViewerFailed(false));
    return <QueryFallback query={{ error: new ApiError('internal_error', 0), refetch }} />;
  }
  if (isImage) return <ZoomableImage uri={query.data} label={file.name} onError={handleError} />;
  return (
    <View style={styles.viewer}>
      <PdfViewer
        uri={query.data}
        initialPage={initialPage}
        onPageChange={(page, pageCount) => setPosition({ page, pageCount })}
        onError={handleError}
      />
      {position.pageCount !== null && position.pageCount > 1 && (
        <View style={styles.pageIndicator}>
          <Text variant="caption" weight="semibold" color="onInverseSurface">
            {t('preview.pageIndicator', position)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  viewer: { flex: 1 },
  pageIndicator: {
    position: 'absolute',
    top: 12,
    right: 24,
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: radii.pill,
    opacity: 0.9,
    pointerEvents: 'none',
    backgroundColor: palette.inverseSurface,
  },
  skeletonPage: {
    flex: 1,
    marginHorizontal: 12,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: palette.surface,
  },
  skeletonLines: { gap: 16, padding: 32 },
}));
