import { onlineManager } from '@tanstack/react-query';
import { PDFDocument } from 'pdf-lib';

import { createApiClient } from '@/lib/api/client';
import { createErrorResponse, FakeRouter } from '@dev/fakes/api/FakeRouter';
import { DETECTED_CORNERS, registerScanRoutes } from '@dev/fakes/api/scanRoutes';
import { buildFakeJpeg, createFakeScanServices } from '@dev/fakes/services/scan';

import { ScanDraft } from './draft';
import { getBoundingRectangle } from './geometry';

const TOP_STRIP = getBoundingRectangle([
  { x: 0, y: 0 },
  { x: 1, y: 0.375 },
]);
const A4_SIZE = { width: 595, height: 842 };

function createDraft() {
  const server = new FakeRouter();
  registerScanRoutes(server);
  const services = createFakeScanServices();
  const draft = new ScanDraft({ api: createApiClient(server), images: services.scanImages });
  return { server, draft, ...services };
}

/** Resolves when a request to `route` arrives, with the function that lets it proceed. */
function blockRequest(server: FakeRouter, route: string) {
  return new Promise<() => void>((resolveArrival) => {
    const removeInterceptor = server.addInterceptor(async (request, handleRequest) => {
      if (request.route === route) {
        removeInterceptor();
        await new Promise<void>((resolve) => resolveArrival(resolve));
      }
      return handleRequest();
    });
  });
}

async function exportPageSizes(draft: ScanDraft) {
  return (await PDFDocument.load(await draft.exportPdf())).getPages().map((page) => page.getSize());
}

test('the server corrects a page within its detected corners', async () => {
  const { server, draft, takePhoto } = createDraft();

  await draft.capturePage(takePhoto);

  expect(await exportPageSizes(draft)).toEqual([A4_SIZE]);
  const [request] = server.listRequests('post /scans/correct');
  expect(request?.query.get('corners')).toBe('0.2,0.1,0.8,0.1,0.9,0.9,0.1,0.9');
});

test('a pending detection does not block the next capture', async () => {
  const { server, draft, takePhoto } = createDraft();
  const arrival = blockRequest(server, 'post /scans/detect');
  await draft.capturePage(takePhoto);
  const releaseRequest = await arrival;

  await draft.capturePage(takePhoto);

  expect(draft.pages).toMatchObject([{ detectionState: 'pending' }, {}]);
  releaseRequest();
});

test('a late detection does not replace a manual crop', async () => {
  const { draft, takePhoto } = createDraft();
  await draft.capturePage(takePhoto);

  draft.cropPage(draft.pages[0]!.id, TOP_STRIP);
  await draft.exportPdf();

  expect(draft.pages).toMatchObject([{ corners: TOP_STRIP }]);
});

test('a crop during a correction replaces its result', async () => {
  const { server, draft, takePhoto } = createDraft();
  const arrival = blockRequest(server, 'post /scans/correct');
  await draft.capturePage(takePhoto);
  const releaseRequest = await arrival;

  draft.cropPage(draft.pages[0]!.id, TOP_STRIP);
  releaseRequest();
  await draft.exportPdf();

  const lastRequest = server.listRequests('post /scans/correct').at(-1);
  expect(lastRequest?.query.get('corners')).toBe('0,0,1,0,1,0.375,0,0.375');
});

test('offline, the phone crops to a rectangle', async () => {
  const { draft, takePhoto } = createDraft();
  onlineManager.setOnline(false);
  await draft.capturePage(takePhoto);

  draft.cropPage(draft.pages[0]!.id, TOP_STRIP);

  expect(await exportPageSizes(draft)).toEqual([{ width: 842, height: 421 }]);
});

test('a failed correction falls back to a rectangular crop', async () => {
  const { server, draft, takePhoto } = createDraft();
  server.setHandler('post', '/scans/correct', () => createErrorResponse(429, 'rate_limited'));

  await draft.capturePage(takePhoto);
  await draft.exportPdf();

  expect(draft.pages).toMatchObject([{ renderState: 'cropped' }]);
});

test('a retry detects and corrects a page that was captured offline', async () => {
  const { draft, takePhoto } = createDraft();
  onlineManager.setOnline(false);
  await draft.capturePage(takePhoto);
  await draft.exportPdf();

  onlineManager.setOnline(true);
  draft.retryPages();
  await draft.exportPdf();

  expect(draft.pages).toMatchObject([{ corners: DETECTED_CORNERS, renderState: 'corrected' }]);
});

test('an incompressible page that the phone renders stays under 1 MB', async () => {
  const { draft, takePhoto, cameraState } = createDraft();
  onlineManager.setOnline(false);
  cameraState.bytesPerPixel = 0.6;

  await draft.capturePage(takePhoto);

  expect((await draft.exportPdf()).length).toBeLessThan(1_000_000);
});

test('50 pages of the largest size make a PDF under 50 MB', async () => {
  const { server, draft, takePhoto } = createDraft();
  server.setHandler('post', '/scans/correct', () => buildFakeJpeg(A4_SIZE, 950_000));

  for (let count = 0; count < 50; count++) await draft.capturePage(takePhoto);

  expect((await draft.exportPdf()).length / 1_000_000).toBeCloseTo(47.5, 0);
});

test('the export fails instead of omitting a page that cannot be rendered', async () => {
  const { draft, takePhoto, scanFiles } = createDraft();
  await draft.capturePage(takePhoto);

  scanFiles.clear();

  await expect(draft.exportPdf()).rejects.toThrow('index=0 has no image');
});

test('a retake keeps only the files of the new photo', async () => {
  const { draft, takePhoto, scanFiles } = createDraft();
  await draft.capturePage(takePhoto);
  await draft.exportPdf();

  await draft.capturePage(takePhoto, draft.pages[0]!.id);
  await draft.exportPdf();

  expect([...scanFiles.keys()]).toEqual([draft.pages[0]?.photo.uri, draft.pages[0]?.image?.uri]);
});

test('discarding deletes a photo that is still being captured', async () => {
  const { draft, takePhoto, scanFiles } = createDraft();
  const capture = draft.capturePage(takePhoto);

  draft.discardPages();
  await capture;

  expect(scanFiles.size).toBe(0);
});
