import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';

import { MONOSPACE_FONT } from './InlineElements';
import { CopyButton } from '../CopyButton';

export function Heading({ depth, children }: { depth: number; children: ReactNode }): ReactElement {
  return (
    <Text
      selectable
      role="heading"
      variant={depth <= 2 ? 'heading' : 'body'}
      weight="bold"
      style={useStyles().heading}
    >
      {children}
    </Text>
  );
}

export function Blockquote({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().blockquote}>{children}</View>;
}

export function CodeBlock({
  code,
  language,
}: {
  code: string;
  language: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.codeBlock}>
      <View style={styles.codeHeader}>
        <Text
          variant="caption"
          weight="medium"
          color="mutedForeground"
          numberOfLines={1}
          style={styles.codeLanguage}
        >
          {language || t('chat.code')}
        </Text>
        <CopyButton label={t('chat.copyCode')} text={code} />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.codeContent}>
        <Text selectable variant="caption" style={styles.code}>
          {code}
        </Text>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  heading: { marginTop: 4 },
  blockquote: { gap: 8, paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: palette.border },
  codeBlock: {
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: palette.controlFill,
  },
  codeHeader: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 2 },
  codeLanguage: { flex: 1 },
  codeContent: { paddingHorizontal: 14, paddingBottom: 14 },
  code: { fontFamily: MONOSPACE_FONT, lineHeight: 20 },
}));
