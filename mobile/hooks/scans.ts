import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ScanDraft } from '@/lib/scan/draft';
import type { ScanPage } from '@/lib/scan/pages';

import { useIsForeground } from './connectivity';
import { useServices } from './services';
import { useApi } from './session';

/** Starts an empty scan, whose photos are deleted when the component unmounts. */
export function useScanDraft(): { draft: ScanDraft; pages: ScanPage[] } {
  const api = useApi();
  const { scanImages } = useServices();
  const [draft] = useState(() => new ScanDraft({ api, images: scanImages }));
  useEffect(() => () => draft.discardPages(), [draft]);
  return { draft, pages: useStore(draft.store).pages };
}

/** Deletes the photos that remain if the app was killed during a scan. */
export function useScanCleanup(): void {
  const { scanImages } = useServices();
  useEffect(() => scanImages.deleteAllImages(), [scanImages]);
}

/** Requests access on mount. Returns `undefined` until the user has decided. */
export function useCameraAccess(): boolean | undefined {
  const { hasCameraAccess, requestCameraAccess } = useServices();
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState<boolean>();
  useEffect(() => {
    requestCameraAccess().then(setIsGranted, () => setIsGranted(false));
  }, [requestCameraAccess]);
  // The user can return from the system settings with access granted.
  useEffect(() => {
    if (isForeground && isGranted === false) void hasCameraAccess().then(setIsGranted);
  }, [hasCameraAccess, isForeground, isGranted]);
  return isGranted;
}
