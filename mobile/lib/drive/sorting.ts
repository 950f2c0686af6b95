import type { Schemas } from '@/lib/api/types';

import type { DriveItem } from './items';

type SortField = Schemas['SortField'];

export interface Sorting {
  sort: SortField;
  order: Schemas['SortOrder'];
}

export const DEFAULT_SORTING: Sorting = { sort: 'name', order: 'asc' };

export const SORTINGS: Sorting[] = [
  DEFAULT_SORTING,
  { sort: 'name', order: 'desc' },
  { sort: 'date', order: 'desc' },
  { sort: 'date', order: 'asc' },
  { sort: 'size', order: 'desc' },
  { sort: 'size', order: 'asc' },
];

const nameCollator = new Intl.Collator('de', { numeric: true });

function getSizeBytes(item: DriveItem): number {
  return item.kind === 'file' ? item.sizeBytes : 0;
}

const COMPARATORS: Record<SortField, (left: DriveItem, right: DriveItem) => number> = {
  name: (left, right) => nameCollator.compare(left.name, right.name),
  date: (left, right) => Date.parse(left.modifiedAt) - Date.parse(right.modifiedAt),
  size: (left, right) => getSizeBytes(left) - getSizeBytes(right) || COMPARATORS.name(left, right),
};

/** Approximates the server's order, with folders first, for a list that is cached in another. */
export function sortItems(items: DriveItem[], { sort, order }: Sorting): DriveItem[] {
  const direction = order === 'asc' ? 1 : -1;
  return [...items].sort((left, right) => {
    if (left.kind !== right.kind) return left.kind === 'folder' ? -1 : 1;
    return direction * COMPARATORS[sort](left, right);
  });
}
