import type { TFunction } from 'i18next';

import type { Schemas } from '@/lib/api/types';

export type Hosting = Schemas['HostingResponse'];

interface HostingLocation {
  isAustria: boolean;
  isVienna: boolean;
  city: string;
  /** Completes "Hosted in …". */
  region: string;
}

/** Hermes has no `Intl.DisplayNames`, so any country but Austria appears as its ISO code. */
export function describeLocation(
  hosting: Pick<Hosting, 'countryCode' | 'city'>,
  t: TFunction,
): HostingLocation {
  const isAustria = hosting.countryCode === 'AT';
  const isVienna = isAustria && ['vienna', 'wien'].includes(hosting.city.trim().toLowerCase());
  const city = isVienna ? t('account.hosting.vienna') : hosting.city;
  const region = isAustria ? t('account.hosting.austria') : `${city} (${hosting.countryCode})`;
  return { isAustria, isVienna, city, region };
}
