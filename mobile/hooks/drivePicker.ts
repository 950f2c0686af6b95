import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { DriveFile, DriveFolder } from '@/lib/drive/items';

interface FolderPickerOptions {
  title: string;
  subtitle?: string;
  confirmLabel: string;
  /** The folder that is open at first. Defaults to the root folder. */
  initialFolderId?: string;
  /** Folders that cannot be opened, which excludes their descendants too. */
  excludedFolderIds?: string[];
  /** Returns the text that says why the open folder cannot be picked. */
  getDisabledReason?: (folder: DriveFolder) => string | null | undefined;
}

export interface FilePickerOptions {
  title: string;
  confirmLabel: string;
  maxCount: number;
  /** Returns the short text that says why a file cannot be picked. */
  getDisabledReason?: (file: DriveFile) => string | null | undefined;
}

export interface FolderPickerRequest extends FolderPickerOptions {
  kind: 'folder';
  resolve: (folder: DriveFolder | null) => void;
}

export interface FilePickerRequest extends FilePickerOptions {
  kind: 'files';
  resolve: (files: DriveFile[]) => void;
}

/** Holds the picker's request, because route parameters cannot contain functions. */
export const useDrivePickerStore = create<{
  request: FolderPickerRequest | FilePickerRequest | null;
}>(() => ({ request: null }));

interface DrivePicker {
  /** Resolves with null if the user closes the sheet. */
  pickFolder: (options: FolderPickerOptions) => Promise<DriveFolder | null>;
  /** Resolves with an empty array if the user closes the sheet. */
  pickFiles: (options: FilePickerOptions) => Promise<DriveFile[]>;
}

export function useDrivePicker(): DrivePicker {
  const navigation = useNavigation();
  const openPicker = (request: FolderPickerRequest | FilePickerRequest): void => {
    Keyboard.dismiss();
    useDrivePickerStore.setState({ request });
    navigation.navigate('DrivePickerSheet');
  };
  return {
    pickFolder: (options) =>
      new Promise((resolve) => openPicker({ ...options, kind: 'folder', resolve })),
    pickFiles: (options) =>
      new Promise((resolve) => openPicker({ ...options, kind: 'files', resolve })),
  };
}
