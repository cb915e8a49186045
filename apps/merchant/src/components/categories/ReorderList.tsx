import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '@/api/useAction';
import { CardRow, Column, IconButton, List, listPadding, Row } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { useOffline } from '@/state/connection';
import { space, useLargeText } from '@/theme';
import { inSequence, moved } from './sequence';

/** Up to this length a few steps reach the top, and names can use the room of that button. */
const SHORT_LIST = 6;

interface ReorderListProps<T> {
  records: T[];
  reorder: Action<string[], unknown>;
  children: (record: T) => ReactNode;
}

/** Each move shows at once and is saved at once. Buttons, unlike a drag, work for everyone. */
export function ReorderList<T extends { id: string; name: string }>({
  records,
  reorder,
  children,
}: ReorderListProps<T>): ReactElement {
  const offline = useOffline();
  const stacked = useLargeText();
  const shown = reorder.sending ? inSequence(records, reorder.sending) : records;
  const lastIndex = shown.length - 1;

  function move(from: number, to: number): void {
    haptics.tap();
    void reorder.run(moved(shown, from, to).map(({ id }) => id));
  }

  return (
    <List
      data={shown}
      keyExtractor={({ id }) => id}
      contentContainerStyle={listPadding}
      renderItem={({ item, index }) => (
        <CardRow first={index === 0} last={index === lastIndex}>
          <Row wrap gap="none" justify="flex-end" style={styles.row}>
            <Column grow alone={stacked}>
              {children(item)}
            </Column>
            {[
              { icon: ArrowUpToLine, way: 'to the top', to: 0 },
              { icon: ArrowUp, way: 'up', to: Math.max(index - 1, 0) },
              { icon: ArrowDown, way: 'down', to: Math.min(index + 1, lastIndex) },
            ]
              .slice(shown.length > SHORT_LIST ? 0 : 1)
              .map(({ icon, way, to }) => (
                <IconButton
                  key={way}
                  plain
                  icon={icon}
                  label={`Move ${item.name} ${way}`}
                  disabled={offline || to === index}
                  onPress={() => move(index, to)}
                />
              ))}
          </Row>
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingRight: space.xs } });
