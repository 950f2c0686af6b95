import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER } from '@/constants/theme';
import { clampValue } from '@/lib/numbers';
import type { ScanPage } from '@/lib/scan/pages';
import type { Size } from '@/lib/services/scan/types';

import { PageImage } from '../PageImage';

export interface PageSelectionProps {
  pages: ScanPage[];
  selectedIndex: number;
  onSelect: (pageIndex: number) => void;
}

export function PageCarousel({
  pages,
  selectedIndex,
  onSelect,
  size,
}: PageSelectionProps & { size: Size }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const visibleIndex = useRef(selectedIndex);
  const bounds = { width: size.width - 2 * GUTTER, height: size.height - GUTTER };

  const scrollToSelection = useCallback(
    () => scrollView.current?.scrollTo({ x: selectedIndex * size.width, animated: false }),
    [selectedIndex, size.width],
  );
  useEffect(() => {
    if (visibleIndex.current === selectedIndex) return;
    visibleIndex.current = selectedIndex;
    scrollToSelection();
  }, [selectedIndex, scrollToSelection]);

  const handleScroll = (offset: number): void => {
    // A throttled event can arrive after unmounting, when the next step already edits the selection.
    if (!scrollView.current) return;
    const index = clampValue(Math.round(offset / size.width), 0, pages.length - 1);
    if (index === visibleIndex.current) return;
    visibleIndex.current = index;
    onSelect(index);
  };

  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={scrollToSelection}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      style={size}
    >
      {pages.map((page, index) => (
        // Index keys keep the scroll offset in place when pages are reordered.
        <View key={index} testID="carousel-page" style={[styles.item, size]}>
          {Math.abs(index - selectedIndex) <= 1 && <PageImage page={page} bounds={bounds} />}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'center', justifyContent: 'center' } });
