import { type ReactElement, useEffect } from 'react';

import type { WebViewerProps } from '@/lib/services/viewer/types';

export function BrowserWebViewer({ url, onProgress, onError }: WebViewerProps): ReactElement {
  // An iframe reports no failure.
  useEffect(() => {
    if (!navigator.onLine) onError();
  }, [onError]);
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
