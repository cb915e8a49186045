import { choiceRule, type OptionGroup } from '@roq/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMenuItems, useOptionGroups } from '@/api/lists';
import { useIsOwner } from '@/api/store';
import {
  Button,
  EmptyState,
  Icon,
  List,
  listPadding,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
} from '@/components/ui';
import { space } from '@/theme';
import { ChoiceLine } from './ChoiceLine';
import { usage } from './groupForm';
import { OptionGroupEditor } from './OptionGroupEditor';

export function OptionGroupsScreen(): ReactElement {
  const isOwner = useIsOwner();
  const groups = useOptionGroups();
  const [editing, setEditing] = useState<{ id?: string }>();
  return (
    <Screen
      title="Option groups"
      back="/menu"
      scroll={false}
      footer={
        isOwner && (
          <Button large icon={Plus} label="Add option group" onPress={() => setEditing({})} />
        )
      }
    >
      <Loaded query={groups}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon={ListChecks}
              title="No option groups yet"
              message={
                isOwner
                  ? 'Make one for sizes or extras, then pick it when you edit a dish.'
                  : 'The owner adds them here.'
              }
            />
          ) : (
            <List
              data={data}
              keyExtractor={({ id }) => id}
              contentContainerStyle={listPadding}
              renderItem={({ item }) => (
                <GroupCard group={item} onEdit={isOwner ? () => setEditing(item) : undefined} />
              )}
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

function GroupCard({ group, onEdit }: { group: OptionGroup; onEdit?: () => void }): ReactElement {
  const used = useMenuItems((dishes) => usage(group.id, dishes)).data;
  return (
    <View style={styles.card}>
      <RowGroup>
        <ListRow
          title={group.name}
          detail={[choiceRule(group), used].filter(Boolean).join(' · ')}
          trailing={onEdit && <Icon glyph={Pencil} tone="quiet" size={16} />}
          onPress={onEdit}
        />
        {group.choices.map((choice) => (
          <ChoiceLine key={choice.id} groupId={group.id} choice={choice} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.md } });
