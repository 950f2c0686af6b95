import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text as Span, View } from 'react-native';

import { CITATION_NUMBER_SIZE, CitationNumber } from '@/components/CitationNumber';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { showDialog } from '@/hooks/dialogs';
import { createStyles } from '@/hooks/theme';
import { parseWebHost, splitMarkers } from '@/lib/chat/markdown';
import type { Citation } from '@/lib/chat/types';

import { removeCheckbox } from './tasks';
import { useOpenCitation } from '../sources';

const CAP_HEIGHT = 12;
// Prevents a line break in front of a marker that follows a word or another marker directly.
const WORD_JOINER = '\u2060';
export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Null while the answer streams: its citations arrive after the text. */
export const CitationsContext = createContext<Citation[] | null>(null);

function CitationMarker({ number }: { number: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openCitation = useOpenCitation();
  const citations = use(CitationsContext);
  const citation = citations?.find((candidate) => candidate.number === number);
  if (citations && !citation) return `[${number}]`;
  return (
    <Span testID="citation-marker">
      {WORD_JOINER}
      <View style={styles.markerAnchor}>
        <Touchable
          label={t('chat.source', { number })}
          disabled={!citation}
          hitSlop={(MIN_TOUCH_SIZE - CITATION_NUMBER_SIZE) / 2}
          onPress={() => citation && openCitation(citation)}
          style={styles.marker}
        >
          <CitationNumber number={number} />
        </Touchable>
      </View>
    </Span>
  );
}

export function TextWithMarkers({ children }: { children: string }): ReactNode {
  return splitMarkers(removeCheckbox(children)).map((part, index) =>
    typeof part === 'string' ? part : <CitationMarker key={index} number={part} />,
  );
}

/** A URL that is not one of the answer's sources opens only after the user has seen it in full. */
export function Link({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const citation = use(CitationsContext)?.find((candidate) => candidate.url === url);
  const host = parseWebHost(url);
  if (!host) return children;

  const openLink = async (): Promise<void> => {
    const dialog = {
      title: t('chat.openLinkTitle', { host }),
      message: url,
      confirmLabel: t('chat.openLink'),
    };
    if (citation || (await showDialog(dialog)))
      navigation.navigate('WebPage', { url, title: citation?.title ?? host });
  };
  return (
    <Span role="link" onPress={() => void openLink()} style={styles.link}>
      {children}
    </Span>
  );
}

/** Replaces an image, which is never loaded. */
export function ImageLabel({ children }: { children: string | undefined }): ReactElement {
  const { t } = useTranslation();
  return <Text color="mutedForeground">{`[${children || t('chat.image')}]`}</Text>;
}

export function CodeSpan({ children }: { children: string }): ReactElement {
  return <Span style={useStyles().code}>{children}</Span>;
}

const useStyles = createStyles((palette) => ({
  // The bottom of an inline view is on the baseline. The marker overflows this one, so that it is
  // centred on the text and does not increase the line height.
  markerAnchor: { width: CITATION_NUMBER_SIZE + 1, height: CAP_HEIGHT },
  marker: {
    position: 'absolute',
    top: (CAP_HEIGHT - CITATION_NUMBER_SIZE) / 2,
    borderRadius: CITATION_NUMBER_SIZE / 2,
  },
  link: { color: palette.accent, textDecorationLine: 'underline' },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 14, backgroundColor: palette.controlFill },
}));
