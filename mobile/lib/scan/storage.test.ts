import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createFakeServices } from '@dev/fakes/services';
import storedSample from '@dev/testing/unsavedScan.v1.json';

import { ScanStorage } from './storage';

test('a scan that was stored in format 1 is restored', async () => {
  const { openLocalCopies, scanImages } = createFakeServices(new FakeApiServer());
  const localCopies = openLocalCopies('user');
  const storedScan = storedSample['kastl.scan.v1.user'];
  await AsyncStorage.setItem('kastl.scan.v1.user', JSON.stringify(storedScan));
  await localCopies.writeBytes('page', new Uint8Array(4));

  const scan = await new ScanStorage('user', localCopies, scanImages).restoreScan();

  expect(scan).toMatchObject({
    folderId: 'folder',
    pages: storedScan.pages.map(({ photoSize, ...fields }) => ({ ...fields, photo: photoSize })),
  });
});
