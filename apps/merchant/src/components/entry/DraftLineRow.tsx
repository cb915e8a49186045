import { LIMITS } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { Button, Choice, Column, LeaderRow, Row, Stepper, Text } from '@/components/ui';
import { space } from '@/theme';
import type { ReviewedLine } from './review';

interface DraftLineRowProps {
  line: ReviewedLine;
  frozen: boolean;
  onQuantity: (qty: number) => void;
  onEdit: () => void;
  /** Left out where nothing can be held. */
  onHold?: (held: boolean) => void;
}

export function DraftLineRow({
  line,
  frozen,
  onQuantity,
  onEdit,
  onHold,
}: DraftLineRowProps): ReactElement {
  const { amount, money } = useMoney();
  const { name, qty, note, optionNames, priceCents, quotedCents, problem } = line;
  const editLabel = problem ? 'Change' : 'Edit';
  return (
    <Column gap="xs" testID="draft-line" style={styles.line}>
      <Row align="flex-start">
        <Text variant="numberStrong" tone="accent">{`${qty}×`}</Text>
        <Column grow>
          <LeaderRow
            figure={
              <Text
                variant="number"
                tone={problem ? 'quiet' : 'text'}
                style={problem && styles.struck}
              >
                {amount(priceCents * qty)}
              </Text>
            }
          >
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
          </LeaderRow>
        </Column>
      </Row>
      {optionNames.length > 0 && <Text>{optionNames.join(' · ')}</Text>}
      {note !== '' && (
        <Text variant="strong" tone="late">
          {note}
        </Text>
      )}
      {problem && (
        <Text role="alert" variant="label" tone="late">
          {problem}
        </Text>
      )}
      {priceCents !== quotedCents && (
        <Text role="alert" variant="label" tone="accent">
          {`Price changed from ${money(quotedCents)} to ${money(priceCents)} each.`}
        </Text>
      )}
      <Row wrap gap="xs" justify="space-between">
        <Button
          variant="text"
          label={editLabel}
          accessibilityLabel={`${editLabel}: ${name}`}
          disabled={frozen}
          onPress={onEdit}
          style={styles.flush}
        />
        {onHold && (
          <Choice
            label={line.held ? 'Held' : 'Hold'}
            selected={line.held ?? false}
            disabled={frozen}
            onPress={() => onHold(!line.held)}
          />
        )}
        {problem && !line.tooMany ? (
          <Button
            variant="danger"
            label="Remove"
            accessibilityLabel={`Remove ${name}`}
            onPress={() => onQuantity(0)}
          />
        ) : (
          <Stepper
            zeroRemoves
            label={name}
            value={qty}
            max={LIMITS.qty}
            disabled={frozen}
            onChange={onQuantity}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  name: { textAlign: 'left' },
  struck: { textDecorationLine: 'line-through' },
  flush: { marginLeft: -space.sm },
});
