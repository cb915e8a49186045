import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMoney } from '@/api/store';
import { Row, Text } from '@/components/ui';
import { makeStyles, MONO_ADVANCE, space } from '@/theme';
import { labelStep, shortAmount, type Bar } from './bars';

const LABEL_SIZE = 11;
const LABEL_SCALE = 1.3;
const LABEL_BOX = 72;
const AMOUNT_CHARACTERS = 4;

interface BarChartProps {
  bars: Bar[];
  height?: number;
}

/** Where amounts would collide only the highest bar keeps its own, which gives the scale. */
export function BarChart({ bars, height = 120 }: BarChartProps): ReactElement {
  const { currency, money } = useMoney();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const characterWidth = LABEL_SIZE * MONO_ADVANCE * Math.min(fontScale, LABEL_SCALE);
  const slot = width / bars.length;
  const tickStep = labelStep(
    slot,
    Math.max(...bars.map(({ tick }) => tick.length)),
    characterWidth,
  );
  const roomForAmounts = labelStep(slot, AMOUNT_CHARACTERS, characterWidth) === 1;
  const highest = Math.max(...bars.map((bar) => bar.totalCents));
  const peak = bars.find((bar) => bar.totalCents === highest);

  const label = (words: string | false, tone: 'text' | 'quiet'): ReactElement => (
    <Text
      variant="numberSmall"
      tone={tone}
      align="center"
      maxFontSizeMultiplier={LABEL_SCALE}
      style={styles.label}
    >
      {words || ' '}
    </Text>
  );

  return (
    <Row gap="none" align="flex-end" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {bars.map((bar, index) => (
        <View
          key={bar.name}
          accessible
          role="img"
          aria-label={`${bar.name}: ${money(bar.totalCents)}, ${bar.detail}`}
          style={styles.slot}
        >
          {label((roomForAmounts || bar === peak) && shortAmount(bar.totalCents, currency), 'text')}
          <View
            style={[
              styles.bar,
              bar.totalCents === 0 && styles.none,
              { height: 2 + (height * bar.totalCents) / (highest || 1) },
            ]}
          />
          {label(index % tickStep === Math.floor((tickStep - 1) / 2) && bar.tick, 'quiet')}
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  slot: { flex: 1, minWidth: 0, alignItems: 'center', gap: space.xxs },
  bar: {
    width: '72%',
    maxWidth: 56,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: colors.progress,
  },
  none: { backgroundColor: colors.hairline },
  label: { width: LABEL_BOX, maxWidth: LABEL_BOX, fontSize: LABEL_SIZE },
}));
