import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  ATTACHMENT_MIME_TYPES,
  filterAttachments,
  findOrCreateAttachmentFolder,
  MAX_ATTACHMENT_COUNT,
  validateAttachment,
} from '@/lib/chat/attachments';
import type { DraftAttachment } from '@/lib/chat/drafts';
import { translateErrorCode } from '@/lib/errorMessages';
import type { MenuAction } from '@/lib/services/system/types';
import type { PickedFile } from '@/lib/services/uploads/types';

import { addDraftAttachments, useDraftField } from './chatDrafts';
import { useDrivePicker } from './drivePicker';
import { useAccount } from './session';
import { showErrorToast, showToast } from './toasts';
import { useFilePicker, useUploadQueue } from './uploads';

export interface AttachmentPicker {
  actions: MenuAction[];
  remainingCount: number;
  /** Device files are picked, but not in the draft yet. */
  isEnqueuing: boolean;
}

export function useAttachmentPicker(draftKey: string): AttachmentPicker {
  const { t } = useTranslation();
  const { api, rootFolderId } = useAccount();
  const { pickFiles } = useDrivePicker();
  const { pickDocuments, pickPhotos, discardPickedFile } = useFilePicker();
  const uploadQueue = useUploadQueue();
  const remainingCount = MAX_ATTACHMENT_COUNT - useDraftField(draftKey, 'attachments').length;

  function discardFiles(files: PickedFile[]): void {
    files.forEach((file) => void discardPickedFile(file.uri));
  }

  const { mutate: enqueueFiles, isPending: isEnqueuing } = useMutation({
    mutationFn: async (files: PickedFile[]) => {
      const folderId = await findOrCreateAttachmentFolder(api, rootFolderId);
      const uploadIds = uploadQueue.enqueueFiles(files, { folderId, conflictStrategy: 'rename' });
      const attachments = uploadIds.map((id, index): DraftAttachment => ({
        kind: 'upload',
        id,
        name: files[index]?.name,
        mimeType: files[index]?.mimeType,
      }));
      addDraftAttachments(draftKey, attachments);
    },
    onError: (error, files) => {
      discardFiles(files);
      showErrorToast(error);
    },
  });

  function attachDeviceFiles(files: PickedFile[]): void {
    const { acceptedFiles, errorCode } = filterAttachments(files, remainingCount);
    if (errorCode) showToast({ message: translateErrorCode(errorCode), isError: true });
    discardFiles(files.filter((file) => !acceptedFiles.includes(file)));
    if (acceptedFiles.length > 0) enqueueFiles(acceptedFiles);
  }

  async function attachDriveFiles(): Promise<void> {
    const files = await pickFiles({
      title: t('chat.attachFromDriveTitle'),
      confirmLabel: t('chat.attach'),
      maxCount: remainingCount,
      getDisabledReason: (file) => {
        const errorCode = validateAttachment(file);
        return errorCode && t(`chat.attachmentErrors.${errorCode}`);
      },
    });
    addDraftAttachments(
      draftKey,
      files.map(({ id, name, mimeType }) => ({ kind: 'file', id, name, mimeType })),
    );
  }

  const actions: MenuAction[] = [
    {
      title: t('chat.fromDrive'),
      icon: { name: 'folder-outline', symbol: 'folder' },
      onSelect: () => void attachDriveFiles(),
    },
    {
      title: t('chat.fromDevice'),
      icon: { name: 'document-outline', symbol: 'doc' },
      onSelect: () => void pickDocuments(ATTACHMENT_MIME_TYPES).then(attachDeviceFiles),
    },
    {
      title: t('chat.fromPhotos'),
      icon: { name: 'images-outline', symbol: 'photo.on.rectangle' },
      onSelect: () => void pickPhotos({ selectionLimit: remainingCount }).then(attachDeviceFiles),
    },
  ];
  return { actions, remainingCount, isEnqueuing };
}
