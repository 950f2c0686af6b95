import { shareAsync } from 'expo-sharing';

import { deleteAllDownloads, deleteDownload, downloadFile } from './downloads';
import { NativePdfViewer } from './NativePdfViewer';
import { NativeWebViewer } from './NativeWebViewer';
import type { ViewerServices } from './types';

export function createDeviceViewerServices(): ViewerServices {
  return {
    downloadFile,
    deleteDownload,
    deleteAllDownloads,
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    PdfViewer: NativePdfViewer,
    WebViewer: NativeWebViewer,
  };
}
