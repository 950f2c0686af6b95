import type { Schemas } from '@/lib/api/types';

export type SortField = Schemas['SortField'];

export interface Sorting {
  sort: SortField;
  order: Schemas['SortOrder'];
}

export const SORT_FIELDS: SortField[] = ['name', 'date', 'size'];
export const DEFAULT_SORTING: Sorting = { sort: 'name', order: 'asc' };

/** The current field reverses its order. Another starts with A, the newest or the largest. */
export function selectSortField(current: Sorting, sort: SortField): Sorting {
  if (sort === current.sort) return { sort, order: current.order === 'asc' ? 'desc' : 'asc' };
  return { sort, order: sort === 'name' ? 'asc' : 'desc' };
}
