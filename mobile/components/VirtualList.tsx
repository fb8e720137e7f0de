import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A layout event can arrive after its row was removed or recycled, and FlashList throws on the
 * stale index. The event therefore goes to the cell's current handler, or nowhere.
 */
function ListCell({ onLayout, ...props }: ViewProps) {
  const layoutHandler = useRef(onLayout);
  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => void (layoutHandler.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => layoutHandler.current?.(event)} />;
}

/** Every long list. A new first row is shown, instead of being inserted above the viewport. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
