import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { GUTTER, MIN_TOUCH_SIZE } from '@/constants/theme';
import { formatNumber, joinDetails } from '@/lib/formatting';
import type { MenuAction } from '@/lib/services/system/types';

export interface UploadSection {
  title: string;
  uploadIds: string[];
  /** The header offers the first action that is enabled. */
  actions: MenuAction[];
}

export function UploadSectionHeader({ title, uploadIds, actions }: UploadSection): ReactElement {
  const action = actions.find(({ isDisabled }) => !isDisabled);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" weight="medium" color="mutedForeground">
        {joinDetails(title, formatNumber(uploadIds.length))}
      </Text>
      {action && (
        <Button
          isCompact
          variant="plain"
          label={action.title}
          onPress={action.onSelect}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 8,
    paddingLeft: GUTTER,
  },
  action: { flexShrink: 1 },
});
