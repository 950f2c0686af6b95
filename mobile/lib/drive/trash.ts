import dayjs from 'dayjs';

export const TRASH_RETENTION_DAYS = 30;

/** A started day counts in full. An item that awaits the server's purge has one day left. */
export function computeDaysLeft(trashedAt: string, now = Date.now()): number {
  const elapsedDays = Math.max(0, dayjs(now).diff(trashedAt, 'day'));
  return Math.max(1, TRASH_RETENTION_DAYS - elapsedDays);
}
