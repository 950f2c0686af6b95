import { useNavigation } from '@react-navigation/native';

import { useAccount } from './session';

/** The returned function closes the screens above the tabs and shows a folder in the Drive tab. */
export function useOpenFolder(): (folder: { id: string; name?: string }) => void {
  const navigation = useNavigation();
  const { rootFolderId } = useAccount();
  return ({ id, name }) => {
    const rootRoute = { name: 'Folder' } as const;
    const routes =
      id === rootFolderId
        ? [rootRoute]
        : [rootRoute, { ...rootRoute, params: { folderId: id, name } }];
    navigation.navigate('Tabs', { screen: 'Drive', params: { state: { routes } } }, { pop: true });
  };
}
