import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewerProps } from './types';

export function NativeWebViewer({
  url,
  onUrlChange,
  onProgress,
  onError,
}: WebViewerProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      allowsBackForwardNavigationGestures
      // The library hands a URL outside the whitelist to other apps, so the callback filters instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => /^https?:\/\//i.test(request.url)}
      onNavigationStateChange={(state) => onUrlChange(state.url)}
      onLoadProgress={(event) => onProgress(event.nativeEvent.progress)}
      onError={onError}
    />
  );
}
