import type { Schemas } from '@/lib/api/types';

interface BatchResponse<Item> {
  items: Item[];
  failures: Schemas['ItemFailure'][];
}

/** Applies the entries in order. An error response becomes the failure of its entry. */
export async function applyBatch<Entry extends { id: string }, Item>(
  entries: Entry[],
  applyEntry: (entry: Entry) => Item | Response,
): Promise<BatchResponse<Item>> {
  const response: BatchResponse<Item> = { items: [], failures: [] };
  for (const entry of entries) {
    const result = applyEntry(entry);
    if (result instanceof Response)
      response.failures.push({ id: entry.id, ...(await result.json()) });
    else response.items.push(result);
  }
  return response;
}
