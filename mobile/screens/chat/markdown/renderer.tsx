import { decode as decodeEntities } from 'html-entities';
import { Fragment, type ReactNode } from 'react';
import { Text as Span, StyleSheet } from 'react-native';
import type { RendererInterface } from 'react-native-marked';

import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { fontWeights } from '@/constants/theme';

import { Blockquote, CodeBlock, Heading } from './BlockElements';
import { CodeSpan, ImageLabel, Link, TextWithMarkers } from './InlineElements';
import { List } from './List';
import { Table } from './Table';

const LINE_BREAK_TAG_PATTERN = /^<br\s*\/?>$/i;

/** Keys by index, so that a block which is still streaming keeps its native views. */
export function renderChildren(children: string | ReactNode[]): ReactNode {
  if (typeof children === 'string') {
    // The strict scope requires a semicolon, so `&copy=1` in a URL stays as it is.
    return <TextWithMarkers>{decodeEntities(children, { scope: 'strict' })}</TextWithMarkers>;
  }
  return children.map((child, index) => <Fragment key={index}>{child}</Fragment>);
}

/**
 * Inherits nothing from the library's renderer, which loads images and opens links. A document can
 * instruct the model to put its content into such a URL.
 */
export const markdownRenderer: RendererInterface = {
  paragraph: renderChildren,
  listItem: renderChildren,
  // An array is the whole content of a paragraph or list item, and a string is one run within it.
  text: (text) =>
    typeof text === 'string' ? (
      <Span>{renderChildren(text)}</Span>
    ) : (
      <Text selectable>{renderChildren(text)}</Text>
    ),
  heading: (text, _style, depth = 1) => <Heading depth={depth}>{renderChildren(text)}</Heading>,
  blockquote: (children) => <Blockquote>{renderChildren(children)}</Blockquote>,
  code: (text, language) => <CodeBlock code={text} language={language} />,
  hr: () => <Separator />,
  list: (isOrdered, items, _listStyle, _textStyle, startNumber = 1) => (
    <List items={items} startNumber={isOrdered ? startNumber : null} />
  ),
  table: (header, rows) => (
    <Table rows={[header, ...rows].map((cells) => cells.map(renderChildren))} />
  ),
  strong: (children) => <Span style={styles.strong}>{renderChildren(children)}</Span>,
  em: (children) => <Span style={styles.emphasis}>{renderChildren(children)}</Span>,
  del: (children) => <Span style={styles.deletion}>{renderChildren(children)}</Span>,
  codespan: (text) => <CodeSpan>{text}</CodeSpan>,
  escape: (text) => text,
  br: () => '\n',
  html: (text) => <Text>{LINE_BREAK_TAG_PATTERN.test(String(text)) ? '\n' : text}</Text>,
  link: (children, url) => <Link url={url}>{renderChildren(children)}</Link>,
  image: (_url, description) => <ImageLabel>{description}</ImageLabel>,
  linkImage: (_url, _imageUrl, description) => <ImageLabel>{description}</ImageLabel>,
};

const styles = StyleSheet.create({
  strong: { fontWeight: fontWeights.semibold },
  emphasis: { fontStyle: 'italic' },
  deletion: { textDecorationLine: 'line-through' },
});
