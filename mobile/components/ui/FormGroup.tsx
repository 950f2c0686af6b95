import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { DISABLED_OPACITY, FORM_ROW_HEIGHT, GUTTER } from '@/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Separator } from './Separator';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_INSET = 50;

export function FormCaption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="mutedForeground" style={styles.caption}>
      {children}
    </Text>
  );
}

interface FormGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function FormGroup({ title, footer, children }: FormGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && <FormCaption>{title}</FormCaption>}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={LABEL_INSET} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer && <FormCaption>{footer}</FormCaption>}
    </View>
  );
}

interface FormRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  /** Defaults to a chevron in a row with `onPress`. */
  trailingIcon?: IconName | null;
  /** A control at the end of the row. */
  accessory?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function FormRow({
  icon,
  label,
  description,
  value,
  accessory,
  isDisabled,
  onPress,
  trailingIcon = onPress && 'chevron-forward',
}: FormRowProps): ReactElement {
  const row = (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      <Icon name={icon} />
      <View style={styles.labels}>
        <Text numberOfLines={3}>{label}</Text>
        {description && (
          <Text variant="caption" color="mutedForeground">
            {description}
          </Text>
        )}
      </View>
      {value && (
        <Text color="mutedForeground" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {accessory && <View>{accessory}</View>}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="mutedForeground" />}
    </View>
  );
  if (!onPress) return row;
  return (
    <Touchable
      label={label}
      accessibilityValue={{ text: value }}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => void onPress()}
    >
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  caption: { paddingHorizontal: GUTTER },
  card: { padding: 0 },
  row: {
    minHeight: FORM_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
  },
  disabled: { opacity: DISABLED_OPACITY },
  labels: { flex: 1, paddingVertical: 10 },
  value: { maxWidth: '45%' },
});
