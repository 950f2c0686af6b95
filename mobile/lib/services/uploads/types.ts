export interface PickedFile {
  /** Temporary: the system can purge the file or revoke access to it. */
  uri: string;
  name: string;
  mimeType: string;
  /** 0 if the picker does not know the size. */
  sizeBytes: number;
}

export interface PhotoPickerOptions {
  /** Defaults to no limit. */
  selectionLimit?: number;
  allowsVideos?: boolean;
}

interface LocalCopyInfo {
  sizeBytes: number;
  modifiedAt: number;
}

/** One account's durable copies of queued files and of unsaved scan photos, never backed up. */
export interface LocalCopyStore {
  /** Atomic: an interrupted import leaves no copy. */
  importFile: (copyId: string, sourceUri: string) => Promise<void>;
  writeBytes: (copyId: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves with `null` if the copy does not exist. */
  getInfo: (copyId: string) => Promise<LocalCopyInfo | null>;
  readRange: (copyId: string, offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
  deleteCopy: (copyId: string) => Promise<void>;
  deleteAllCopies: () => Promise<void>;
}

export interface PartRequest {
  url: string;
  headers: Record<string, string>;
  bytes: Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

export interface PartResponse {
  status: number;
  body: string;
}

export interface FilePicker {
  /** Both pickers resolve with an empty list if the user cancels. */
  pickDocuments: (mimeTypes?: string[]) => Promise<PickedFile[]>;
  pickPhotos: (options?: PhotoPickerOptions) => Promise<PickedFile[]>;
  /** Deletes the picker's temporary copy of a file that is not enqueued, never the original. */
  discardPickedFile: (uri: string) => Promise<void>;
}

export interface UploadServices extends FilePicker {
  openLocalCopies: (userId: string) => LocalCopyStore;
  generateUploadId: () => string;
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;
  /** Sends a PUT request. Rejects only if no response arrives. */
  sendPart: (request: PartRequest) => Promise<PartResponse>;
  /** Keeps the screen on. Returns the function that releases the lock. */
  acquireWakeLock: () => () => void;
}
