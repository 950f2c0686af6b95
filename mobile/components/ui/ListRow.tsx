import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, ROW_HEIGHT, TILE_SIZE } from '@/constants/theme';
import { useServices } from '@/hooks/services';
import { playLightHaptic } from '@/lib/haptics';
import type { MenuAction } from '@/lib/services/system/types';

import { Separator } from './Separator';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TILE_GAP = 12;
// Shorter than the delay of the native menus, so that opening one never counts as a press.
export const LONG_PRESS_DELAY_MILLISECONDS = 350;

interface ListRowProps {
  /** A tile or thumbnail of `TILE_SIZE`. */
  leading: ReactNode;
  title: string;
  /** `middle` keeps the extension of a file name visible. */
  ellipsizeMode?: 'middle' | 'tail';
  subtitle?: string;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  /** Badges and icons inside the pressable area. */
  indicators?: ReactNode;
  /** Says to screen readers what `indicators` and `children` show. */
  stateLabel?: string;
  /** Buttons beside the pressable area. */
  controls?: ReactNode;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  longPressActions?: MenuAction[];
  onPress?: () => void;
}

export function ListRow({
  leading,
  title,
  ellipsizeMode = 'middle',
  subtitle,
  children,
  indicators,
  stateLabel,
  controls,
  isChecked,
  longPressActions,
  onPress,
}: ListRowProps): ReactElement {
  const { Menu } = useServices();
  const content = (
    <View style={[styles.content, !controls && styles.contentWithoutControls]}>
      {leading}
      <View style={styles.flexible}>
        <Text weight="medium" numberOfLines={1} ellipsizeMode={ellipsizeMode}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="mutedForeground" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {indicators}
    </View>
  );
  const pressableContent = onPress ? (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      accessibilityValue={{ text: stateLabel }}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => void onPress()}
      onLongPress={longPressActions && playLightHaptic}
      delayLongPress={LONG_PRESS_DELAY_MILLISECONDS}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.flexible}>
          {longPressActions ? (
            <Menu trigger="longPress" actions={longPressActions}>
              {pressableContent}
            </Menu>
          ) : (
            pressableContent
          )}
        </View>
        {controls}
      </View>
      <Separator inset={GUTTER + TILE_SIZE + TILE_GAP} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  flexible: { flex: 1 },
  content: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: TILE_GAP,
    paddingLeft: GUTTER,
    paddingVertical: 10,
  },
  contentWithoutControls: { paddingRight: 12 },
});
