import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import {
  type DriveFolder,
  type DriveItem,
  getStemLength,
  MAX_NAME_LENGTH,
  summarizeItems,
} from '@/lib/drive/items';
import { updateItemName } from '@/lib/drive/requests';
import { playLightHaptic } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';

import { type PromptOptions, showDialog } from './dialogs';
import { DRIVE_KEY } from './driveChanges';
import { useApi } from './session';

type SaveName<Item> = (fields: {
  name: string;
  conflictStrategy: Schemas['ConflictStrategy'];
}) => Promise<Item>;

interface NamePrompts {
  /** Resolves with null if the user cancels. */
  createFolder: (parentId: string) => Promise<DriveFolder | null>;
  /** Resolves with null if the user cancels. */
  renameItem: (item: DriveItem) => Promise<DriveItem | null>;
}

export function confirmKeepBoth(conflictingItems: { name: string }[]): Promise<boolean> {
  const conflicts = summarizeItems(conflictingItems);
  return showDialog({
    title: i18n.t('drive.conflict.title', conflicts),
    message: i18n.t('drive.conflict.message', conflicts),
    confirmLabel: i18n.t('common.keepBoth'),
  });
}

async function saveOrKeepBoth<Item>(name: string, saveName: SaveName<Item>): Promise<Item> {
  try {
    return await saveName({ name, conflictStrategy: 'fail' });
  } catch (error) {
    if (hasErrorCode(error, 'name_conflict') && (await confirmKeepBoth([{ name }]))) {
      return saveName({ name, conflictStrategy: 'rename' });
    }
    throw error;
  }
}

export function useNamePrompts(): NamePrompts {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();

  async function promptForName<Item>(
    options: Omit<PromptOptions, 'inputLabel' | 'submitValue'>,
    saveName: SaveName<Item>,
  ): Promise<Item | null> {
    let savedItem: Item | null = null;
    await showDialog({
      ...options,
      inputLabel: t('drive.nameLabel'),
      maxLength: MAX_NAME_LENGTH,
      submitValue: async (name) => {
        savedItem = await saveOrKeepBoth(name, saveName);
        playLightHaptic();
        void queryClient.invalidateQueries({ queryKey: DRIVE_KEY });
      },
    });
    return savedItem;
  }

  return {
    createFolder: (parentId) =>
      promptForName(
        { title: t('drive.add.newFolder'), confirmLabel: t('drive.add.create') },
        (fields) => api.post('/folders', { body: { ...fields, parentId } }),
      ),
    renameItem: (item) =>
      promptForName(
        {
          title: t('common.rename'),
          confirmLabel: t('common.save'),
          initialValue: item.name,
          selectionLength: getStemLength(item),
        },
        (fields) => updateItemName(api, item, fields),
      ),
  };
}
