import { choiceRule, type OptionChoice, type OptionGroup } from '@roq/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMenuItems, useOptionGroups } from '@/api/lists';
import { useSetChoiceOnSale } from '@/api/menu';
import { useMoney } from '@/api/store';
import {
  Button,
  Column,
  EmptyState,
  Icon,
  List,
  listPadding,
  ListRow,
  Loaded,
  Row,
  RowGroup,
  Screen,
  StateLabel,
  Text,
  Toggle,
} from '@/components/ui';
import { useOffline } from '@/state/connection';
import { space } from '@/theme';
import { usage } from './groupForm';
import { OptionGroupEditor } from './OptionGroupEditor';

export function OptionGroupsScreen(): ReactElement {
  const groups = useOptionGroups();
  const [editing, setEditing] = useState<{ id?: string }>();
  return (
    <Screen
      title="Option groups"
      back="/menu"
      scroll={false}
      footer={<Button large icon={Plus} label="Add option group" onPress={() => setEditing({})} />}
    >
      <Loaded query={groups}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon={ListChecks}
              title="No option groups yet"
              message="Make one for sizes or extras, then pick it when you edit a dish."
            />
          ) : (
            <List
              data={data}
              keyExtractor={({ id }) => id}
              contentContainerStyle={listPadding}
              renderItem={({ item }) => <GroupCard group={item} onEdit={() => setEditing(item)} />}
            />
          )
        }
      </Loaded>
      {editing && (
        <OptionGroupEditor
          group={groups.data?.find(({ id }) => id === editing.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

function GroupCard({ group, onEdit }: { group: OptionGroup; onEdit: () => void }): ReactElement {
  const used = useMenuItems((dishes) => usage(group.id, dishes)).data;
  return (
    <View style={styles.card}>
      <RowGroup>
        <ListRow
          title={group.name}
          detail={[choiceRule(group), used].filter(Boolean).join(' · ')}
          trailing={<Icon glyph={Pencil} tone="quiet" size={16} />}
          onPress={onEdit}
        />
        {group.choices.map((choice) => (
          <ChoiceLine key={choice.id} groupId={group.id} choice={choice} />
        ))}
      </RowGroup>
    </View>
  );
}

function ChoiceLine({ groupId, choice }: { groupId: string; choice: OptionChoice }): ReactElement {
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
  card: { paddingBottom: space.md },
  facts: { alignSelf: 'stretch' },
  line: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
