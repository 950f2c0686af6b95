import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useAccount } from '@/hooks/session';
import type { DriveStackParams } from '@/lib/routes';

/** The returned function goes back to a folder that is in the Drive stack, and pushes any other. */
export function useNavigateToFolder(): (folder: { id: string; name?: string }) => void {
  const navigation = useNavigation<NativeStackNavigationProp<DriveStackParams>>();
  const { rootFolderId } = useAccount();
  return ({ id, name }) => {
    const folderIds = navigation
      .getState()
      .routes.map(({ params }) => params?.folderId ?? rootFolderId);
    const popCount = folderIds.reverse().indexOf(id);
    if (popCount === -1) navigation.push('Folder', { folderId: id, name });
    if (popCount > 0) navigation.pop(popCount);
  };
}
