import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { revealFocusedField } from '@/device/focusedField';
import { TapSubject } from './Tappable';

// A row that arrives at the top, such as a new order, must come into view there.
const SHOW_ARRIVALS = { disabled: true };
// After the first frame, which holds only the rows in sight. A browser's default is twice as far.
const DRAWN_AHEAD = 250;

// Left alone, it draws two rows at a time, and lays the screen out after each pair.
const ALL_IN_SIGHT = { initialDrawBatchSize: 16 };

const RowCount = createContext({ current: 0 });

/** The library throws when a row reports its size after leaving: Shopify/flash-list 2291. */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }): ReactElement {
  const rowCount = use(RowCount);
  return <View {...view} onLayout={(event) => index < rowCount.current && onLayout?.(event)} />;
}

/** Any list that can outgrow the screen. */
export function List<Item>({
  renderItem,
  keyExtractor,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  const count = props.data?.length ?? 0;
  const drawDistance = useDeferredValue(DRAWN_AHEAD, 0);
  const rowCount = useRef(count);
  useLayoutEffect(() => {
    rowCount.current = count;
  }, [count]);
  return (
    <RowCount value={rowCount}>
      <FlashList
        CellRendererComponent={Cell}
        drawDistance={drawDistance}
        overrideProps={ALL_IN_SIGHT}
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
    </RowCount>
  );
}
