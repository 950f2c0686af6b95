import dayjs from 'dayjs';

import { i18n } from '@/lib/i18n';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** Creating an Intl formatter is too slow in Hermes to repeat for every list row. */
function memoizeFormatter<Options, Formatter>(
  FormatterClass: new (locale: string, options: Options) => Formatter,
): (options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (options) => {
    const key = JSON.stringify([i18n.language, options]);
    const formatter = formatters.get(key) ?? new FormatterClass(i18n.language, options);
    formatters.set(key, formatter);
    return formatter;
  };
}

const getNumberFormatter = memoizeFormatter(Intl.NumberFormat);
const getDateTimeFormatter = memoizeFormatter(Intl.DateTimeFormat);

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return getNumberFormatter({ maximumFractionDigits }).format(value);
}

export function formatDateTime(
  timestamp: string | number,
  options: Intl.DateTimeFormatOptions,
): string {
  return getDateTimeFormatter(options).format(new Date(timestamp));
}

/** Uses decimal units, as iOS and Android do. */
export function formatBytes(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const fractionDigitCount = unitIndex >= 2 && value < 100 ? 1 : 0;
  return `${formatNumber(value, fractionDigitCount)} ${BYTE_UNITS[unitIndex]}`;
}

/** Omits the year for a date in the current year. */
export function formatDate(timestamp: string | number): string {
  const year = dayjs().isSame(timestamp, 'year') ? undefined : 'numeric';
  return formatDateTime(timestamp, { day: 'numeric', month: 'short', year });
}

/** Like `formatDate`, with "Today" and "Yesterday". */
export function formatRelativeDate(timestamp: string | number): string {
  if (dayjs().isSame(timestamp, 'day')) return i18n.t('common.today');
  if (dayjs().subtract(1, 'day').isSame(timestamp, 'day')) return i18n.t('common.yesterday');
  return formatDate(timestamp);
}

/** Joins the parts of a subtitle and skips the absent ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
