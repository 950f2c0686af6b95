import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PlainInput } from '@/components/ui/TextField';
import { MAX_BAR_FONT_SCALE, radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';

export const CODE_LENGTH = 6;

interface OneTimeCodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
}

/** One invisible input covers the cells, so that paste and autofill deliver the whole code. */
export function OneTimeCodeInput({
  value,
  isInvalid,
  onChange,
  onComplete,
}: OneTimeCodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const handleChangeText = (text: string): void => {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  };

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === CODE_LENGTH / 2 && styles.groupStart,
              isInvalid && styles.invalidCell,
              isFocused && index === value.length && styles.activeCell,
            ]}
          >
            <Text weight="semibold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.digit}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <PlainInput
        autoFocus
        label={t('account.signIn.oneTimeCode.label')}
        value={value}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: palette.controlFill,
  },
  groupStart: { marginLeft: 10 },
  invalidCell: { borderColor: palette.warning },
  activeCell: { borderColor: palette.foreground },
  digit: { fontSize: 24, lineHeight: 30 },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
