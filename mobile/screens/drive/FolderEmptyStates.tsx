import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileTypeTile } from '@/components/FileTypeTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { fileTypeColors } from '@/constants/theme';
import { useAccount } from '@/hooks/session';

import { useFolderUpload } from './AddButton';
import { useNavigateToFolder } from './folderStack';

export function EmptyFolderState({ folderId }: { folderId: string }): ReactElement {
  const { t } = useTranslation();
  const { uploadFiles } = useFolderUpload(folderId);
  return (
    <EmptyState
      tile={getFileTypeTile('pdf')}
      sideTiles={[getFileTypeTile('spreadsheet'), getFileTypeTile('document')]}
      title={t('drive.empty.title')}
      message={t('drive.empty.message')}
      action={{ label: t('drive.add.upload'), icon: 'cloud-upload-outline', onPress: uploadFiles }}
    />
  );
}

export function EmptyStarredState({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      tile={{ icon: 'star', tint: fileTypeColors.folder }}
      sideTiles={[getFileTypeTile('pdf'), getFileTypeTile('image')]}
      title={t('drive.empty.starredTitle')}
      message={t('drive.empty.starredMessage')}
      action={{ label: t('drive.empty.showAll'), variant: 'secondary', onPress: onShowAll }}
    />
  );
}

export function MissingFolderState(): ReactElement {
  const { t } = useTranslation();
  const { rootFolderId } = useAccount();
  const navigateToFolder = useNavigateToFolder();
  return (
    <EmptyState
      tile={{ icon: 'folder-open', tint: fileTypeColors.other }}
      title={t('drive.empty.missingTitle')}
      message={t('drive.empty.missingMessage')}
      action={{
        label: t('drive.empty.backToDrive'),
        onPress: () => navigateToFolder({ id: rootFolderId }),
      }}
    />
  );
}
