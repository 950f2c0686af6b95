import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseErrorResponse } from '@/lib/api/errors';
import type { PdfViewerProps, ViewerServices, WebViewerProps } from '@/lib/services/viewer/types';

interface FakeDownload {
  url: string;
  fileName: string;
}

export interface FakeViewerServices extends ViewerServices {
  /** The local copies by URI. */
  downloads: Map<string, FakeDownload>;
  sharedFiles: (Partial<FakeDownload> & { mimeType: string })[];
}

function FakePdfViewer(props: PdfViewerProps): ReactElement {
  return <View testID="pdf-viewer" {...props} />;
}

function FakeWebViewer(props: WebViewerProps): ReactElement {
  return <View testID="web-viewer" {...props} />;
}

export function createFakeViewerServices(fetch: typeof globalThis.fetch): FakeViewerServices {
  const downloads = new Map<string, FakeDownload>();
  const sharedFiles: FakeViewerServices['sharedFiles'] = [];
  return {
    downloads,
    sharedFiles,
    downloadFile: async ({ url, headers, fileName, signal }) => {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw parseErrorResponse(response.status, await response.text());
      const uri = `file://${new URL(url).pathname}`;
      downloads.set(uri, { url, fileName });
      return uri;
    },
    deleteDownload: (uri) => void downloads.delete(uri),
    deleteAllDownloads: () => downloads.clear(),
    shareFile: async (uri, mimeType) => void sharedFiles.push({ ...downloads.get(uri), mimeType }),
    PdfViewer: FakePdfViewer,
    WebViewer: FakeWebViewer,
  };
}
