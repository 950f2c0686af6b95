import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, typography } from '@/constants/theme';
import { createStyles, usePalette } from '@/hooks/theme';

import { useControlFill } from './controlFill';
import { Icon } from './Icon';
import { Text } from './Text';

export interface PlainInputProps extends TextInputProps {
  /** The accessibility label. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. */
export function PlainInput({ label, style, ...props }: PlainInputProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.mutedForeground}
      // Android draws the selection in exactly this colour, so it needs transparency there.
      selectionColor={Platform.OS === 'android' ? `${palette.accent}55` : palette.accent}
      selectionHandleColor={palette.accent}
      cursorColor={palette.accent}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, style]}
    />
  );
}

interface TextFieldProps extends Omit<PlainInputProps, 'onFocus' | 'onBlur'> {
  icon?: IconName;
  errorMessage?: string | null;
  /** A control at the end of the field, such as a button that reveals a password. */
  accessory?: ReactNode;
}

export function TextField({
  icon,
  errorMessage,
  accessory,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useControlFill();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="caption" color="mutedForeground" aria-hidden style={styles.label}>
        {props.label}
      </Text>
      <View
        style={[
          styles.frame,
          { backgroundColor },
          isFocused && styles.focusedFrame,
          Boolean(errorMessage) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="mutedForeground" />}
        <PlainInput
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.framedInput, style]}
        />
        {accessory}
      </View>
      {errorMessage ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="warning" size={17} color="warning" />
          <Text variant="label" color="warning" style={styles.errorText}>
            {errorMessage}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: palette.foreground,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  field: { gap: 6 },
  label: { paddingHorizontal: 4 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 15,
    paddingRight: 4,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  focusedFrame: { borderColor: palette.mutedForeground },
  invalidFrame: { borderColor: palette.warning },
  framedInput: { flex: 1, minHeight: 50, paddingRight: 8 },
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: 4 },
  errorText: { flex: 1 },
}));
