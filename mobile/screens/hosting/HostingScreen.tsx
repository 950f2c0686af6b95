import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { CompactHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useProfile } from '@/hooks/profile';

import { HostingFacts } from './HostingFacts';
import { LocationCard } from './LocationCard';
import { OperatorGroup } from './OperatorGroup';
import { StoredDataCard } from './StoredDataCard';

export function HostingScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const hosting = profileQuery.data?.hosting;
  return (
    <Screen isGrouped>
      <CompactHeader title={t('account.hosting.title')} />
      {hosting && <OfflineBanner message={t('account.settings.offline')} />}
      <ScrollContent>
        {hosting ? (
          <>
            <LocationCard hosting={hosting} />
            <StoredDataCard />
            <HostingFacts hosting={hosting} />
            <OperatorGroup hosting={hosting} />
          </>
        ) : (
          <QueryFallback query={profileQuery} skeleton={<SkeletonCards heights={[390, 340]} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
