import type { Schemas } from '@/lib/api/types';
import type { DriveItem } from '@/lib/drive/items';

/** Applies the entries in order. An error response becomes the failure of its entry. */
export async function applyBatch<Entry extends { id: string }>(
  entries: Entry[],
  applyEntry: (entry: Entry) => DriveItem | Response,
): Promise<Schemas['BatchResponse']> {
  const response: Schemas['BatchResponse'] = { items: [], failures: [] };
  for (const entry of entries) {
    const result = applyEntry(entry);
    if (result instanceof Response)
      response.failures.push({ id: entry.id, ...(await result.json()) });
    else response.items.push(result);
  }
  return response;
}
