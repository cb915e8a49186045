import type { OptionChoice } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSetChoiceOnSale } from '@/api/menu';
import { useMoney } from '@/api/store';
import { Column, Row, StateLabel, Text, Toggle } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { space } from '@/theme';

/** A choice with the switch that marks it sold out. */
export function ChoiceLine({
  groupId,
  choice,
}: {
  groupId: string;
  choice: OptionChoice;
}): ReactElement {
  const { money } = useMoney();
  const offline = useOffline();
  const setOnSale = useSetChoiceOnSale(groupId, choice.id);
  const onSale = setOnSale.sending ?? choice.onSale;
  return (
    <Row gap="md" style={styles.line}>
      <Column grow gap="xxs" align="flex-start">
        <Row wrap tight justify="space-between" style={styles.facts}>
          <Text tone={onSale ? 'text' : 'quiet'}>{choice.name}</Text>
          {choice.priceCents > 0 && <Text variant="number">+{money(choice.priceCents)}</Text>}
        </Row>
        {!onSale && <StateLabel label="Sold out" tone="late" />}
        {onSale && choice.isDefault && <StateLabel label="Default" />}
      </Column>
      <Toggle
        label={`${choice.name} on sale`}
        value={onSale}
        disabled={offline}
        onChange={setOnSale.run}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { alignSelf: 'stretch' },
  line: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
