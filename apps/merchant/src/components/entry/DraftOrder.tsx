import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useMoney, useStore } from '@/api/store';
import { Card, Column, FittedNumber, listPadding, Row, TearLine, Text } from '@/components/ui';
import { revealFocusedField } from '@/device/focusedField';
import { space } from '@/theme';
import { changeLine, type Draft } from './draft';
import { DraftField } from './DraftField';
import { DraftLineRow } from './DraftLineRow';
import type { Review } from './review';
import type { EditDraft } from './useDraft';

interface DraftOrderProps {
  draft: Draft;
  review: Review;
  edit: EditDraft;
  onEditLine: (index: number) => void;
  /** Who the order is for. */
  children: ReactNode;
}

/** The order as the kitchen will read it. */
export function DraftOrder({
  draft,
  review,
  edit,
  onEditLine,
  children,
}: DraftOrderProps): ReactElement {
  const { money } = useMoney();
  const charged = Object.values(useStore().charges).some((charge) => charge > 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      contentContainerStyle={[listPadding, styles.content]}
    >
      {children}
      <Card flush>
        {review.lines.map((line, index) => (
          <Column key={index} gap="none">
            <DraftLineRow
              line={line}
              frozen={draft.attempt !== null}
              onEdit={() => onEditLine(index)}
              onQuantity={(qty) => edit((now) => changeLine(now, index, { qty }))}
              onHold={
                draft.channel === 'dine_in'
                  ? (held) => edit((now) => changeLine(now, index, { held }))
                  : undefined
              }
            />
            <TearLine />
          </Column>
        ))}
        {review.lines.length === 0 ? (
          <Text tone="quiet" align="center" style={styles.total}>
            Tap a dish to add it.
          </Text>
        ) : (
          <Row wrap justify="space-between" style={styles.total}>
            <Text variant="eyebrow" tone="quiet">
              {charged ? 'Subtotal' : 'Total'}
            </Text>
            <FittedNumber testID="draft-total">{money(review.totalCents)}</FittedNumber>
          </Row>
        )}
      </Card>
      {review.lines.length > 0 && review.fieldErrors.lines && (
        <Text role="alert" variant="label" tone="late">
          {review.fieldErrors.lines}
        </Text>
      )}
      <DraftField
        label="Note for the kitchen"
        field="note"
        draft={draft}
        error={review.fieldErrors.note}
        edit={edit}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md }, total: { padding: space.lg } });
