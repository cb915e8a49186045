import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { revealFocusedField } from '@/device/focusedField';
import { TapSubject } from './Tappable';

// A row that arrives at the top, such as a new order, must come into view there.
const SHOW_ARRIVALS = { disabled: true };
// The library draws twice as far ahead in a browser, which delays the first frame.
const DRAWN_AHEAD = 250;

/** Any list that can outgrow the screen. */
export function List<Item>({
  renderItem,
  keyExtractor,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      drawDistance={DRAWN_AHEAD}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_ARRIVALS}
      onLayout={revealFocusedField}
      {...props}
      keyExtractor={keyExtractor}
      renderItem={(row) => (
        <TapSubject value={keyExtractor?.(row.item, row.index) ?? ''}>
          {renderItem?.(row)}
        </TapSubject>
      )}
    />
  );
}
