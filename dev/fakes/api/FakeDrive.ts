import type { Schemas } from '@/lib/api/types';
import { type DriveFile, type DriveFolder, type DriveItem, getParentId } from '@/lib/drive/items';

import type { FakeEventStream } from './FakeEventStream';
import { createErrorResponse, type FakeRouter } from './FakeRouter';
import { applyBatch } from './itemBatches';
import { resolveName } from './itemNames';
import { buildPage, buildSortedPage } from './itemPages';

/** An in-memory tree with a trash. As on the server, a trashed item has no parent. */
export class FakeDrive {
  readonly files = new Map<string, DriveFile>();
  readonly folders = new Map<string, DriveFolder>();
  private readonly restoreParentIds = new Map<string, string | null>();

  constructor(
    router: FakeRouter,
    private readonly events: FakeEventStream,
    readonly rootFolderId: string,
  ) {
    this.addFolder({ id: rootFolderId, name: '', parentId: null });
    this.registerReadRoutes(router);
    this.registerWriteRoutes(router);
    this.registerTrashRoutes(router);
  }

  listChildren(folderId: string): DriveItem[] {
    return this.listItems().filter((item) => getParentId(item) === folderId);
  }

  listTrash(): DriveItem[] {
    return this.listItems()
      .filter((item) => item.trashedAt !== null)
      .sort((left, right) => String(right.trashedAt).localeCompare(String(left.trashedAt)));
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
    this.updateItemCount(folder.parentId, 1);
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
      canReprocess: false,
      ...fields,
    };
    this.files.set(file.id, file);
    this.updateItemCount(file.folderId, 1);
    return file;
  }

  /** Changes `item` in place and sends the live events. */
  changeItem<Item extends DriveItem>(item: Item, fields: Partial<Item>): void {
    Object.assign(item, fields);
    this.events.sendEvent({ type: `${item.kind}_changed`, id: item.id });
    const parentId = getParentId(item);
    if (parentId) this.events.sendEvent({ type: 'folder_changed', id: parentId });
  }

  trashItem(item: DriveItem, trashedAt = new Date().toISOString()): void {
    this.restoreParentIds.set(item.id, getParentId(item));
    this.setParent(item, null);
    this.changeItem(item, { trashedAt });
    this.events.sendEvent({ type: 'trash_changed', id: item.id });
  }

  private registerReadRoutes(router: FakeRouter): void {
    router.setHandler('get', '/files/{file_id}', ({ path }) =>
      this.handleLiveItem(this.files.get(path.file_id), (file) => file),
    );
    router.setHandler(
      'get',
      '/files/{file_id}/thumbnail',
      () => Uint8Array.of(0xff, 0xd8, 0xff).buffer,
    );
    router.setHandler('get', '/folders/{folder_id}', ({ path }) =>
      this.handleLiveItem(this.folders.get(path.folder_id), (folder) => ({
        ...folder,
        ancestors: this.listAncestors(folder).map(({ id, name }) => ({ id, name })),
      })),
    );
    router.setHandler('get', '/folders/{folder_id}/items', ({ path, query }) =>
      this.handleLiveItem(this.folders.get(path.folder_id), ({ id }) =>
        buildSortedPage(this.listChildren(id), query),
      ),
    );
    router.setHandler('get', '/starred', ({ query }) =>
      buildSortedPage(
        this.listItems().filter((item) => item.starred && this.isLive(item)),
        query,
      ),
    );
  }

  private registerWriteRoutes(router: FakeRouter): void {
    router.setHandler('post', '/folders', ({ body }) =>
      this.handleLiveItem(this.folders.get(body.parentId), ({ id: parentId }) => {
        const name = resolveName(
          { ...body, kind: 'folder' },
          this.listChildren(parentId),
          body.conflictStrategy,
        );
        return name instanceof Response ? name : this.addFolder({ name, parentId });
      }),
    );
    router.setHandler('patch', '/folders/{folder_id}', ({ path, body }) =>
      this.handleLiveItem(this.folders.get(path.folder_id), (folder) =>
        this.updateItem(folder, body),
      ),
    );
    router.setHandler('patch', '/files/{file_id}', ({ path, body }) =>
      this.handleLiveItem(this.files.get(path.file_id), (file) =>
        this.updateItem(file, { ...body, parentId: body.folderId }),
      ),
    );
    router.setHandler('patch', '/items', ({ body }) =>
      applyBatch(body.changes, (change) =>
        this.handleLiveItem(this.findItem(change.id), (item) => this.updateItem(item, change)),
      ),
    );
  }

  private registerTrashRoutes(router: FakeRouter): void {
    router.setHandler('get', '/trash', ({ query }) => buildPage(this.listTrash(), query));
    router.setHandler('delete', '/trash', () =>
      this.listTrash().forEach((item) => this.purgeItem(item)),
    );
    router.setHandler('delete', '/trash/{item_id}', ({ path }) => {
      const item = this.listTrash().find(({ id }) => id === path.item_id);
      return item ? this.purgeItem(item) : createErrorResponse(404, 'not_found');
    });
    router.setHandler('post', '/items/trash', ({ body }) =>
      applyBatch(
        body.ids.map((id) => ({ id })),
        ({ id }) =>
          this.handleLiveItem(this.findItem(id), (item) => {
            this.trashItem(item);
            return item;
          }),
      ),
    );
    router.setHandler('post', '/items/restore', ({ body }) =>
      applyBatch(
        body.ids.map((id) => ({ id })),
        ({ id }) => {
          const item = this.findItem(id);
          return item?.trashedAt ? this.restoreItem(item) : createErrorResponse(404, 'not_found');
        },
      ),
    );
  }

  private findItem(itemId: string): DriveItem | undefined {
    return this.files.get(itemId) ?? this.folders.get(itemId);
  }

  private listItems(): DriveItem[] {
    return [...this.folders.values(), ...this.files.values()];
  }

  private listAncestors(item: DriveItem): DriveFolder[] {
    const parent = this.folders.get(getParentId(item) ?? '');
    return parent ? [...this.listAncestors(parent), parent] : [];
  }

  private isLive(item: DriveItem): boolean {
    return [...this.listAncestors(item), item].every(({ trashedAt }) => trashedAt === null);
  }

  private handleLiveItem<Item extends DriveItem, Result>(
    item: Item | undefined,
    handleItem: (item: Item) => Result,
  ): Result | Response {
    return item && this.isLive(item) ? handleItem(item) : createErrorResponse(404, 'not_found');
  }

  private updateItemCount(folderId: string | null, delta: number): void {
    const folder = this.folders.get(folderId ?? '');
    if (folder) this.changeItem(folder, { itemCount: folder.itemCount + delta });
  }

  private setParent(item: DriveItem, parentId: string | null): void {
    this.updateItemCount(getParentId(item), -1);
    Object.assign(item, item.kind === 'folder' ? { parentId } : { folderId: parentId });
    this.updateItemCount(parentId, 1);
  }

  private updateItem<Item extends DriveItem>(
    item: Item,
    request: Schemas['UpdateFolderRequest'],
  ): Item | Response {
    return this.handleLiveItem(
      this.folders.get(request.parentId ?? getParentId(item) ?? ''),
      (parent) => {
        if ([...this.listAncestors(parent), parent].some(({ id }) => id === item.id)) {
          return createErrorResponse(409, 'invalid_move');
        }
        const siblings = this.listChildren(parent.id).filter(({ id }) => id !== item.id);
        const name = resolveName(
          { ...item, name: request.name ?? item.name },
          siblings,
          request.conflictStrategy,
        );
        if (name instanceof Response) return name;
        this.setParent(item, parent.id);
        this.changeItem<DriveItem>(item, { name, starred: request.starred ?? item.starred });
        return item;
      },
    );
  }

  private restoreItem(item: DriveItem): DriveItem | Response {
    const parent = this.folders.get(this.restoreParentIds.get(item.id) ?? '');
    const parentId = parent && this.isLive(parent) ? parent.id : this.rootFolderId;
    item.trashedAt = null;
    this.events.sendEvent({ type: 'trash_changed', id: item.id });
    return this.updateItem(item, { parentId, conflictStrategy: 'rename' });
  }

  private purgeItem({ id, kind }: DriveItem): void {
    this.listChildren(id).forEach((child) => this.purgeItem(child));
    (kind === 'folder' ? this.folders : this.files).delete(id);
    this.events.sendEvent({ type: 'trash_changed', id });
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
