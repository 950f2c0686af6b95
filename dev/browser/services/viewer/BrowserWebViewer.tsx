import type { ReactElement } from 'react';

import type { WebViewerProps } from '@/lib/services/viewer/types';

export function BrowserWebViewer({ url, onProgress }: WebViewerProps): ReactElement {
  return (
    <iframe
      className="web-viewer"
      src={url}
      title={url}
      sandbox=""
      referrerPolicy="no-referrer"
      onLoad={() => onProgress(1)}
    />
  );
}
