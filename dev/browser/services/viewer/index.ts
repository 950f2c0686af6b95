import './viewer.css';

import axios from 'axios';

import { createNetworkError, parseErrorResponse } from '@/lib/api/errors';
import type { ViewerServices } from '@/lib/services/viewer/types';

import { BrowserPdfViewer } from './BrowserPdfViewer';
import { BrowserWebViewer } from './BrowserWebViewer';

export function createBrowserViewerServices(): ViewerServices {
  const fileNamesByUri = new Map<string, string>();

  function deleteDownload(uri: string): void {
    URL.revokeObjectURL(uri);
    fileNamesByUri.delete(uri);
  }

  return {
    downloadFile: async ({ url, headers, fileName, signal, onProgress }) => {
      const { status, data } = await axios
        .get<Blob>(url, {
          headers,
          signal,
          responseType: 'blob',
          validateStatus: null,
          onDownloadProgress: (event) => onProgress(event.progress ?? 0),
        })
        .catch((error: unknown) => Promise.reject(createNetworkError(error)));
      if (status !== 200) throw parseErrorResponse(status, await data.text());
      const uri = URL.createObjectURL(data);
      fileNamesByUri.set(uri, fileName);
      return uri;
    },
    deleteDownload,
    deleteAllDownloads: () => [...fileNamesByUri.keys()].forEach(deleteDownload),
    // The browser's download replaces the share sheet.
    shareFile: async (uri) =>
      Object.assign(document.createElement('a'), {
        href: uri,
        download: fileNamesByUri.get(uri),
      }).click(),
    PdfViewer: BrowserPdfViewer,
    WebViewer: BrowserWebViewer,
  };
}
