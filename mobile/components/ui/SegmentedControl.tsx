import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE, radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          hitSlop={{ top: 3, bottom: 3 }}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selectedSegment]}
        >
          <Text
            variant="label"
            weight="medium"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: palette.border,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: palette.selectedSegment },
}));
