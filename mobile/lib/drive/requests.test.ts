import { ApiError } from '@/lib/api/errors';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';

import { sendBatch, type SendItems } from './requests';

const { drive } = new FakeApiServer();
const items = Array.from({ length: 450 }, (_, index) => drive.addFile({ name: `${index}.pdf` }));

function createSender() {
  return jest.fn<ReturnType<SendItems>, Parameters<SendItems>>(async (sentItems) => ({
    items: sentItems,
    failures: [],
  }));
}

test('a large batch is sent in order, 200 items a request', async () => {
  const sendItems = createSender();

  await sendBatch(items, sendItems);

  expect(sendItems.mock.calls.flat()).toEqual([
    items.slice(0, 200),
    items.slice(200, 400),
    items.slice(400),
  ]);
});

test('a batch continues after an item is refused', async () => {
  const failure = { id: items[0]!.id, code: 'name_conflict', message: '' } as const;
  const sendItems = createSender().mockResolvedValueOnce({ items: [], failures: [failure] });

  const { changedItems } = await sendBatch(items, sendItems);

  expect(changedItems).toEqual(items.slice(1));
});

test('a lost connection fails the remaining items without requests', async () => {
  const sendItems = createSender().mockRejectedValue(new ApiError('network_error', 0));

  const { failures } = await sendBatch(items, sendItems);

  expect(failures.map(({ item }) => item)).toEqual(items);
  expect(sendItems).toHaveBeenCalledTimes(1);
});
