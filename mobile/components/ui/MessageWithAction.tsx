import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const VERTICAL_PADDING = 11;
const MIN_MESSAGE_WIDTH = 170;

interface MessageWithActionProps {
  action: { label: string; onPress: () => void } | undefined;
  actionColor: ColorName;
  children: ReactNode;
}

/** The content of a banner or toast. The action wraps below the message if the row is narrow. */
export function MessageWithAction({
  action,
  actionColor,
  children,
}: MessageWithActionProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.message, action && styles.messageBesideAction]}>{children}</View>
      {action && (
        <Touchable label={action.label} onPress={() => void action.onPress()} style={styles.action}>
          <Text variant="label" weight="bold" color={actionColor}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
    paddingVertical: VERTICAL_PADDING,
  },
  message: { flexShrink: 1 },
  messageBesideAction: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -VERTICAL_PADDING,
  },
});
