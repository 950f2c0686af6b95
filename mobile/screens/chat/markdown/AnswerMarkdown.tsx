import { memo, type ReactNode, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMarkdown } from 'react-native-marked';

import { BlockSplitter } from '@/lib/chat/markdownBlocks';
import type { Citation } from '@/lib/chat/types';

import { CitationsContext } from './InlineElements';
import { markdownRenderer, renderChildren } from './renderer';

const MarkdownBlock = memo(function MarkdownBlock({ source }: { source: string }): ReactNode {
  return renderChildren(useMarkdown(source, { renderer: markdownRenderer }));
});

interface AnswerMarkdownProps {
  text: string;
  citations: Citation[];
  isStreaming: boolean;
}

export function AnswerMarkdown({
  text,
  citations,
  isStreaming,
}: AnswerMarkdownProps): ReactElement {
  const [splitter] = useState(() => new BlockSplitter());
  return (
    <CitationsContext value={isStreaming ? null : citations}>
      <View style={styles.blocks}>
        {splitter.splitBlocks(text, isStreaming).map((source, index) => (
          <MarkdownBlock key={index} source={source} />
        ))}
      </View>
    </CitationsContext>
  );
}

const styles = StyleSheet.create({ blocks: { gap: 10 } });
