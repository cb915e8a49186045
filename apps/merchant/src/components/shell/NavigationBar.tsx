import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, Tappable, Text } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { makeStyles, radius, size, space } from '@/theme';
import { railStops, tabs, type Destination } from './destinations';
import { useWaitingCounts } from './useWaitingCounts';

function Stops({ destinations }: { destinations: readonly Destination[] }): ReactElement[] {
  const styles = useStyles();
  const section = `/${usePathname().split('/')[1]}`;
  const waiting = useWaitingCounts();
  return destinations.map(({ href, label, icon }) => {
    const selected = href === section;
    const tone = selected ? 'accent' : 'quiet';
    const { count, meaning } = waiting[href] ?? { count: 0 };
    return (
      <Tappable
        key={href}
        role="tab"
        testID={`tab-${label.toLowerCase()}`}
        aria-selected={selected}
        aria-label={count > 0 ? `${label}, ${count} ${meaning}` : label}
        onPress={() => goToTab(href)}
        style={[styles.stop, selected && styles.selected]}
      >
        <Text
          variant={selected ? 'label' : 'caption'}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </Text>
        <View>
          <Icon glyph={icon} tone={tone} size={22} />
          <View style={styles.badge}>
            <CountBadge count={count} />
          </View>
        </View>
      </Tappable>
    );
  });
}

export function TabBar(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" aria-label="Sections" style={styles.barStops}>
        <Stops destinations={tabs} />
      </View>
    </View>
  );
}

export function SideRail(): ReactElement | null {
  const styles = useStyles();
  // The kitchen view takes the whole window.
  if (usePathname() === '/kitchen') return null;
  return (
    <ScrollView role="navigation" style={styles.rail}>
      <View role="tablist" aria-label="Sections" style={styles.railStops}>
        <Stops destinations={railStops} />
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.page },
  barStops: { flexDirection: 'row', padding: space.xs },
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    width: size.rail,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
  railStops: { padding: space.xs, paddingTop: space.md, gap: space.md },
  stop: {
    // The name is read before its badge, and drawn below it.
    flexDirection: 'column-reverse',
    flexGrow: 1,
    minWidth: size.target,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xxs,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.tint },
  label: { fontSize: 11, lineHeight: 15 },
  badge: { position: 'absolute', top: -7, left: 15 },
}));
