import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { FormGroup, FormRow } from '@/components/ui/FormGroup';
import { CloseButton, LargeHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { Text } from '@/components/ui/Text';
import { useDeletionRequest } from '@/hooks/deletion';
import { useProfile } from '@/hooks/profile';
import type { RootScreenProps } from '@/lib/routes';

import { AccountCard } from './AccountCard';
import { HostingCard } from './HostingCard';
import { LanguageRow } from './LanguageRow';
import { NotificationsRow } from './NotificationsRow';
import { SecurityGroup } from './SecurityGroup';
import { SignOutRow } from './SignOutRow';
import { StorageCard } from './StorageCard';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  const deletionState = useDeletionRequest().data?.state;
  return (
    <Screen isGrouped>
      <LargeHeader title={t('common.settings')}>
        <CloseButton />
      </LargeHeader>
      {profile && <OfflineBanner message={t('account.settings.offline')} />}
      <ScrollContent>
        {profile ? (
          <>
            <AccountCard profile={profile} />
            <HostingCard hosting={profile.hosting} />
            <StorageCard profile={profile} />
            <SecurityGroup profile={profile} />
          </>
        ) : (
          <QueryFallback
            query={profileQuery}
            skeleton={<SkeletonCards heights={[68, 164, 124, 164]} />}
          />
        )}
        <FormGroup>
          {profile && <NotificationsRow isEnabled={profile.pushEnabled} />}
          <LanguageRow />
          <FormRow
            icon="link-outline"
            label={t('sharing.listTitle')}
            onPress={() => navigation.navigate('ShareLinks')}
          />
        </FormGroup>
        <FormGroup>
          <FormRow
            icon="trash-outline"
            label={t(deletionState ? 'account.deletion.title' : 'account.deletion.action')}
            description={deletionState && t(`account.deletion.states.${deletionState}`)}
            onPress={() => navigation.navigate('DataDeletion')}
          />
          <SignOutRow />
        </FormGroup>
        <Text variant="caption" color="mutedForeground" align="center" style={styles.version}>
          {t('account.settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: 4 } });
