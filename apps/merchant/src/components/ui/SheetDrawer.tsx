import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '@/theme';
import { InBottomSheet } from './Input';
import { Raised } from './Overlay';

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[style, styles.background]}>
      <View style={styles.grip} />
    </View>
  );
}

interface SheetDrawerProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  /** How much of the window's top it leaves free. */
  headroom: number;
  draggable: boolean;
  onDraggedAway: () => void;
}

const QUICK = { duration: 180 };

/** The phone's form of a sheet: as tall as its content, scrolling beyond, above the keyboard. */
export function SheetDrawer({
  header,
  footer,
  children,
  headroom,
  draggable,
  onDraggedAway,
}: SheetDrawerProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const raised = use(Raised);
  const [risesAtOnce] = useState(raised);
  // Given a new inset as it opens, the library leaves the sheet's foot below the screen.
  const [topInset] = useState(headroom + space.xl);
  const room = useSafeAreaFrame().height - Math.max(topInset, headroom + space.xl);
  // The library's own sizing counts the scrolling part alone, so the three parts are added here.
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const height = Math.min(room, Math.ceil(headerHeight + bodyHeight + footerHeight) + 1);

  return (
    <InBottomSheet value>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        index={raised ? 0 : -1}
        animateOnMount={risesAtOnce}
        animationConfigs={QUICK}
        topInset={topInset}
        snapPoints={[height]}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose={draggable}
        keyboardBlurBehavior="restore"
        onClose={onDraggedAway}
        handleComponent={null}
        backgroundComponent={Background}
      >
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}>
            {children}
          </View>
        </BottomSheetScrollView>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={{ paddingBottom: bottom }}
        >
          {footer}
        </View>
      </BottomSheet>
    </InBottomSheet>
  );
}

const useStyles = makeStyles((colors) => ({
  background: {
    alignItems: 'center',
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  grip: {
    marginTop: 6,
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
}));
