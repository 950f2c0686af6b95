import type { drive as english } from '../en/drive';

export const drive: typeof english = {};
