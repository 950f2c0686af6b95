import { fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceViewerServices } from './device';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const services = createDeviceViewerServices();
const runNativeDownload = jest.fn();

function downloadFile(fileName = 'Lease.pdf', signal = new AbortController().signal) {
  return services.downloadFile({
    url: 'https://kastl.test/file',
    headers: {},
    fileName,
    signal,
    onProgress: jest.fn(),
  });
}

beforeEach(() => {
  services.deleteAllDownloads();
  jest
    .spyOn(File, 'createDownloadTask')
    .mockImplementation((_url, file) => ({ downloadAsync: () => runNativeDownload(file) }));
  runNativeDownload.mockImplementation(async (file) => {
    file.create();
    return file;
  });
});

test('a download keeps its Drive name', async () => {
  expect(decodeURIComponent(await downloadFile('Müller [1].pdf'))).toMatch(/\/Müller \[1\]\.pdf$/);
});

test('a name is truncated to the 255 bytes of the file system', async () => {
  const uri = await downloadFile(`${'ü'.repeat(251)}.pdf`);

  expect(decodeURIComponent(uri).split('/').at(-1)).toBe(`${'ü'.repeat(125)}.pdf`);
});

test('a backslash in a name is replaced', async () => {
  expect(await downloadFile('2026\\Lease.pdf')).toMatch(/\/2026-Lease\.pdf$/);
});

test('a cancelled download ends although the native task never settles', async () => {
  runNativeDownload.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const result = downloadFile('Lease.pdf', controller.signal);

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'network_error' });
});

test.each([
  ['Unable to download a file: server returned HTTP 401', 'invalid_token'],
  ['Unable to download a file: HTTP 404', 'not_found'],
  ['The network connection was lost.', 'network_error'],
])('the native error %p becomes %s', async (message, code) => {
  runNativeDownload.mockRejectedValue(new Error(message));

  await expect(downloadFile()).rejects.toMatchObject({ code });
});

test('deleting all downloads leaves no directory', async () => {
  await downloadFile();

  services.deleteAllDownloads();

  expect(new Directory(Paths.cache, 'downloads').exists).toBe(false);
});

test('the PDF viewer opens the local file at the requested page', () => {
  render(
    <services.PdfViewer
      uri="file:///preview.pdf"
      initialPage={7}
      onPageChange={jest.fn()}
      onError={jest.fn()}
    />,
  );

  expect(screen.root.props).toMatchObject({ source: { uri: 'file:///preview.pdf' }, page: 7 });
});

describe('the web viewer', () => {
  function renderWebViewer(onError = jest.fn()) {
    render(
      <services.WebViewer
        url="https://example.com"
        onUrlChange={jest.fn()}
        onProgress={jest.fn()}
        onError={onError}
      />,
    );
    return screen.root;
  }

  test('loads web URLs only', () => {
    const { onShouldStartLoadWithRequest } = renderWebViewer().props;
    const urls = ['https://example.com/a', 'intent://scan', 'kastl://auth', 'file:///data'];

    expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual([
      'https://example.com/a',
    ]);
  });

  test('opens no second window', () => {
    expect(renderWebViewer()).toHaveProp('setSupportMultipleWindows', false);
  });

  test('runs scripts only where the system asks before they use the camera', () => {
    expect(renderWebViewer()).toHaveProp('javaScriptEnabled', Platform.OS === 'ios');
  });

  test('reports the end of its process as an error', () => {
    const onError = jest.fn();
    const eventName = Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone';

    fireEvent(renderWebViewer(onError), eventName);

    expect(onError).toHaveBeenCalled();
  });
});
