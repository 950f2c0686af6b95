import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { CompactHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { GUTTER } from '@/constants/theme';
import { useDeletionRequest } from '@/hooks/deletion';
import { useProfile } from '@/hooks/profile';

import { DeletionForm } from './DeletionForm';
import { DeletionProgress } from './DeletionProgress';
import { DeletionScope } from './DeletionScope';

function DeletionContent(): ReactElement {
  const profileQuery = useProfile();
  const requestQuery = useDeletionRequest();
  const profile = profileQuery.data;
  if (!profile || requestQuery.data === undefined) {
    return (
      <QueryFallback
        query={profile ? requestQuery : profileQuery}
        skeleton={<SkeletonCards heights={[150, 200, 50, 200]} />}
      />
    );
  }
  if (requestQuery.data)
    return <DeletionProgress request={requestQuery.data} email={profile.email} />;
  return (
    <>
      <DeletionScope profile={profile} />
      <DeletionForm profile={profile} />
    </>
  );
}

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isGrouped>
      <CompactHeader title={t('account.deletion.title')} />
      <OfflineBanner message={t('account.deletion.offline')} />
      <FormScrollView contentContainerStyle={styles.content}>
        <DeletionContent />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 8 },
});
