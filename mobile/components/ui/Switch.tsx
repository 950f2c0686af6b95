import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/hooks/services';
import { usePalette } from '@/hooks/theme';

interface SwitchProps {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function Switch({ label, value, isDisabled, onValueChange }: SwitchProps): ReactElement {
  const palette = usePalette();
  const { SystemSwitch } = useServices();
  return (
    <SystemSwitch
      aria-label={label}
      value={value}
      disabled={isDisabled}
      onValueChange={onValueChange}
      trackColor={{
        false: palette.border,
        true: Platform.OS === 'android' ? `${palette.accent}66` : palette.accent,
      }}
      thumbColor={Platform.select({ android: value ? palette.accent : palette.mutedForeground })}
    />
  );
}
