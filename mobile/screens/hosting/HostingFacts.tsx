import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FactTile } from '@/components/FactTile';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeLocation, type Hosting } from '@/lib/hosting';

import { FactCard } from './FactCard';

function KeyHierarchy(): ReactElement {
  const { t } = useTranslation();
  const arrow = (
    <View style={styles.arrow}>
      <Icon name="chevron-forward" size={14} color="mutedForeground" />
    </View>
  );
  return (
    <>
      <View style={styles.hierarchy}>
        <FactTile icon="business" label={t('account.hosting.keys.masterKey')} />
        {arrow}
        <FactTile icon="person" label={t('account.hosting.keys.accountKey')} />
        {arrow}
        <FactTile icon="document-lock" label={t('account.hosting.keys.fileKey')} />
      </View>
      <Text variant="caption" color="mutedForeground">
        {t('account.hosting.keys.hierarchy')}
      </Text>
    </>
  );
}

export function HostingFacts({ hosting }: { hosting: Hosting }): ReactElement {
  const { t } = useTranslation();
  const { region } = describeLocation(hosting, t);
  const transferKey = hosting.webSearchAvailable ? 'withWebSearch' : 'withoutWebSearch';
  return (
    <>
      <FactCard
        icon="key"
        title={t('account.hosting.keys.title')}
        summary={t('account.hosting.keys.summary')}
        details={t('account.hosting.keys.details', { operator: hosting.operatorName })}
      >
        <KeyHierarchy />
      </FactCard>
      <FactCard
        icon="hardware-chip"
        title={t('account.hosting.assistant.title')}
        summary={t('account.hosting.assistant.summary', { region })}
        details={t('account.hosting.assistant.details')}
        footnote={t('account.hosting.assistant.model', { model: hosting.modelName })}
      />
      <FactCard
        icon="globe"
        title={t('account.hosting.transfers.title', { region })}
        summary={t(`account.hosting.transfers.${transferKey}.summary`)}
        details={t(`account.hosting.transfers.${transferKey}.details`)}
        footnote={t('account.hosting.transfers.shareLinks')}
      />
      <FactCard
        icon="trash"
        title={t('account.hosting.retention.title')}
        summary={t('account.hosting.retention.summary')}
        details={t('account.hosting.retention.details')}
        footnote={t('account.hosting.retention.backups', { count: hosting.backupRetentionDays })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hierarchy: { flexDirection: 'row' },
  arrow: { alignSelf: 'center' },
});
