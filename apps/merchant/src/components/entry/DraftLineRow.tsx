import { LIMITS } from '@roq/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { Button, Column, LeaderRow, Row, Stepper, Text } from '@/components/ui';
import { space } from '@/theme';
import type { ReviewedLine } from './review';

interface DraftLineRowProps {
  line: ReviewedLine;
  frozen: boolean;
  onQuantity: (qty: number) => void;
  onEdit: () => void;
}

export function DraftLineRow({
  line,
  frozen,
  onQuantity,
  onEdit,
}: DraftLineRowProps): ReactElement {
  const { amount, money } = useMoney();
  const { name, qty, note, optionNames, priceCents, quotedCents, problem } = line;
  const editLabel = problem ? 'Change' : optionNames.length > 0 ? 'Options, note' : 'Note';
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
      <Row wrap justify="space-between">
        <Button
          variant="text"
          icon={Pencil}
          label={editLabel}
          accessibilityLabel={`${editLabel}: ${name}`}
          disabled={frozen}
          onPress={onEdit}
          style={styles.flush}
        />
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
