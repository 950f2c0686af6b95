import './page.css';

import interFont from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

import { parseServerUrl } from '@/lib/serverUrl';
import { registerApp } from '@/registerApp';

import { createBrowserAccountServices } from './services/account';
import { createBrowserScanServices } from './services/scan';
import { createBrowserSystemServices } from './services/system';
import { createBrowserUploadServices } from './services/uploads';
import { createBrowserViewerServices } from './services/viewer';

document.fonts.add(new FontFace('Inter Variable', `url(${interFont})`, { weight: '100 900' }));

registerApp({
  serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, ['http', 'https']),
  fetch: window.fetch.bind(window),
  ...createBrowserSystemServices(),
  ...createBrowserAccountServices(),
  ...createBrowserUploadServices(),
  ...createBrowserViewerServices(),
  ...createBrowserScanServices(),
});
