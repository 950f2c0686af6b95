import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { PixelRatio, ScrollView, StyleSheet, type TextStyle, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import { isNumericColumn } from '@/lib/chat/markdown';

const CELL_PADDING = 12;
const CHARACTER_WIDTH = 8.6;
const MIN_LINE_LENGTH = 4;
const MAX_LINE_LENGTH = 22;

function extractText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) =>
      isValidElement<PropsWithChildren>(child) ? extractText(child.props.children) : String(child),
    )
    .join('');
}

/** Flexbox cannot size a column across rows, so the width is estimated from the longest text. */
function computeColumnStyle(cells: ReactNode[]): TextStyle {
  const texts = cells.map(extractText);
  const longestLength = Math.max(MIN_LINE_LENGTH, ...texts.map((text) => text.length + 1));
  const textWidth =
    Math.min(longestLength, MAX_LINE_LENGTH) * CHARACTER_WIDTH * PixelRatio.getFontScale();
  const width = Math.ceil(textWidth) + 2 * CELL_PADDING;
  return isNumericColumn(texts.slice(1))
    ? { width, textAlign: 'right', fontVariant: ['tabular-nums'] }
    : { width };
}

/** The first of `rows` is the header. */
export function Table({ rows }: { rows: ReactNode[][] }): ReactElement {
  const styles = useStyles();
  const columnStyles = rows[0]?.map((_, columnIndex) =>
    computeColumnStyle(rows.map((row) => row[columnIndex])),
  );
  return (
    <View style={styles.frame}>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.growing}>
        <View style={styles.growing}>
          {rows.map((cells, rowIndex) => (
            <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.header]}>
              {cells.map((cell, columnIndex) => (
                <Text
                  key={columnIndex}
                  variant="label"
                  weight={rowIndex === 0 ? 'semibold' : 'regular'}
                  style={[styles.cell, columnStyles?.[columnIndex]]}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.border,
    overflow: 'hidden',
  },
  growing: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
  header: { borderTopWidth: 0, backgroundColor: palette.controlFill },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: 9 },
}));
