import type { hubs as english } from '../en/hubs';

export const hubs: typeof english = {};
