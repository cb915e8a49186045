import type { Order } from '@roq/domain';
import type { FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ban from 'lucide-react-native/icons/ban';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenOrders } from '@/api/lists';
import { arrangeCards } from '@/components/orders/board';
import { latestOf, useLater } from '@/components/orders/liveOrders';
import {
  Button,
  EmptyState,
  IconButton,
  Loaded,
  Reachable,
  Row,
  Text,
  useSteady,
  useUnhurried,
} from '@/components/ui';
import { ConnectionLabel } from '@/components/ui/ConnectionLabel';
import { NoticeSlot } from '@/components/ui/Notices';
import { goBack } from '@/lib/navigation';
import { size, space, useLargeText, useWidthClass } from '@/theme';
import { useKitchenInFront } from './inFront';
import { KitchenGrid } from './KitchenGrid';
import { MoreOrders } from './MoreOrders';
import { Recall } from './Recall';
import { SoldOutSheet } from './SoldOutSheet';
import { StationChoices } from './StationChoices';
import { isInKitchen, kitchenSequence } from './stations';
import { dishesToCook } from './toCook';
import { ToCookBar } from './ToCookBar';
import { useAllStations, useStations } from './useStations';

const NONE: Order[] = [];

/** The whole window, with no prices, to be read from across the stove. */
export function KitchenScreen(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <Reachable concealed={!focused} role="main" style={[styles.screen, { paddingBottom: bottom }]}>
      <LiveKitchen />
      {/* Over the header, since any room that it took would move the cards. */}
      <View style={styles.notices}>{focused && <NoticeSlot />}</View>
    </Reachable>
  );
}

/** Lets the alert strip scroll to an order. Apart, so that coming into view renders no card. */
function InFront({ reveal }: { reveal: (orderId: string) => boolean }): null {
  const focused = useIsFocused();
  const revealFromStrip = useEffectEvent(reveal);
  useEffect(() => {
    if (!focused) return;
    useKitchenInFront.setState({ reveal: (orderId) => revealFromStrip(orderId) }, true);
    return () => useKitchenInFront.setState(null, true);
  }, [focused]);
  return null;
}

function LiveKitchen(): ReactElement {
  const { data, error, refetch } = useOpenOrders();
  return useUnhurried(<Kitchen data={data} error={error} refetch={refetch} />);
}

function Kitchen(query: Pick<UseQueryResult<Order[]>, 'data' | 'error' | 'refetch'>): ReactElement {
  const orders = query.data ?? NONE;
  const stations = useStations();
  const later = useLater(orders);
  const grid = useRef<FlashListRef<Order>>(null);
  const [inSight, setInSight] = useState<number[]>([]);

  const here = (all: Order[]): Order[] => all.filter((order) => isInKitchen(order, stations));
  // A card keeps its place under a finger, even once it is done.
  const places = arrangeCards(
    here(useSteady(orders)),
    here(orders),
    kitchenSequence(stations, later),
  );
  const cards = places.map(latestOf(orders));
  const counted = here(orders).filter(({ id }) => !later.includes(id));
  const dishes = dishesToCook(counted, stations);

  function reveal(orderId: string): boolean {
    const index = cards.findIndex(({ id }) => id === orderId);
    if (index >= 0) void grid.current?.scrollToIndex({ index, animated: true });
    return index >= 0;
  }

  const top = Math.min(...inSight);
  const below = cards.filter((_, place) => place > top && !inSight.includes(place));
  return (
    <>
      <InFront reveal={reveal} />
      <Header orders={orders} later={later} cooking={dishes.map(({ key }) => key)} />
      <Row style={styles.counts}>
        <ToCookBar dishes={dishes} />
        <MoreOrders orders={below} stations={stations} onReveal={reveal} />
      </Row>
      <Loaded query={query}>
        {() =>
          cards.length > 0 ? (
            <KitchenGrid ref={grid} orders={cards} stations={stations} onSight={setInSight} />
          ) : (
            <EmptyState
              icon={CookingPot}
              title="Nothing to cook"
              message="Orders appear here as they come. Tap a line when it is ready, or Done for them all."
            />
          )
        }
      </Loaded>
    </>
  );
}

interface HeaderProps {
  orders: Order[];
  later: string[];
  cooking: string[];
}

function Header({ orders, later, cooking }: HeaderProps): ReactElement {
  const largeText = useLargeText();
  const compact = useWidthClass() !== 'expanded' || largeText;
  const stations = useStations();
  const severalStations = useAllStations().length > 1;
  const [markingSoldOut, setMarkingSoldOut] = useState(false);
  const soldOut = { label: 'Sold out', onPress: () => setMarkingSoldOut(true) };
  const choices = (
    <ScrollView
      horizontal
      style={compact ? styles.choicesBelow : styles.screen}
      contentContainerStyle={styles.choices}
      showsHorizontalScrollIndicator={false}
    >
      <StationChoices counted={orders.filter(({ id }) => !later.includes(id))} />
    </ScrollView>
  );
  return (
    <>
      <Row gap={compact ? 'xs' : 'sm'} style={styles.header}>
        <IconButton plain icon={ArrowLeft} label="Back" onPress={() => goBack('/orders')} />
        <View style={compact ? styles.stackedTitle : styles.title}>
          <Text
            role="heading"
            aria-level={1}
            numberOfLines={1}
            variant="heading"
            maxFontSizeMultiplier={1.2}
            style={!compact && styles.large}
          >
            Kitchen
          </Text>
          {compact && <ConnectionLabel />}
        </View>
        {!compact && choices}
        <Recall orders={orders} stations={stations} compact={compact} />
        {compact ? (
          <IconButton icon={Ban} {...soldOut} />
        ) : (
          <Button variant="outline" {...soldOut} />
        )}
        {!compact && <ConnectionLabel />}
      </Row>
      {compact && severalStations && choices}
      {markingSoldOut && (
        <SoldOutSheet
          stations={stations}
          cooking={cooking}
          onClose={() => setMarkingSoldOut(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingTop: space.sm, paddingLeft: space.xs, paddingRight: space.md },
  title: { marginRight: space.sm },
  stackedTitle: { flex: 1, alignItems: 'flex-start' },
  large: { fontSize: 22, lineHeight: 28 },
  choices: { gap: space.sm, alignItems: 'center' },
  choicesBelow: { flexGrow: 0, flexShrink: 0, marginTop: space.sm, marginHorizontal: space.md },
  counts: { paddingHorizontal: space.md, paddingVertical: space.xs },

  notices: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    maxWidth: size.column,
    pointerEvents: 'box-none',
  },
});
