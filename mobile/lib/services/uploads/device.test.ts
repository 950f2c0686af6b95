import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createDeviceUploadServices } from './device';
import appConfig from '../../../../app.json';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { cp: jest.fn() },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const CONTENT = new Uint8Array([1, 2, 3, 4, 5]);
const services = createDeviceUploadServices();
const localCopies = services.openLocalCopies('user');

function createFile(directoryUri: string) {
  const file = new File(directoryUri, crypto.randomUUID());
  file.create({ intermediates: true });
  file.write(CONTENT);
  return file;
}

const createPickerCopy = () => createFile(Paths.cache.uri);
const createOriginal = () => createFile('content://provider/document');

function mockStreamCopy(readSource: () => Uint8Array) {
  jest.mocked(BlobUtil.fs.cp).mockImplementation(async (_, destinationUri) => {
    new File(destinationUri).write(readSource());
    return true;
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await localCopies.deleteAllCopies();
});

describe('pickers', () => {
  test('a cancelled picker returns no file', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await services.pickDocuments()).toEqual([]);
  });

  test('a document without a type or size gets defaults', async () => {
    const asset = { uri: 'content://provider/document/1', name: 'Lease', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await services.pickDocuments()).toEqual([
      { uri: asset.uri, name: 'Lease', mimeType: 'application/octet-stream', sizeBytes: 0 },
    ]);
  });

  test('a photo without a name is named after its URI', async () => {
    const photo = { uri: 'file:///cache/A1.heic', mimeType: 'image/heic' };
    const asset = { ...photo, fileName: null, fileSize: 5, width: 1, height: 1 };
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await services.pickPhotos()).toEqual([{ ...photo, name: 'A1.heic', sizeBytes: 5 }]);
  });

  test('discarding deletes the picker’s copy but never an original', async () => {
    const files = [createPickerCopy(), createOriginal()];

    await Promise.all(files.map(({ uri }) => services.discardPickedFile(uri)));

    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });
});

describe('local copies', () => {
  test('the picker’s copy is moved out of the cache', async () => {
    const source = createPickerCopy();

    await localCopies.importFile('upload', source.uri);

    expect(source.exists).toBe(false);
    expect(await new File(Paths.document, 'uploads/user/upload').bytes()).toEqual(CONTENT);
  });

  test('an original is copied and kept', async () => {
    const source = createOriginal();
    mockStreamCopy(() => CONTENT);

    await localCopies.importFile('upload', source.uri);

    expect(source.exists).toBe(true);
    expect(await localCopies.getInfo('upload')).toMatchObject({ sizeBytes: CONTENT.length });
  });

  test('an original whose stream ends early leaves no copy', async () => {
    mockStreamCopy(() => CONTENT.slice(0, 2));

    await expect(localCopies.importFile('upload', createOriginal().uri)).rejects.toThrow('size=2');

    expect(new Directory(Paths.document, 'uploads/user').list()).toEqual([]);
  });

  test('an original that changes during the copy is refused', async () => {
    const source = createOriginal();
    mockStreamCopy(() => {
      source.write('other');
      return CONTENT;
    });

    await expect(localCopies.importFile('upload', source.uri)).rejects.toThrow('changed');
  });

  test('a range is read from its offset', async () => {
    await localCopies.writeBytes('upload', CONTENT);

    expect(await localCopies.readRange('upload', 1, 3)).toEqual(new Uint8Array([2, 3, 4]));
  });

  test('a copy is found after the app’s container has moved', async () => {
    await localCopies.writeBytes('upload', CONTENT);
    const movedDocuments = new Directory('file:///moved/document');
    const movedCopies = new Directory(movedDocuments, 'uploads/user');
    movedCopies.create({ intermediates: true });
    await new File(Paths.document, 'uploads/user/upload').move(movedCopies);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDocuments);

    expect(await services.openLocalCopies('user').readRange('upload', 0, 5)).toEqual(CONTENT);
  });

  test('copies are excluded from backups', async () => {
    await localCopies.writeBytes('upload', CONTENT);

    if (Platform.OS === 'ios') {
      expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/mock/document/uploads/user');
    } else {
      expect(appConfig.expo.android.allowBackup).toBe(false);
    }
  });

  test('deleting one account’s copies keeps those of another', async () => {
    await localCopies.writeBytes('upload', CONTENT);

    await services.openLocalCopies('other-user').deleteAllCopies();

    expect(await localCopies.getInfo('upload')).not.toBeNull();
  });
});

describe('part transfer', () => {
  const partDirectory = new Directory(Paths.cache, 'upload-parts');
  const request = {
    url: 'https://kastl.test/part',
    headers: { Authorization: 'Bearer token' },
    bytes: CONTENT,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  test('the bytes are sent as a PUT request', async () => {
    const upload = jest.spyOn(File.prototype, 'upload');
    upload.mockImplementation(async function (this: File) {
      return { status: 200, body: this.bytesSync().join(), headers: {} };
    });

    expect(await services.sendPart(request)).toMatchObject({ status: 200, body: '1,2,3,4,5' });
    const { url, headers, signal } = request;
    expect(upload).toHaveBeenCalledWith(
      url,
      expect.objectContaining({ httpMethod: 'PUT', headers, signal }),
    );
  });

  test('progress is reported in bytes', async () => {
    await services.sendPart(request);

    expect(request.onProgress).toHaveBeenLastCalledWith(CONTENT.length);
  });

  test('a failed transfer leaves no part file', async () => {
    jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('connection lost'));

    await expect(services.sendPart(request)).rejects.toThrow('connection lost');

    expect(partDirectory.list()).toEqual([]);
  });

  test('part files from before a kill are deleted at start', () => {
    const partFile = createFile(partDirectory.uri);

    createDeviceUploadServices();

    expect(partFile.exists).toBe(false);
  });
});

test('the wake lock is released with the tag that acquired it', () => {
  jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  jest.mocked(deactivateKeepAwake).mockResolvedValue();
  const releaseWakeLock = services.acquireWakeLock();

  releaseWakeLock();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('uploads');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('uploads');
});
