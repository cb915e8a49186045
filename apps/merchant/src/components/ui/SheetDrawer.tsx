import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '@/theme';

export interface SheetParts {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export const InBottomSheet = createContext(false);

// The library takes its header and footer as component types. These stay the same and read
// their content from here, so a render never remounts a button under a finger.
const Parts = createContext<Omit<SheetParts, 'children'>>({ header: null, footer: null });

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.grip} />
      {use(Parts).header}
    </View>
  );
}

function Footer(props: BottomSheetFooterProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View style={[styles.footer, { paddingBottom: bottom }]}>{use(Parts).footer}</View>
    </BottomSheetFooter>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const QUICK = { duration: 180 };

/** The phone's form of a sheet: as tall as its content, scrolling beyond, above the keyboard. */
export function SheetDrawer({
  header,
  footer,
  children,
  draggable,
  onDraggedAway,
}: SheetParts & { draggable: boolean; onDraggedAway: () => void }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <InBottomSheet value>
      <Parts value={{ header, footer }}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          animationConfigs={QUICK}
          topInset={top + space.xl}
          enablePanDownToClose={draggable}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          onClose={onDraggedAway}
          handleComponent={Handle}
          footerComponent={Footer}
          backgroundComponent={Background}
        >
          <BottomSheetScrollView
            enableFooterMarginAdjustment
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </Parts>
    </InBottomSheet>
  );
}

const useStyles = makeStyles((colors) => ({
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  grip: {
    position: 'absolute',
    alignSelf: 'center',
    top: 6,
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  content: { paddingBottom: 0 },
  footer: { backgroundColor: colors.page },
}));
