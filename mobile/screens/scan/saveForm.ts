import { type MutationStatus, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFolderDetails } from '@/hooks/drive';
import { useOpenFolder } from '@/hooks/driveNavigation';
import { useDrivePicker } from '@/hooks/drivePicker';
import { useUploadQueue } from '@/hooks/uploads';
import { playLightHaptic } from '@/lib/haptics';
import type { ScanDraft } from '@/lib/scan/draft';
import { buildDefaultName, buildFileName } from '@/lib/scan/names';
import type { ScanTarget } from '@/lib/scan/pages';

import { useSavedToast } from './savedToast';

export interface SaveForm {
  name: string;
  isNameValid: boolean;
  setName: (name: string) => void;
  folderName?: string;
  changeFolder: () => Promise<void>;
  status: MutationStatus;
  /** Puts the PDF into the upload queue. */
  saveScan: () => void;
  openTargetFolder: () => void;
}

export function useSaveForm(
  draft: ScanDraft,
  target: ScanTarget,
  setTarget: (target: ScanTarget) => void,
): SaveForm {
  const { t } = useTranslation();
  const uploadQueue = useUploadQueue();
  const openFolder = useOpenFolder();
  const scheduleSavedToast = useSavedToast();
  const { pickFolder } = useDrivePicker();
  const [defaultName] = useState(buildDefaultName);
  const { folderId, name = defaultName } = target;
  const folderName = useFolderDetails(folderId).data?.name;
  const fileName = buildFileName(name);

  const { mutate, status } = useMutation({
    mutationFn: async (validFileName: string) =>
      uploadQueue.enqueueBytes(
        { name: validFileName, bytes: await draft.exportPdf() },
        // The queue asks about a conflict only if the user chose the name.
        { folderId, conflictStrategy: name === defaultName ? 'rename' : 'fail' },
      ),
    onSuccess: (uploadId) => {
      playLightHaptic();
      scheduleSavedToast(uploadId);
    },
  });

  return {
    name,
    isNameValid: fileName !== null,
    setName: (newName) => setTarget({ ...target, name: newName }),
    folderName,
    changeFolder: async () => {
      const folder = await pickFolder({
        title: t('scan.save.pickFolder'),
        confirmLabel: t('scan.save.confirmFolder'),
        initialFolderId: folderId,
      });
      if (folder) setTarget({ ...target, folderId: folder.id });
    },
    openTargetFolder: () => openFolder({ id: folderId, name: folderName }),
    status,
    saveScan: () => {
      Keyboard.dismiss();
      if (fileName) mutate(fileName);
    },
  };
}
