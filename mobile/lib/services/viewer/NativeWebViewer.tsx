import type { ReactElement } from 'react';
import { Platform } from 'react-native';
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
      // On Android, the library grants a script the app's camera permission without a prompt.
      javaScriptEnabled={Platform.OS !== 'android'}
      // On Android, a link that opens a new window would bypass the filter below.
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      // The library hands a URL outside the whitelist to other apps, so the callback filters instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => /^https?:\/\//i.test(request.url)}
      onNavigationStateChange={(state) => onUrlChange(state.url)}
      onLoadProgress={(event) => onProgress(event.nativeEvent.progress)}
      onError={onError}
      // The view stays blank after the system has ended its process.
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
