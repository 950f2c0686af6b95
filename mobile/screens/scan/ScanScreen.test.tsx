import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { PDFDocument } from 'pdf-lib';

import { DISPLAY_MILLISECONDS } from '@/constants/durations';
import { waitForDelay } from '@/lib/timing';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { registerScanRoutes } from '@dev/fakes/api/scanRoutes';
import { createFakeServices } from '@dev/fakes/services';
import type { FakeScanServices } from '@dev/fakes/services/scan';
import { freezeDate } from '@dev/testing/freezeDate';
import { pressButton, renderApp, selectMenuItem } from '@dev/testing/renderApp';

jest.mock('@/lib/scan/pages', () => ({
  ...jest.requireActual('@/lib/scan/pages'),
  MAX_PAGE_COUNT: 3,
}));

function renderScan(cameraState?: Partial<FakeScanServices['cameraState']>) {
  const server = new FakeApiServer();
  registerScanRoutes(server);
  const services = createFakeServices(server);
  Object.assign(services.cameraState, cameraState);
  const folderId = server.drive.addFolder({ name: 'Receipts' }).id;
  return renderApp({ server, services, route: { name: 'Scan', params: { folderId } } });
}

async function capturePages(pageCount = 1) {
  for (let count = 0; count < pageCount; count++) {
    await pressButton('Capture page');
    await act(() => waitForDelay(20));
  }
}

async function renderReview(pageCount = 1) {
  const app = await renderScan();
  await capturePages(pageCount);
  await pressButton('Done');
  return app;
}

/** Resolves with the rotation of each uploaded page, by which the tests tell pages apart. */
async function saveScan(server: FakeApiServer) {
  await pressButton('Continue');
  await pressButton('Save');
  await waitFor(() => expect(server.uploads.contents.size).toBe(1));
  await act(() => waitForDelay(300));
  const [content] = server.uploads.contents.values();
  const document = await PDFDocument.load(new Uint8Array(content!));
  return document.getPages().map((page) => page.getRotation().angle);
}

async function deleteFirstPage() {
  await pressButton('Delete');
  await fireEventAsync.press(within(screen.getByLabelText('Delete page 1?')).getByText('Delete'));
}

describe('camera', () => {
  test('a detected page is outlined', async () => {
    await renderScan();

    await capturePages();

    expect(await screen.findByTestId('page-outline')).toBeOnTheScreen();
  });

  test('a photo without a page is kept with a hint', async () => {
    const { server } = await renderScan();
    server.setHandler('post', '/scans/detect', () => ({ corners: null }));

    await capturePages();

    expect(await screen.findByText('No page found. The whole photo is kept.')).toBeOnTheScreen();
  });

  test('the torch can be turned on', async () => {
    await renderScan();

    await pressButton('Turn light on');

    expect(screen.getByTestId('camera-with-torch')).toBeOnTheScreen();
  });

  test('the page limit disables the shutter', async () => {
    const duration = jest.replaceProperty(DISPLAY_MILLISECONDS, 'pageOutline', 0);
    await renderScan();

    await capturePages(3);

    expect(await screen.findByText('A scan holds up to 3 pages')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Capture page' })).toBeDisabled();
    duration.restore();
  });

  test('a failed capture is reported', async () => {
    const { services } = await renderScan();
    jest.spyOn(services.scanImages, 'extractRegion').mockRejectedValue(new Error('ENOSPC'));

    await capturePages();

    expect(await screen.findByText(/The photo couldn’t be taken/)).toBeOnTheScreen();
  });

  test('denied access leads to the system settings', async () => {
    const { services } = await renderScan({ hasAccess: false });

    await pressButton('Open Settings');

    expect(services.openedUrls).toEqual(['app-settings:']);
  });

  test('the camera starts when the app resumes with access granted', async () => {
    const { services } = await renderScan({ hasAccess: false });

    await act(async () => focusManager.setFocused(false));
    services.cameraState.hasAccess = true;
    await act(async () => focusManager.setFocused(true));

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('a camera that failed to start can be retried', async () => {
    const { services } = await renderScan({ isAvailable: false });
    services.cameraState.isAvailable = true;

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Capture page' })).toBeEnabled();
  });
});

describe('review', () => {
  test('only the selected page is rotated', async () => {
    const { server } = await renderReview(2);

    await pressButton('Page 2', 'tab');
    await pressButton('Rotate');

    expect(await saveScan(server)).toEqual([0, 90]);
  });

  test('a page can be moved', async () => {
    const { server } = await renderReview(3);
    await pressButton('Rotate');

    await selectMenuItem('Reorder', 'Move to end');

    expect(await saveScan(server)).toEqual([0, 0, 90]);
  });

  test('a retake replaces the page at its index', async () => {
    const { server } = await renderReview(2);
    await pressButton('Page 2', 'tab');
    await pressButton('Rotate');
    await pressButton('Page 1', 'tab');
    await pressButton('Rotate');

    await pressButton('Retake');
    await capturePages();

    expect(await saveScan(server)).toEqual([0, 90]);
  });

  test('a deleted page is not saved', async () => {
    const { server } = await renderReview(2);
    await pressButton('Rotate');

    await deleteFirstPage();

    expect(await saveScan(server)).toEqual([0]);
  });

  test('deleting the only page returns to the camera', async () => {
    await renderReview();

    await deleteFirstPage();

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('a screen reader can move a corner', async () => {
    await renderReview();
    await pressButton('Crop');
    const layout = { width: 300, height: 400 };
    await fireEventAsync(screen.getByTestId('sized-area'), 'layout', { nativeEvent: { layout } });
    const corner = screen.getByLabelText('Bottom left corner');

    await fireEventAsync(corner, 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(corner).toHaveAccessibilityValue({ text: '8% from the left, 92% from the top' });
  });
});

describe('saving', () => {
  freezeDate();

  test('the default name has the date', async () => {
    const { server } = await renderReview();

    await saveScan(server);

    const [file] = server.drive.files.values();
    expect(file?.name).toBe(`Scan ${dayjs().format('YYYY-MM-DD HH.mm')}.pdf`);
  });

  test('the target folder opens', async () => {
    const { server } = await renderReview();

    await saveScan(server);

    expect(await screen.findByRole('heading', { name: 'Receipts' })).toBeOnTheScreen();
  });

  test('the photos are deleted', async () => {
    const { server, services } = await renderReview(2);

    await saveScan(server);

    expect(services.scanFiles.size).toBe(0);
  });

  test('an invalid name cannot be saved', async () => {
    await renderReview();
    await pressButton('Continue');

    await fireEventAsync.changeText(screen.getByLabelText('Name'), '2026/11');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a failed save keeps the pages', async () => {
    const { server, services } = await renderReview();
    jest.spyOn(services.scanImages, 'readImage').mockRejectedValueOnce(new Error('EIO'));
    await pressButton('Continue');
    await pressButton('Save');
    await screen.findByText(/The scan couldn’t be saved/);

    await pressButton('Back');

    expect(await saveScan(server)).toEqual([0]);
  });
});

describe('leaving', () => {
  test('declining the confirmation keeps the pages', async () => {
    await renderReview(2);

    await pressButton('Close');
    await pressButton('Keep scanning');

    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('discarding deletes the photos', async () => {
    const { services } = await renderReview(2);

    await pressButton('Close');
    await pressButton('Discard');

    expect(services.scanFiles.size).toBe(0);
  });
});

test('a saved scan opens from its toast', async () => {
  const { server } = await renderReview();
  await saveScan(server);

  await pressButton('Open');

  expect(await screen.findByRole('heading', { name: /^Scan .*\.pdf$/ })).toBeOnTheScreen();
});
