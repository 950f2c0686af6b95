import type { ComponentType } from 'react';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface PdfViewerProps {
  uri: string;
  initialPage: number;
  onPageChange: (page: number, pageCount: number) => void;
  onError: () => void;
}

export interface WebViewerProps {
  url: string;
  onUrlChange: (url: string) => void;
  onProgress: (progress: number) => void;
  onError: () => void;
}

export interface ViewerServices {
  /** Resolves with the URI of a local copy. Rejects with an `ApiError`. */
  downloadFile: (request: DownloadRequest) => Promise<string>;
  deleteDownload: (uri: string) => void;
  deleteAllDownloads: () => void;
  /** Opens the system share sheet for a downloaded file. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  PdfViewer: ComponentType<PdfViewerProps>;
  WebViewer: ComponentType<WebViewerProps>;
}
