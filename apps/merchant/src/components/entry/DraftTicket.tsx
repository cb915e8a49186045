import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { Card, Column, listPadding, Row, TearLine, Text } from '@/components/ui';
import { space } from '@/theme';
import { replaceLine, type Draft } from './draft';
import { DraftLineRow } from './DraftLineRow';
import type { Review } from './review';
import type { EditDraft } from './useDraft';

interface DraftTicketProps {
  draft: Draft;
  review: Review;
  edit: EditDraft;
  onEditLine: (index: number) => void;
  /** The order's other fields. They come first when one of them must be filled in. */
  details: ReactNode;
  detailsFirst: boolean;
}

/** The order as the kitchen will read it. */
export function DraftTicket({
  draft,
  review,
  edit,
  onEditLine,
  details,
  detailsFirst,
}: DraftTicketProps): ReactElement {
  const { money } = useMoney();
  // The kitchen may already have a frozen draft, and then what the menu says now is beside the point.
  const sentCents = draft.attempt?.body.expectedTotalCents;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[listPadding, styles.content]}
    >
      {detailsFirst && details}
      <Card flush>
        {review.lines.map((line, index) => (
          <Column key={index} gap="none">
            <DraftLineRow
              line={draft.attempt ? { ...line, problem: null } : line}
              frozen={draft.attempt !== null}
              onEdit={() => onEditLine(index)}
              onQuantity={(qty) =>
                edit((now) => {
                  const current = now.lines[index];
                  return current ? replaceLine(now, index, { ...current, qty }) : now;
                })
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
          <Row justify="space-between" style={styles.total}>
            <Text variant="eyebrow" tone="quiet">
              Total
            </Text>
            <Text variant="numberLarge" testID="draft-total">
              {money(sentCents ?? review.totalCents)}
            </Text>
          </Row>
        )}
      </Card>
      {!detailsFirst && details}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md }, total: { padding: space.lg } });
