import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormGroup, FormRow } from '@/components/ui/FormGroup';
import { CompactHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Spinner } from '@/components/ui/Spinner';
import { useIsOnline } from '@/hooks/connectivity';
import { showDialog } from '@/hooks/dialogs';
import { useOpenFolder } from '@/hooks/driveNavigation';
import { type HubDetail, useHub, useRemoveHub } from '@/hooks/hubs';
import { hasErrorCode } from '@/lib/api/errors';
import { abbreviateName } from '@/lib/drive/items';
import type { RootScreenProps } from '@/lib/routes';

import { HubCard } from './HubCard';
import { HubSkeleton } from './HubSkeleton';

interface HubDetailsProps {
  hub: HubDetail;
  isRemoving: boolean;
  onRemove: () => void;
}

function HubDetails({ hub, isRemoving, onRemove }: HubDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFolder = useOpenFolder();
  const isOnline = useIsOnline();

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: t('hubs.removeTitle', { name: abbreviateName(hub.name) }),
      message: t('hubs.removeMessage'),
      confirmLabel: t('hubs.remove'),
    });
    if (isConfirmed) onRemove();
  };

  return (
    <>
      <HubCard hub={hub} />
      <FormGroup footer={t('hubs.coverageFooter')}>
        <FormRow
          icon="folder-outline"
          label={t('hubs.openFolder')}
          onPress={() => openFolder({ id: hub.folderId, name: hub.name })}
        />
        <FormRow
          icon="remove-circle-outline"
          label={t('hubs.remove')}
          trailingIcon={null}
          isDisabled={!isOnline || isRemoving}
          accessory={isRemoving && <Spinner />}
          onPress={confirmRemoval}
        />
      </FormGroup>
      {hub.skippedFileCount > 0 && (
        <FormGroup
          title={t('hubs.skipped', { count: hub.skippedFileCount })}
          footer={t('hubs.skippedFooter')}
        >
          {hub.skippedFiles.map(({ fileId, name, reason }) => (
            <FormRow
              key={fileId}
              icon={reason === 'password_protected' ? 'lock-closed-outline' : 'document-outline'}
              label={abbreviateName(name)}
              description={t(`preview.skipReason.${reason}`)}
              onPress={() => navigation.navigate('Preview', { fileId })}
            />
          ))}
        </FormGroup>
      )}
    </>
  );
}

function RemovedHubState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      tile={{ icon: 'library' }}
      title={t('hubs.goneTitle')}
      message={t('hubs.goneMessage')}
      action={{
        label: t('hubs.showAll'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Hubs' }, { pop: true }),
      }}
    />
  );
}

export function HubDetailScreen({ navigation, route }: RootScreenProps<'HubDetail'>): ReactElement {
  const { t } = useTranslation();
  const hubQuery = useHub(route.params.hubId);
  // The mutation belongs to the screen, because a live event can unmount the details before it ends.
  const removal = useRemoveHub(route.params.hubId);
  const removeHub = (): void => removal.mutate(undefined, { onSuccess: () => navigation.goBack() });

  function renderContent(): ReactElement {
    if (hasErrorCode(hubQuery.error, 'not_found')) return <RemovedHubState />;
    if (!hubQuery.data) return <QueryFallback query={hubQuery} skeleton={<HubSkeleton />} />;
    return <HubDetails hub={hubQuery.data} isRemoving={removal.isPending} onRemove={removeHub} />;
  }

  return (
    <Screen isGrouped>
      <CompactHeader title={t('hubs.title')} />
      <OfflineBanner message={t('hubs.offline')} />
      <ScrollContent contentContainerStyle={styles.content}>{renderContent()}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
