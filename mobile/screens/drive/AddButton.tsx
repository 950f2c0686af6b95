import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useIsOnline } from '@/hooks/connectivity';
import { useNamePrompts } from '@/hooks/namePrompts';
import { useServices } from '@/hooks/services';
import { createStyles } from '@/hooks/theme';
import { useFilePicker, useUploadQueue } from '@/hooks/uploads';
import type { MenuAction } from '@/lib/services/system/types';

import { buildOfflineNotice } from './itemMenu';

export const ADD_BUTTON_SIZE = 58;

export function useFolderUpload(
  folderId: string,
): Record<'uploadFiles' | 'uploadPhotos', () => void> {
  const { pickDocuments, pickPhotos } = useFilePicker();
  const queue = useUploadQueue();
  return {
    uploadFiles: () =>
      void pickDocuments().then((files) => queue.enqueueFiles(files, { folderId })),
    uploadPhotos: () =>
      void pickPhotos({ allowsVideos: true }).then((files) =>
        queue.enqueueFiles(files, { folderId }),
      ),
  };
}

export function AddButton({ folderId }: { folderId: string }): ReactElement {
  const { t } = useTranslation();
  const { Menu } = useServices();
  const navigation = useNavigation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { createFolder } = useNamePrompts();
  const { uploadFiles, uploadPhotos } = useFolderUpload(folderId);
  const actions: MenuAction[] = [
    {
      title: t('drive.add.uploadFile'),
      icon: { name: 'cloud-upload-outline', symbol: 'arrow.up.doc' },
      onSelect: uploadFiles,
    },
    {
      title: t('drive.add.uploadPhotos'),
      icon: { name: 'images-outline', symbol: 'photo.on.rectangle' },
      onSelect: uploadPhotos,
    },
    {
      title: t('drive.add.scanDocument'),
      icon: { name: 'scan-outline', symbol: 'doc.viewfinder' },
      onSelect: () => navigation.navigate('Scan', { folderId }),
    },
    {
      title: t('drive.add.newFolder'),
      icon: { name: 'folder-outline', symbol: 'folder.badge.plus' },
      isDisabled: !isOnline,
      onSelect: () => void createFolder(folderId),
    },
  ];
  return (
    <View style={styles.surface}>
      <Menu
        trigger="press"
        label={t('drive.add.label')}
        actions={isOnline ? actions : [...actions, buildOfflineNotice()]}
      >
        <View style={styles.button}>
          <Icon name="add" size={30} color="onAccent" />
        </View>
      </Menu>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  surface: { borderRadius: ADD_BUTTON_SIZE / 2, boxShadow: `0 6px 20px ${palette.accent}4D` },
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: palette.accent,
  },
}));
