import { createHash } from 'node:crypto';

import mime from 'mime';

import type { Schemas } from '@/lib/api/types';

import type { FakeDrive } from './FakeDrive';
import { createErrorResponse, type FakeRequest, type FakeRouter } from './FakeRouter';
import { applyBatch } from './itemBatches';
import { findUnusedName, resolveName } from './itemNames';

export const UPLOAD_ROUTES = {
  create: 'post /uploads',
  part: 'put /uploads/{upload_id}/parts/{part_index}',
  complete: 'post /uploads/{upload_id}/complete',
  cancel: 'delete /uploads/{upload_id}',
  createBatch: 'post /upload-batches',
  batchParts: 'put /upload-batches/parts',
  completeBatch: 'post /upload-batches/complete',
};

type FakeUpload = Schemas['CreateUploadRequest'] & {
  parts: Map<number, Buffer>;
  /** Set on completion. */
  file?: Schemas['FileResponse'];
};

function validateDigest({ headers, body }: FakeRequest<ArrayBuffer, never>): Response | undefined {
  const digest = createHash('sha256').update(Buffer.from(body)).digest('base64');
  const isValid = headers.get('Content-Digest') === `sha-256=:${digest}:`;
  return isValid ? undefined : createErrorResponse(400, 'digest_mismatch');
}

/** The upload routes with the server's rules, and faults on demand. */
export class FakeUploads {
  /** Tests lower it to get several parts from a small file. */
  partSizeBytes = 8 * 1024 * 1024;
  /** The uploaded bytes by file id. */
  readonly contents = new Map<string, Buffer>();
  private readonly uploads = new Map<string, FakeUpload>();

  constructor(
    private readonly router: FakeRouter,
    private readonly drive: FakeDrive,
    private readonly user: Schemas['UserResponse'],
  ) {
    router.setHandler('post', '/uploads', ({ body }) => this.createUpload(body));
    router.setHandler(
      'put',
      '/uploads/{upload_id}/parts/{part_index}',
      (request) =>
        validateDigest(request) ??
        this.storePart(
          request.path.upload_id,
          Number(request.path.part_index),
          Buffer.from(request.body),
        ),
    );
    router.setHandler('post', '/uploads/{upload_id}/complete', ({ path }) =>
      this.completeUpload(path.upload_id),
    );
    router.setHandler('delete', '/uploads/{upload_id}', ({ path }) =>
      this.cancelUpload(path.upload_id),
    );
    router.setHandler('post', '/upload-batches', ({ body }) =>
      applyBatch(body.uploads, (request) => this.createUpload(request)),
    );
    router.setHandler(
      'put',
      '/upload-batches/parts',
      (request) =>
        validateDigest(request) ??
        this.storeBatch(request.query.getAll('uploadIds'), Buffer.from(request.body)),
    );
    router.setHandler('post', '/upload-batches/complete', ({ body }) =>
      this.completeBatch(body.ids),
    );
  }

  get reservedBytes(): number {
    return this.listOpenUploads().reduce((sum, upload) => sum + upload.sizeBytes, 0);
  }

  expireUploads(): void {
    this.listOpenUploads().forEach(({ id }) => this.uploads.delete(id));
  }

  /** The next request for `partIndex` fails before the part is stored. */
  dropNextPart(partIndex: number): void {
    const removeInterceptor = this.router.addInterceptor(async ({ path }, handleRequest) => {
      if (Number(path.part_index) !== partIndex) return handleRequest();
      removeInterceptor();
      throw new TypeError(`partIndex=${partIndex} was dropped`);
    });
  }

  /** Parts from `firstPartIndex` on stay in flight until the returned function is called. */
  stallParts(firstPartIndex = 0): () => void {
    const resumeCallbacks: (() => void)[] = [];
    const removeInterceptor = this.router.addInterceptor(async (request, handleRequest) => {
      const partIndex = request.route === UPLOAD_ROUTES.batchParts ? 0 : request.path.part_index;
      if (Number(partIndex) >= firstPartIndex) {
        await new Promise<void>((resolve, reject) => {
          resumeCallbacks.push(resolve);
          request.signal.addEventListener('abort', reject);
        });
      }
      return handleRequest();
    });
    return () => {
      removeInterceptor();
      resumeCallbacks.forEach((resumePart) => resumePart());
    };
  }

  private listOpenUploads(): FakeUpload[] {
    return [...this.uploads.values()].filter((upload) => !upload.file);
  }

  private createUpload(
    request: Schemas['CreateUploadRequest'],
  ): Schemas['UploadResponse'] | Response {
    const { id, folderId, name, sizeBytes, conflictStrategy } = request;
    let upload = this.uploads.get(id);
    if (!upload) {
      const { storageQuotaBytes, storageUsedBytes } = this.user;
      if (!this.drive.folders.has(folderId)) return createErrorResponse(404, 'not_found');
      if (sizeBytes > storageQuotaBytes - storageUsedBytes - this.reservedBytes) {
        return createErrorResponse(413, 'quota_exceeded');
      }
      const siblings = this.drive.listChildren(folderId);
      const resolvedName = resolveName({ kind: 'file', name }, siblings, conflictStrategy);
      if (resolvedName instanceof Response) return resolvedName;
      upload = { ...request, parts: new Map() };
      this.uploads.set(id, upload);
    }
    const receivedPartIndexes = [...upload.parts.keys()];
    return { id, sizeBytes, partSizeBytes: this.partSizeBytes, receivedPartIndexes };
  }

  private storeBatch(uploadIds: string[], bytes: Buffer): Response | undefined {
    let offset = 0;
    for (const id of uploadIds) {
      const endOffset = offset + (this.uploads.get(id)?.sizeBytes ?? 0);
      const errorResponse = this.storePart(id, 0, bytes.subarray(offset, endOffset));
      if (errorResponse) return errorResponse;
      offset = endOffset;
    }
    return undefined;
  }

  private storePart(uploadId: string, partIndex: number, bytes: Buffer): Response | undefined {
    const upload = this.uploads.get(uploadId);
    if (!upload) return createErrorResponse(404, 'not_found');
    const remainingBytes = upload.sizeBytes - partIndex * this.partSizeBytes;
    if (bytes.length !== Math.min(this.partSizeBytes, remainingBytes)) {
      return createErrorResponse(422, 'invalid_part');
    }
    if (upload.parts.get(partIndex)?.equals(bytes) === false) {
      return createErrorResponse(409, 'part_conflict');
    }
    upload.parts.set(partIndex, bytes);
    return undefined;
  }

  private completeUpload(uploadId: string): Schemas['FileResponse'] | Response {
    const upload = this.uploads.get(uploadId);
    if (!upload) return createErrorResponse(404, 'not_found');
    if (upload.file) return upload.file;
    const sortedParts = [...upload.parts].sort(([left], [right]) => left - right);
    const content = Buffer.concat(sortedParts.map(([, bytes]) => bytes));
    if (content.length < upload.sizeBytes) return createErrorResponse(409, 'upload_incomplete');
    const hasFolder = this.drive.folders.get(upload.folderId)?.trashedAt === null;
    const folderId = hasFolder ? upload.folderId : this.drive.rootFolderId;
    upload.file = this.drive.addFile({
      folderId,
      name: findUnusedName({ kind: 'file', name: upload.name }, this.drive.listChildren(folderId)),
      mimeType: mime.getType(upload.name) ?? 'application/octet-stream',
      sizeBytes: upload.sizeBytes,
    });
    this.contents.set(upload.file.id, content);
    this.user.storageUsedBytes += upload.sizeBytes;
    return upload.file;
  }

  private async completeBatch(uploadIds: string[]): Promise<Schemas['CompleteUploadsResponse']> {
    const { items, failures } = await applyBatch(
      uploadIds.map((id) => ({ id })),
      ({ id }) => {
        const file = this.completeUpload(id);
        return file instanceof Response ? file : ([id, file] as const);
      },
    );
    return { filesByUploadId: Object.fromEntries(items), failures };
  }

  private cancelUpload(uploadId: string): Response | undefined {
    if (this.uploads.get(uploadId)?.file) return createErrorResponse(409, 'upload_conflict');
    return this.uploads.delete(uploadId) ? undefined : createErrorResponse(404, 'not_found');
  }
}
