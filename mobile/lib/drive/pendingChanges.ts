import type { DriveItem } from './items';
import type { ListSource } from './listings';

export type ChangeType = 'star' | 'unstar' | 'move' | 'trash' | 'restore' | 'purge';
type ListType = ListSource['type'];

/** A change that the lists show before the server's data includes it. */
export interface PendingChange {
  type: ChangeType;
  itemIds: ReadonlySet<string>;
}

const REMOVING_CHANGE_TYPES: Record<ListType, ChangeType[]> = {
  folder: ['move', 'trash'],
  starred: ['unstar', 'trash'],
  trash: ['restore', 'purge'],
};

export function applyPendingStar<Item extends DriveItem>(
  item: Item,
  changes: PendingChange[],
): Item {
  const change = changes
    .filter(({ type, itemIds }) => (type === 'star' || type === 'unstar') && itemIds.has(item.id))
    .at(-1);
  return change ? { ...item, starred: change.type === 'star' } : item;
}

export function applyPendingChanges(
  items: DriveItem[],
  listType: ListType,
  changes: PendingChange[],
): DriveItem[] {
  if (changes.length === 0) return items;
  const removals = changes.filter(({ type }) => REMOVING_CHANGE_TYPES[listType].includes(type));
  return items
    .filter((item) => !removals.some(({ itemIds }) => itemIds.has(item.id)))
    .map((item) => applyPendingStar(item, changes));
}
