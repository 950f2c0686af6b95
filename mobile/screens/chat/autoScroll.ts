import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, ScrollViewProps } from 'react-native';

const RESUME_DISTANCE = 32;
const FAR_DISTANCE = 160;

interface AutoScroll {
  scrollProps: Pick<
    ScrollViewProps,
    'scrollEventThrottle' | 'onScroll' | 'onLayout' | 'onContentSizeChange'
  >;
  isFarFromEnd: boolean;
  pauseAutoScroll: () => void;
  resumeAutoScroll: () => void;
}

function computeLastItemOffset<Item>(list: FlashListRef<Item>): number {
  const lastIndex = (list.props.data?.length ?? 0) - 1;
  return list.getFirstItemOffset() + (list.getLayout(lastIndex)?.y ?? 0);
}

/**
 * Keeps the end of the list visible while its content or size changes, until the user scrolls up.
 * Unless `isStreaming`, it stops at the top of the last item, so that an answer's source cards do not
 * push its text off the screen.
 */
export function useAutoScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  isStreaming: boolean,
): AutoScroll {
  const isActive = useRef(true);
  const viewport = useRef({ offset: 0, height: 0, contentHeight: 0 });
  const measuredContentHeight = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const scrollToEnd = useCallback(
    () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    [listRef],
  );
  const pauseAutoScroll = useCallback(() => {
    isActive.current = false;
  }, []);
  const resumeAutoScroll = useCallback(() => {
    isActive.current = true;
    scrollToEnd();
  }, [scrollToEnd]);

  function followContent(): void {
    const list = listRef.current;
    if (!list || !isActive.current) return;
    const { offset, height } = viewport.current;
    const lastItemOffset = computeLastItemOffset(list);
    if (isStreaming || measuredContentHeight.current - lastItemOffset <= height) scrollToEnd();
    else if (offset < lastItemOffset)
      list.scrollToOffset({ offset: lastItemOffset, animated: false });
  }

  /** A user who has scrolled to the end of a long answer stays there when the keyboard opens. */
  function handleResize(newHeight: number): void {
    const { offset, height } = viewport.current;
    const wasAtEnd = measuredContentHeight.current - height - offset < RESUME_DISTANCE;
    const isInLastItem = listRef.current && offset > computeLastItemOffset(listRef.current);
    viewport.current.height = newHeight;
    if (isActive.current && wasAtEnd && isInLastItem) scrollToEnd();
    else followContent();
  }

  function updateDistance(contentHeight: number): void {
    const { offset, height } = viewport.current;
    setIsFarFromEnd(!isActive.current && contentHeight - height - offset > FAR_DISTANCE);
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distance = Math.floor(contentSize.height - layoutMeasurement.height - contentOffset.y);
    // The list itself reduces the offset when a reload drops the oldest messages.
    const isScrollingUp =
      contentOffset.y < viewport.current.offset &&
      contentSize.height >= viewport.current.contentHeight;
    if (isScrollingUp && distance > 0) isActive.current = false;
    else if (distance < RESUME_DISTANCE) isActive.current = true;
    viewport.current = {
      offset: contentOffset.y,
      height: layoutMeasurement.height,
      contentHeight: contentSize.height,
    };
    updateDistance(contentSize.height);
  }

  const scrollProps: AutoScroll['scrollProps'] = {
    scrollEventThrottle: 16,
    onScroll: (event) => handleScroll(event.nativeEvent),
    onLayout: (event) => handleResize(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => {
      measuredContentHeight.current = height;
      followContent();
      updateDistance(height);
    },
  };
  return { scrollProps, isFarFromEnd, pauseAutoScroll, resumeAutoScroll };
}
