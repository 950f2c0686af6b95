import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text, type TextProps } from './Text';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="header"
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

export function CloseButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="header"
      icon="close"
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** The row that every header is built on. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

interface HeaderTitleProps extends Pick<TextProps, 'variant' | 'weight' | 'align'> {
  title: string;
  subtitle?: string;
}

function HeaderTitle({ title, subtitle, align, ...titleProps }: HeaderTitleProps): ReactElement {
  const lineProps = { align, numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <View style={styles.title}>
      <Text role="heading" {...lineProps} {...titleProps}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="mutedForeground" {...lineProps}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** The buttons at the end of the bar. */
  children?: ReactNode;
}

export function LargeHeader({
  title,
  children,
}: Pick<HeaderProps, 'title' | 'children'>): ReactElement {
  return (
    <HeaderBar>
      <HeaderTitle title={title} variant="title" />
      {children}
    </HeaderBar>
  );
}

/** A centred title between a back button and at most one other button. */
export function CompactHeader({
  title,
  subtitle,
  leading = <BackButton />,
  children,
}: HeaderProps): ReactElement {
  return (
    <HeaderBar>
      {leading}
      <HeaderTitle title={title} subtitle={subtitle} weight="semibold" align="center" />
      <View style={styles.trailingSlot}>{children}</View>
    </HeaderBar>
  );
}

export function SheetHeader({ title, subtitle, leading, children }: HeaderProps): ReactElement {
  return (
    <View style={[styles.bar, styles.sheetBar]}>
      {leading}
      <HeaderTitle title={title} subtitle={subtitle} variant="heading" />
      {children}
      <CloseButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  sheetBar: { gap: 12, paddingTop: 20 },
  title: { flex: 1 },
  trailingSlot: { minWidth: MIN_TOUCH_SIZE },
});
