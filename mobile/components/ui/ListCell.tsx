import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList that can shrink. FlashList throws if a layout event
 * arrives for an index that no longer exists, so only a mounted cell's current handler gets one.
 */
export function ListCell({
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
