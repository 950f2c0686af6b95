import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/connectivity';
import {
  type FilePickerRequest,
  type FolderPickerRequest,
  useDrivePickerStore,
} from '@/hooks/drivePicker';
import { useNamePrompts } from '@/hooks/namePrompts';
import { showToast } from '@/hooks/toasts';
import type { DriveFile } from '@/lib/drive/items';

import { ItemRow } from './ItemRow';
import { DisabledRow, PickerBrowser, usePickerLocation } from './PickerBrowser';

function FolderPicker({ request }: { request: FolderPickerRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { createFolder } = useNamePrompts();
  const location = usePickerLocation(request.initialFolderId);
  const { folder } = location;
  const disabledReason = folder && request.getDisabledReason?.(folder);

  const handleNewFolder = async (): Promise<void> => {
    const newFolder = await createFolder(location.folderId);
    if (newFolder) location.openChild(newFolder);
  };
  const handleConfirm = (): void => {
    request.resolve(folder ?? null);
    navigation.goBack();
  };

  return (
    <PickerBrowser
      title={request.title}
      subtitle={request.subtitle}
      location={location}
      excludedFolderIds={request.excludedFolderIds}
      emptyMessage={t('drive.picker.emptyFolderMessage')}
      accessory={
        <Button
          isCompact
          variant="plain"
          icon="add"
          label={t('drive.add.newFolder')}
          isDisabled={!isOnline}
          onPress={() => void handleNewFolder()}
        />
      }
      hint={disabledReason}
      confirmButton={
        <Button
          label={request.confirmLabel}
          isDisabled={!folder || Boolean(disabledReason)}
          onPress={handleConfirm}
        />
      }
      renderFile={(file) => <DisabledRow item={file} />}
    />
  );
}

function FilePicker({ request }: { request: FilePickerRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = usePickerLocation();
  const [selectedFiles, setSelectedFiles] = useState<DriveFile[]>([]);
  const { maxCount } = request;

  const isSelected = (file: DriveFile): boolean => selectedFiles.some(({ id }) => id === file.id);
  const toggleFile = (file: DriveFile): void => {
    if (isSelected(file)) setSelectedFiles(selectedFiles.filter(({ id }) => id !== file.id));
    else if (selectedFiles.length < maxCount) setSelectedFiles([...selectedFiles, file]);
    else showToast({ message: t('drive.picker.limitReached', { count: maxCount }), isError: true });
  };
  const handleConfirm = (): void => {
    request.resolve(selectedFiles);
    navigation.goBack();
  };

  function renderFile(file: DriveFile): ReactElement {
    const reason = request.getDisabledReason?.(file);
    if (reason && !isSelected(file)) return <DisabledRow item={file} reason={reason} />;
    return <ItemRow item={file} isChecked={isSelected(file)} onPress={() => toggleFile(file)} />;
  }

  return (
    <PickerBrowser
      title={request.title}
      location={location}
      emptyMessage={t('drive.picker.emptyFilesMessage')}
      hint={t('drive.picker.selectedCount', { count: selectedFiles.length, maxCount })}
      confirmButton={
        <Button
          label={request.confirmLabel}
          isDisabled={selectedFiles.length === 0}
          onPress={handleConfirm}
        />
      }
      renderFile={renderFile}
    />
  );
}

export function DrivePickerSheet(): ReactElement | null {
  const request = useDrivePickerStore((state) => state.request);
  // The sheet can also close by a swipe. After a confirmation the promise ignores this result.
  useEffect(
    () => () => (request?.kind === 'folder' ? request.resolve(null) : request?.resolve([])),
    [request],
  );
  if (!request) return null;
  return request.kind === 'folder' ? (
    <FolderPicker request={request} />
  ) : (
    <FilePicker request={request} />
  );
}
