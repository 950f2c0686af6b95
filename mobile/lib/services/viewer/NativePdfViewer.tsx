import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from './types';

const FIT_WIDTH_POLICY = 0;

export function NativePdfViewer({
  uri,
  initialPage,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      page={initialPage}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={5}
      spacing={12}
      trustAllCerts={false}
      renderActivityIndicator={() => <ActivityIndicator />}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
