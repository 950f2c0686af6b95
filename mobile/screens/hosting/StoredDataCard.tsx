import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, tones } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

import { FactCard } from './FactCard';

const SECTIONS = [
  {
    name: 'encrypted',
    icon: 'lock-closed',
    tone: tones.success,
    entries: [
      { name: 'files', icon: 'document-outline' },
      { name: 'derivedData', icon: 'search-outline' },
      { name: 'chats', icon: 'chatbubble-outline' },
    ],
  },
  {
    name: 'unencrypted',
    icon: 'lock-open',
    tone: tones.neutral,
    entries: [
      { name: 'metadata', icon: 'pricetag-outline' },
      { name: 'account', icon: 'person-outline' },
    ],
  },
] as const;

export function StoredDataCard(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <FactCard
      icon="server"
      title={t('account.hosting.storage.title')}
      summary={t('account.hosting.storage.summary')}
    >
      {SECTIONS.map(({ name, icon, tone, entries }) => (
        <View key={name} style={[styles.section, { backgroundColor: palette[tone.container] }]}>
          <View style={styles.row}>
            <Icon name={icon} size={18} color={tone.content} />
            <Text variant="label" weight="semibold" color={tone.content} style={styles.label}>
              {t(`account.hosting.storage.${name}`)}
            </Text>
          </View>
          {entries.map((entry) => (
            <View key={entry.name} style={styles.row}>
              <Icon name={entry.icon} size={18} color={tone.content} />
              <Text variant="label" style={styles.label}>
                {t(`account.hosting.storage.${entry.name}`)}
              </Text>
            </View>
          ))}
          <Text variant="caption" color={tone.content}>
            {t(`account.hosting.storage.${name}Details`)}
          </Text>
        </View>
      ))}
    </FactCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, padding: 14, borderRadius: radii.input, borderCurve: 'continuous' },
  row: { flexDirection: 'row', gap: 10 },
  label: { flex: 1 },
});
