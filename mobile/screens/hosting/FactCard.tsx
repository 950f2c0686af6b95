import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';

interface FactCardProps {
  icon: IconName;
  title: string;
  summary: string;
  details?: string;
  footnote?: string;
  children?: ReactNode;
}

export function FactCard({
  icon,
  title,
  summary,
  details,
  footnote,
  children,
}: FactCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.titles}>
          <Text role="heading" variant="caption" color="mutedForeground">
            {title}
          </Text>
          <Text weight="semibold">{summary}</Text>
        </View>
      </View>
      {details && <Text variant="label">{details}</Text>}
      {children}
      {footnote && (
        <>
          <Separator />
          <Text variant="caption" color="mutedForeground">
            {footnote}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', gap: 12 },
  titles: { flex: 1, justifyContent: 'center' },
});
