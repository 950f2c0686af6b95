import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { fileTypeColors } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import type { DriveItem } from '@/lib/drive/items';
import { getProcessingLabel, type ItemWarning } from '@/lib/drive/itemStatus';

export function StarIndicator({ size = 17 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('drive.starredItem')}>
      <Icon name="star" size={size} tint={fileTypeColors.folder} />
    </View>
  );
}

export function HubBadge({ item }: { item: DriveItem }): ReactElement | null {
  const { t } = useTranslation();
  return item.kind === 'folder' && item.isHub ? (
    <Badge icon="library" label={t('drive.hub')} />
  ) : null;
}

export function ItemIndicators({ item }: { item: DriveItem }): ReactElement {
  return (
    <>
      {getProcessingLabel(item) !== null && <Spinner />}
      <HubBadge item={item} />
      {item.starred && <StarIndicator />}
    </>
  );
}

export function WarningLine({ warning }: { warning: ItemWarning }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.warning}>
      <Icon name={warning.icon} size={13} color="warning" />
      <Text variant="caption" color="warning" numberOfLines={2} style={styles.warningLabel}>
        {warning.label}
      </Text>
    </View>
  );
}

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.checkMark, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  warning: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  warningLabel: { flexShrink: 1 },
  checkMark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: palette.mutedForeground,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
