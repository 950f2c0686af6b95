import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/connectivity';
import { getErrorMessage } from '@/lib/errorMessages';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
  skeleton?: ReactElement;
}

/** The offline, error or loading state of a query that has no data yet. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState
        tile={{ icon: 'cloud-offline', isWarning: true }}
        title={t('common.offlineTitle')}
        message={t('common.offlineNotCached')}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      tile={{ icon: 'warning', isWarning: true }}
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void query.refetch() }}
    />
  );
}
