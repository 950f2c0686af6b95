import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { i18n } from '@/lib/i18n';
import { ScanDraft } from '@/lib/scan/draft';
import type { ScanPage, ScanTarget } from '@/lib/scan/pages';
import { ScanStorage } from '@/lib/scan/storage';

import { useIsForeground } from './connectivity';
import { useServices } from './services';
import { useAccount, useApi, useSessionEnd } from './session';
import { showErrorToast, showToast } from './toasts';

function useScanStorage(): ScanStorage {
  const { userId } = useAccount();
  const { openLocalCopies, scanImages } = useServices();
  const [storage] = useState(() => new ScanStorage(userId, openLocalCopies(userId), scanImages));
  return storage;
}

/**
 * Holds a scan and stores each change until `finishScan`. Unmounting keeps the stored scan, because
 * an expired session and the end of an Android activity also unmount the screen.
 */
export function useScanDraft(
  target: ScanTarget,
  restoredPages?: ScanPage[],
): {
  draft: ScanDraft;
  pages: ScanPage[];
  finishScan: () => void;
} {
  const api = useApi();
  const { scanImages } = useServices();
  const storage = useScanStorage();
  const [draft] = useState(() => new ScanDraft({ api, images: scanImages }, restoredPages));
  useEffect(() => {
    const storeScan = (): void => storage.storeScan({ ...target, pages: draft.pages });
    storeScan();
    return draft.store.subscribe(storeScan);
  }, [draft, storage, target]);
  // This cleanup follows the one above, so the stored scan keeps its pages.
  useEffect(() => () => draft.discardPages(), [draft]);
  return { draft, pages: useStore(draft.store).pages, finishScan: () => storage.finishScan() };
}

/** Deletes the temporary photos of a scan during which the app was killed, and reopens the scan. */
export function useScanRecovery(): void {
  const { scanImages } = useServices();
  const storage = useScanStorage();
  const navigation = use(NavigationContainerRefContext);
  useEffect(() => {
    scanImages.deleteAllImages();
    storage.restoreScan().then((scan) => {
      if (!scan) return;
      navigation?.dispatch(StackActions.push('Scan', scan));
      showToast({ message: i18n.t('scan.restored') });
    }, showErrorToast);
  }, [navigation, scanImages, storage]);
  useSessionEnd((reason) => {
    if (reason !== 'expired') storage.deleteRecord();
  });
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
