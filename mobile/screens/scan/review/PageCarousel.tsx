import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER } from '@/constants/theme';
import { clampValue } from '@/lib/scan/geometry';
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
  const list = useRef<FlatList<ScanPage>>(null);
  const [initialIndex] = useState(selectedIndex);
  const visibleIndex = useRef(selectedIndex);
  const bounds = { width: size.width - 2 * GUTTER, height: size.height - GUTTER };

  useEffect(() => {
    if (visibleIndex.current === selectedIndex) return;
    visibleIndex.current = selectedIndex;
    list.current?.scrollToIndex({ index: selectedIndex, animated: false });
  }, [selectedIndex]);

  const handleScroll = (offset: number): void => {
    const index = clampValue(Math.round(offset / size.width), 0, pages.length - 1);
    if (index === visibleIndex.current) return;
    visibleIndex.current = index;
    onSelect(index);
  };

  return (
    <FlatList
      ref={list}
      data={pages}
      // Index keys keep the scroll offset in place when pages are reordered.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => (
        <View style={[styles.item, size]}>
          <PageImage page={item} bounds={bounds} />
        </View>
      )}
      getItemLayout={(_, index) => ({ index, length: size.width, offset: index * size.width })}
      initialScrollIndex={Math.min(initialIndex, pages.length - 1)}
      initialNumToRender={1}
      windowSize={3}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      style={size}
    />
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'center', justifyContent: 'center' } });
