import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList throws if a layout event arrives for an index that no longer exists, so only a mounted
 * cell's current handler gets one.
 */
function ListCell({
  ref,
  style,
  onLayout,
  children,
}: ViewProps & { ref?: Ref<View> }): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

export interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList whose rows can be inserted, reordered and removed at any time. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      // Otherwise the list follows a row that moves, and hides a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
