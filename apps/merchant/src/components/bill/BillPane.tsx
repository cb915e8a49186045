import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, EmptyState, listPadding, Row, TapSubject, Text } from '@/components/ui';
import { makeStyles, size, space } from '@/theme';
import { BillWorkspace, type BillFrameProps } from './BillWorkspace';

function Frame({ title, actions, toolbar, footer, children }: BillFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Row style={styles.header}>
        <Text grow role="heading" aria-level={2} variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {actions}
      </Row>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <ScrollView contentContainerStyle={[listPadding, styles.body]}>{children}</ScrollView>
      {footer ? (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </>
  );
}

interface BillPaneProps {
  sittingId: string | undefined;
  /** `from` is the party that was showing, since another may have been chosen by then. */
  onShow: (sittingId: string | undefined, from: string) => void;
}

/** The bill beside the tables, on a tablet. */
export function BillPane({ sittingId, onShow }: BillPaneProps): ReactElement {
  return (
    <View role="complementary" aria-label="The table's bill" style={useStyles().pane}>
      {sittingId ? (
        <TapSubject value={sittingId}>
          <BillWorkspace
            key={sittingId}
            sittingId={sittingId}
            Frame={Frame}
            onShow={(next) => onShow(next, sittingId)}
          />
        </TapSubject>
      ) : (
        <EmptyState
          icon={ReceiptText}
          title="No table chosen"
          message="Tap a seated table to see its bill here."
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pane: { width: '42%', maxWidth: size.panel, borderLeftWidth: 1, borderColor: colors.hairline },
  header: { minHeight: size.control, paddingHorizontal: space.lg },
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  body: { flexGrow: 1, gap: space.md, paddingTop: 0 },
  footer: {
    padding: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
