import type { Schemas } from '@/lib/api/types';
import { type DriveItem, getStemLength, MAX_NAME_LENGTH } from '@/lib/drive/items';

import { createErrorResponse } from './FakeRouter';

type NamedItem = Pick<DriveItem, 'kind' | 'name'>;

function computeNameKey(name: string): string {
  return name.toLowerCase().normalize();
}

/** Returns the item's name, or its first numbered copy that no sibling has. */
export function findUnusedName(item: NamedItem, siblings: DriveItem[]): string {
  const usedKeys = new Set(siblings.map((sibling) => computeNameKey(sibling.name)));
  const stemLength = getStemLength(item);
  const stem = item.name.slice(0, stemLength).normalize();
  let name = item.name.normalize();
  for (let copyNumber = 1; usedKeys.has(computeNameKey(name)); copyNumber += 1) {
    const suffix = ` (${copyNumber})${item.name.slice(stemLength)}`;
    name = stem.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}

/** Returns the name under which the server stores the item, or an error response. */
export function resolveName(
  item: NamedItem,
  siblings: DriveItem[],
  conflictStrategy: Schemas['ConflictStrategy'] = 'fail',
): string | Response {
  if (item.name.includes('/')) return createErrorResponse(422, 'invalid_name');
  const name = findUnusedName(item, siblings);
  const isRefused = conflictStrategy === 'fail' && name !== item.name.normalize();
  return isRefused ? createErrorResponse(409, 'name_conflict') : name;
}
