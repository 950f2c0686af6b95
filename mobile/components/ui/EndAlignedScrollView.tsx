import { type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A horizontal scroll view that shows its end whenever its content or size changes. */
export function EndAlignedScrollView(props: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
    />
  );
}
