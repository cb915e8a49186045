import { countOf, stopwatchText } from '@roq/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/time';
import { Icon, Row, Tappable, Text, useSteady } from '@/components/ui';
import { makeStyles, radius, size, space, useWidthClass } from '@/theme';
import { showOrder } from './showOrder';
import { useAlarm } from './useAlarm';

/** The bar stands above every screen, and must leave room for it. */
const BAR_SCALE = 1.25;

function OldestAge({ since }: { since: string }): ReactElement {
  return (
    <Text variant="numberSmall" tone="onAccent" maxFontSizeMultiplier={BAR_SCALE}>
      {`oldest ${stopwatchText(useNow() - Date.parse(since))}`}
    </Text>
  );
}

/** Rings, above every screen, for as long as an order is new. */
export function AlarmBar(): ReactElement | null {
  const styles = useStyles();
  const wide = useWidthClass() !== 'compact';
  const { waiting, ringing, quiet } = useAlarm();
  const [oldest] = waiting;
  // Its coming and going moves the whole screen, so that waits for a busy finger to leave.
  if (!useSteady(oldest !== undefined)) return null;

  if (!oldest) {
    return (
      <Row style={[styles.bar, styles.done]}>
        <Icon glyph={Check} tone="good" />
        <Text variant="strong">No new orders</Text>
      </Row>
    );
  }

  const count = countOf(waiting.length, 'new order');
  return (
    <Row role="region" aria-label="Alarm" testID="alarm" gap="xs" style={styles.bar}>
      <Tappable onPress={() => showOrder(oldest, wide)} style={styles.lead}>
        <Icon glyph={ringing ? BellRing : BellOff} tone="onAccent" />
        <View style={styles.words}>
          <Text
            aria-live="assertive"
            variant="strong"
            tone="onAccent"
            maxFontSizeMultiplier={BAR_SCALE}
          >
            {count}
          </Text>
          <OldestAge since={oldest.createdAt} />
        </View>
        <Text variant="strong" tone="onAccent" maxFontSizeMultiplier={BAR_SCALE}>
          View
        </Text>
      </Tappable>
      <Tappable disabled={!ringing} onPress={quiet} style={styles.quiet}>
        <Text variant="label" tone="onAccent" maxFontSizeMultiplier={BAR_SCALE} style={styles.pill}>
          {wide ? 'Quiet for a minute' : 'Quiet for\na minute'}
        </Text>
      </Tappable>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { minHeight: size.control, paddingHorizontal: space.lg, backgroundColor: colors.accentFill },
  done: { backgroundColor: colors.card },
  lead: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  quiet: { justifyContent: 'center', marginLeft: space.sm },
  pill: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    lineHeight: 16,
    textAlign: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.onAccent,
  },
}));
