import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, ScrollView, StyleSheet, type TextStyle, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import { isNumericColumn } from '@/lib/chat/markdown';

import { extractText } from './extractText';

const CELL_PADDING = 10;
const CHARACTER_WIDTH = 8.6;
const MAX_LINE_LENGTH = 24;
const WRAPPED_LINE_SHARE = 0.6;

function findMaxLength(texts: string[]): number {
  return Math.max(1, ...texts.map((text) => text.length));
}

/**
 * Flexbox cannot size a column across rows, so the width is estimated from the texts. Phrases wrap
 * before the table has to scroll; words and numbers do not.
 */
function computeColumnStyle(cells: ReactNode[]): TextStyle {
  const texts = cells.map(extractText);
  const values = texts.slice(1);
  const isNumeric = isNumericColumn(values);
  const wordLength = findMaxLength(texts.flatMap((text) => text.split(' ')));
  const valueLength = findMaxLength(values) * (isNumeric ? 1 : WRAPPED_LINE_SHARE);
  const lineLength = Math.min(Math.max(wordLength, valueLength) + 1, MAX_LINE_LENGTH);
  const width =
    Math.ceil(lineLength * CHARACTER_WIDTH * PixelRatio.getFontScale()) + 2 * CELL_PADDING;
  const size = { width, flexGrow: findMaxLength(texts) };
  return isNumeric ? { ...size, textAlign: 'right', fontVariant: ['tabular-nums'] } : size;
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
    paddingHorizontal: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
  header: { borderTopWidth: 0, backgroundColor: palette.controlFill },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 9 },
}));
