import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildOfflineOptions } from '@/lib/cache/queryClient';
import type { DriveFile, FolderDetails } from '@/lib/drive/items';
import { applyPendingStar } from '@/lib/drive/pendingChanges';
import { fetchFolderDetails } from '@/lib/drive/requests';

import { DRIVE_KEY, usePendingChanges } from './driveChanges';
import { useApi } from './session';

export function useFile(fileId: string): UseQueryResult<DriveFile> {
  const api = useApi();
  const changes = usePendingChanges();
  return useQuery({
    queryKey: [...DRIVE_KEY, 'file', fileId],
    queryFn: ({ signal }) => api.get('/files/{file_id}', { path: { file_id: fileId }, signal }),
    select: (file) => applyPendingStar(file, changes),
    ...buildOfflineOptions({ type: 'file_changed', id: fileId }, { type: 'trash_changed' }),
  });
}

export function useFolderDetails(folderId: string): UseQueryResult<FolderDetails> {
  const api = useApi();
  const changes = usePendingChanges();
  return useQuery({
    queryKey: [...DRIVE_KEY, 'folder', folderId],
    queryFn: ({ signal }) => fetchFolderDetails(api, folderId, signal),
    select: (folder) => applyPendingStar(folder, changes),
    // The details include the ancestors, so a change of another folder can outdate them.
    ...buildOfflineOptions({ type: 'folder_changed' }),
  });
}
