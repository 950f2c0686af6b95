import type { Corners } from '@/lib/scan/geometry';
import { buildFakeJpeg } from '@dev/fakes/services/scan';

import type { FakeRouter } from './FakeRouter';

export const DETECTED_CORNERS: Corners = [
  { x: 0.2, y: 0.1 },
  { x: 0.8, y: 0.1 },
  { x: 0.9, y: 0.9 },
  { x: 0.1, y: 0.9 },
];

export function registerScanRoutes(router: FakeRouter): void {
  router.setHandler('post', '/scans/detect', () => ({ corners: DETECTED_CORNERS }));
  router.setHandler('post', '/scans/correct', () => buildFakeJpeg({ width: 1654, height: 2339 }));
}
