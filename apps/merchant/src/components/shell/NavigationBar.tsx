import { usePathname } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { CountBadge, Icon, Tappable, Text } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { makeStyles, radius, size, space } from '@/theme';
import { railStops, tabs, type Destination } from './destinations';
import { useWaitingCounts } from './useWaitingCounts';

interface StopProps extends Pick<Destination, 'href' | 'icon'> {
  label: string;
  selected: boolean;
  count?: number;
  meaning?: string;
  go: (href: Destination['href']) => void;
}

const Stop = memo(function Stop({
  href,
  label,
  icon,
  selected,
  count = 0,
  meaning,
  go,
}: StopProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'quiet';
  return (
    <Tappable
      role="tab"
      testID={`tab-${label.toLowerCase()}`}
      aria-selected={selected}
      aria-label={count > 0 ? `${label}, ${count} ${meaning}` : label}
      onPress={() => go(href)}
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

interface StopsProps extends Pick<StopProps, 'go'> {
  destinations: readonly Destination[];
  section: string;
}

function Stops({ destinations, section, go }: StopsProps): ReactElement[] {
  const waiting = useWaitingCounts();
  return destinations.map((stop) => (
    <Stop
      key={stop.href}
      {...stop}
      go={go}
      {...waiting[stop.href]}
      selected={stop.href === section}
    />
  ));
}

/** It speaks to its own navigator, which is quicker than going by an address. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const go = useLatestCallback((href: string) => navigation.navigate(href.slice(1)));
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" aria-label="Sections" style={styles.barStops}>
        <Stops destinations={tabs} section={`/${state.routes[state.index]?.name}`} go={go} />
      </View>
    </View>
  );
}

export function SideRail(): ReactElement | null {
  const styles = useStyles();
  const section = `/${usePathname().split('/')[1]}`;
  // The kitchen view takes the whole window.
  if (section === '/kitchen') return null;
  return (
    <ScrollView role="navigation" style={styles.rail}>
      <View role="tablist" aria-label="Sections" style={styles.railStops}>
        <Stops destinations={railStops} section={section} go={goToTab} />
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
