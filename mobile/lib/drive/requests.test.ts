import { ApiError } from '@/lib/api/errors';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';

import { sendBatch } from './requests';

const { drive } = new FakeApiServer();
const items = ['A.pdf', 'B.pdf', 'C.pdf'].map((name) => drive.addFile({ name }));

test('a batch continues after an item is refused', async () => {
  const sendRequest = jest.fn().mockRejectedValueOnce(new ApiError('name_conflict', 409));

  const { changedItems } = await sendBatch(items, sendRequest);

  expect(changedItems).toEqual(items.slice(1));
});

test('a lost connection fails the remaining items without requests', async () => {
  const sendRequest = jest.fn().mockRejectedValue(new ApiError('network_error', 0));

  const { failures } = await sendBatch(items, sendRequest);

  expect(failures.map(({ item }) => item)).toEqual(items);
  expect(sendRequest).toHaveBeenCalledTimes(1);
});
