import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics } from '@/device/haptics';
import { fonts, makeStyles, radius, space, useLargeText } from '@/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useOptionStyles } from './useOptionStyles';

export interface Segment<T> {
  value: T;
  label: string;
  count?: number;
  /** How many of them are new. It is flagged in amber, also while another segment shows. */
  waiting?: number;
}

interface SegmentsProps<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Segment<T>[];
  value: T | null;
  onChange: (value: T) => void;
  /** Words alone, for a second level under the boxed one. */
  plain?: boolean;
  /** Fits four on a narrow phone. */
  tight?: boolean;
}

/** One of a few views. It is a bar, so large text stops early and puts each count under its word. */
export function Segments<T extends string | number>({
  label,
  options,
  value,
  onChange,
  plain,
  tight,
}: SegmentsProps<T>): ReactElement {
  const styles = useStyles();
  const look = useOptionStyles();
  const stacked = useLargeText();
  const largest = plain ? 1.2 : 1.4;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.group, plain && styles.plainGroup, tight && styles.tightGroup]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const plainTone = selected ? 'accent' : 'quiet';
        const name = [option.label, option.count].join(' ').trim();
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            aria-label={option.waiting ? `${name}, ${option.waiting} new` : name}
            onPress={() => {
              haptics.tap();
              onChange(option.value);
            }}
            style={[
              look.option,
              !plain && [look.box, look.share, stacked && styles.stacked, selected && look.chosen],
              tight && styles.tight,
            ]}
          >
            <Text
              variant={plain && !selected ? 'body' : 'strong'}
              tone={plain ? plainTone : 'text'}
              style={tight && styles.tightLabel}
              maxFontSizeMultiplier={largest}
            >
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="numberSmall" tone="accent" maxFontSizeMultiplier={largest}>
                {option.count}
              </Text>
            )}
            {option.waiting ? (
              <Text
                variant="eyebrow"
                tone="onAccent"
                maxFontSizeMultiplier={1.2}
                style={styles.flag}
              >
                {`${option.waiting} new`}
              </Text>
            ) : null}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  plainGroup: { columnGap: space.lg, rowGap: 0 },
  tightGroup: { gap: space.xs },
  tight: { columnGap: space.xs, paddingHorizontal: space.xxs },
  tightLabel: { fontSize: 14 },
  stacked: { flexDirection: 'column', gap: 0, paddingTop: space.sm, paddingBottom: space.xs },
  flag: {
    position: 'absolute',
    top: -space.sm,
    right: space.sm,
    paddingHorizontal: 6,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.accentFill,
    fontFamily: fonts.monoBold,
    letterSpacing: 0.3,
  },
}));
