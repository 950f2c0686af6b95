import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { createStyles } from '@/hooks/theme';
import { fitSize, rotateSize } from '@/lib/scan/geometry';
import type { ScanPage } from '@/lib/scan/pages';
import type { Size } from '@/lib/services/scan/types';

/** Shows a page as it will be in the PDF, or its photo until it is rendered. */
export function PageImage({ page, bounds }: { page: ScanPage; bounds: Size }): ReactElement {
  const styles = useStyles();
  const image = page.image ?? page.photo;
  const size = fitSize(rotateSize(image, page.rotationDegrees), bounds);
  const transform = [{ rotate: `${page.rotationDegrees}deg` }];
  return (
    <View style={[styles.page, size]}>
      <Image
        source={image.uri}
        // A cached copy would outlive the scan.
        cachePolicy="none"
        // Otherwise iOS decodes the full image for each thumbnail.
        enforceEarlyResizing
        style={[styles.image, rotateSize(size, page.rotationDegrees), { transform }]}
      />
      {page.renderState === 'pending' && (
        <View style={styles.progress}>
          <Spinner color="onInverseSurface" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: palette.surface,
    boxShadow: '0 1px 6px rgba(0, 0, 0, 0.2)',
    pointerEvents: 'none',
  },
  image: { position: 'absolute' },
  progress: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: palette.scrim,
  },
}));
