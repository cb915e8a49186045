import { isCooked, type KitchenChange, type OrderLine } from '@roq/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { optionsText } from '@/components/orders/OrderLines';
import { Column, Icon, Tappable, Text } from '@/components/ui';
import { space } from '@/theme';

interface KitchenLineProps {
  line: OrderLine;
  /** Those to this line that nobody here has seen. */
  changes: KitchenChange[];
  /** Left out while the line cannot be ticked. */
  onToggle?: () => void;
}

export function KitchenLine({ line, changes, onToggle }: KitchenLineProps): ReactElement {
  const { qty, name, note, state } = line;
  const cooked = isCooked(line);
  const wanted = state === 'waiting';
  const options = optionsText(line);
  const news = changes.map(({ kind, was }) => (kind === 'added' ? 'Added' : `Was ${was}`));
  return (
    <Tappable
      role="checkbox"
      aria-checked={cooked}
      meaning={[line.lineNo, state, qty, options, note].join()}
      disabled={!onToggle}
      disabledStyle={styles.readable}
      onPress={onToggle}
      style={styles.line}
    >
      <Text variant="numberStrong" tone={wanted ? 'accent' : 'quiet'} style={styles.large}>
        {qty}
      </Text>
      <Column grow gap="none">
        <Text variant="strong" tone={wanted ? 'text' : 'quiet'} style={styles.large}>
          {name}
        </Text>
        {options ? (
          <Text tone={wanted ? 'text' : 'quiet'} style={styles.words}>
            {options}
          </Text>
        ) : null}
        {note ? (
          <Text variant="strong" tone="late" style={styles.words}>
            {note}
          </Text>
        ) : null}
        {news.map((words, index) => (
          <Text key={index} variant="strong" tone="accent" style={styles.words}>
            {words}
          </Text>
        ))}
      </Column>
      {/* Its room is kept, so that a tick wraps no name and moves no line. */}
      <Column style={styles.tick}>{cooked && <Icon glyph={Check} tone="good" size={18} />}</Column>
    </Tappable>
  );
}

export function RemovedLine({ words }: { words: string }): ReactElement {
  return (
    <Text
      variant="strong"
      tone="late"
      aria-label={`Removed: ${words}`}
      style={[styles.large, styles.removed]}
    >
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  readable: { opacity: 1 },
  // Right-to-left words stay beside their quantity.
  large: { fontSize: 17, lineHeight: 22, textAlign: 'left' },
  words: { textAlign: 'left' },
  tick: { width: 18, marginLeft: -space.sm, marginRight: -space.xs, paddingTop: space.xxs },
  removed: { paddingVertical: space.sm, textDecorationLine: 'line-through' },
});
