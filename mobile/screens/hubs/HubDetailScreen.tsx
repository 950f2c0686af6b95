import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { FormGroup, FormRow } from '@/components/ui/FormGroup';
import { CompactHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Spinner } from '@/components/ui/Spinner';
import { showDialog } from '@/hooks/dialogs';
import { useOpenFolder } from '@/hooks/driveNavigation';
import { type HubDetail, useHub, useRemoveHub } from '@/hooks/hubs';
import type { RootScreenProps } from '@/lib/routes';

import { HubCard } from './HubCard';
import { HubSkeleton } from './HubSkeleton';

function HubDetails({ hub }: { hub: HubDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFolder = useOpenFolder();
  const removeHub = useRemoveHub(hub.id);

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: t('hubs.removeTitle', { name: hub.name }),
      message: t('hubs.removeMessage'),
      confirmLabel: t('hubs.remove'),
    });
    if (isConfirmed) removeHub.mutate(undefined, { onSuccess: () => navigation.goBack() });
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
          accessory={removeHub.isPending && <Spinner />}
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
              label={name}
              description={t(`preview.skipReason.${reason}`)}
              onPress={() => navigation.navigate('Preview', { fileId })}
            />
          ))}
        </FormGroup>
      )}
    </>
  );
}

export function HubDetailScreen({ route }: RootScreenProps<'HubDetail'>): ReactElement {
  const { t } = useTranslation();
  const hub = useHub(route.params.hubId);
  return (
    <Screen isGrouped>
      <CompactHeader title={t('hubs.title')} />
      <OfflineBanner message={t('hubs.offline')} />
      <ScrollContent>
        {hub.data ? (
          <HubDetails hub={hub.data} />
        ) : (
          <QueryFallback query={hub} skeleton={<HubSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
