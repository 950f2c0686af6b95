import type { Schemas } from '@/lib/api/types';
import { type DriveItem, getStemLength } from '@/lib/drive/items';

import { createErrorResponse } from './FakeRouter';

/** Returns the item's name, its first unused numbered copy, or an error response. */
export function resolveName(
  item: Pick<DriveItem, 'kind' | 'name'>,
  siblings: DriveItem[],
  conflictStrategy: Schemas['ConflictStrategy'] = 'fail',
): string | Response {
  if (item.name.includes('/')) return createErrorResponse(422, 'invalid_name');
  const usedNames = new Set(siblings.map((sibling) => sibling.name.toLowerCase()));
  const stemLength = getStemLength(item);
  let { name } = item;
  for (let copyNumber = 1; usedNames.has(name.toLowerCase()); copyNumber += 1) {
    if (conflictStrategy === 'fail') return createErrorResponse(409, 'name_conflict');
    name = `${item.name.slice(0, stemLength)} (${copyNumber})${item.name.slice(stemLength)}`;
  }
  return name;
}
