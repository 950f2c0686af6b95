import type { Schemas } from '@/lib/api/types';

import type { FakeEventStream } from './FakeEventStream';
import { createErrorResponse, type FakeRouter } from './FakeRouter';

type DriveFile = Schemas['FileResponse'];
type DriveFolder = Schemas['FolderResponse'];

export class FakeDrive {
  readonly files = new Map<string, DriveFile>();
  readonly folders = new Map<string, DriveFolder>();

  constructor(
    router: FakeRouter,
    private readonly events: FakeEventStream,
    readonly rootFolderId: string,
  ) {
    this.addFolder({ id: rootFolderId, name: 'Drive', parentId: null });
    router.setHandler(
      'get',
      '/files/{file_id}',
      ({ path }) => this.files.get(path.file_id) ?? createErrorResponse(404, 'not_found'),
    );
    router.setHandler('get', '/folders/{folder_id}/items', ({ path }) => ({
      items: this.listChildren(path.folder_id),
      nextCursor: null,
    }));
  }

  listChildren(folderId: string): (DriveFile | DriveFolder)[] {
    return [
      ...[...this.folders.values()].filter((folder) => folder.parentId === folderId),
      ...[...this.files.values()].filter((file) => file.folderId === folderId),
    ];
  }

  addFolder(fields: Partial<DriveFolder> & { name: string }): DriveFolder {
    const folder: DriveFolder = {
      ...buildCommonFields(),
      kind: 'folder',
      parentId: this.rootFolderId,
      isHub: false,
      itemCount: 0,
      ...fields,
    };
    this.folders.set(folder.id, folder);
    this.events.sendEvent({ type: 'folder_changed', id: folder.parentId });
    return folder;
  }

  addFile(fields: Partial<DriveFile> & { name: string }): DriveFile {
    const file: DriveFile = {
      ...buildCommonFields(),
      kind: 'file',
      folderId: this.rootFolderId,
      mimeType: 'application/pdf',
      sizeBytes: 1000,
      pageCount: 1,
      hasThumbnail: false,
      uploadState: 'done',
      ocrState: 'none',
      indexState: 'done',
      previewState: 'pdf',
      skipReason: null,
      ...fields,
    };
    this.files.set(file.id, file);
    this.events.sendEvent({ type: 'folder_changed', id: file.folderId });
    return file;
  }
}

function buildCommonFields(): Pick<
  DriveFile,
  'id' | 'starred' | 'createdAt' | 'modifiedAt' | 'trashedAt'
> {
  const now = new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    starred: false,
    createdAt: now,
    modifiedAt: now,
    trashedAt: null,
  };
}
