import { ApiError } from '@/lib/api/errors';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';

import { sendBatch } from './requests';

const { drive } = new FakeApiServer();
const items = Array.from({ length: 10 }, (_, index) => drive.addFile({ name: `${index}.pdf` }));

test('a batch continues after an item is refused', async () => {
  const sendRequest = jest.fn().mockRejectedValueOnce(new ApiError('name_conflict', 409));

  const { changedItems } = await sendBatch(items, sendRequest);

  expect(changedItems).toEqual(items.slice(1));
});

test('a lost connection fails the remaining items without requests', async () => {
  const sendRequest = jest.fn().mockRejectedValue(new ApiError('network_error', 0));

  const { failures } = await sendBatch(items, sendRequest);

  expect(failures).toHaveLength(10);
  expect(sendRequest).toHaveBeenCalledTimes(4);
});

test('four items of one folder are sent at once', () => {
  const sendRequest = jest.fn(() => new Promise(() => {}));

  void sendBatch(items, sendRequest);

  expect(sendRequest).toHaveBeenCalledTimes(4);
});

test('a folder and its own file are sent in sequence', () => {
  const folder = drive.addFolder({ name: 'Receipts' });
  const file = drive.addFile({ name: 'Taxi.pdf', folderId: folder.id });
  const sendRequest = jest.fn(() => new Promise(() => {}));

  void sendBatch([folder, file], sendRequest);

  expect(sendRequest.mock.calls).toEqual([[folder]]);
});
