import { countOf, type Unanswered } from '@roq/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { useDismissAsJunk, useUnanswered } from '@/api/guests';
import { PauseControl, PausedBanner } from '@/components/store/PauseControl';
import {
  Button,
  Column,
  confirm,
  EmptyState,
  Icon,
  List,
  listPadding,
  Loaded,
  Row,
  Screen,
  Tappable,
  Text,
} from '@/components/ui';
import { rowStyles, RowWords } from '@/components/ui/ListRow';
import { toast } from '@/lib/toast';
import { makeStyles, space } from '@/theme';
import { junkRows, type JunkRow } from './junkRows';

const NONE: Unanswered[] = [];

interface PickRowProps {
  row: JunkRow;
  picked: Set<string>;
  onPick: (ids: string[], on: boolean) => void;
}

function PickRow({ row, picked, onPick }: PickRowProps): ReactElement {
  const styles = useStyles();
  if (row.type === 'group') {
    const all = row.ids.every((id) => picked.has(id));
    return (
      <Row wrap style={styles.heading}>
        <Text role="heading" variant="strong" grow>
          {row.title}
        </Text>
        <Button
          variant="text"
          label={all ? 'Select none' : 'Select all'}
          accessibilityLabel={`${all ? 'Select none of' : 'Select all'} ${row.title}`}
          onPress={() => onPick(row.ids, !all)}
        />
      </Row>
    );
  }
  const on = picked.has(row.id);
  return (
    <Tappable
      role="checkbox"
      aria-checked={on}
      onPress={() => onPick([row.id], !on)}
      style={[rowStyles.row, styles.row, on && styles.picked]}
    >
      <Icon glyph={on ? SquareCheck : Square} tone={on ? 'accent' : 'quiet'} />
      <RowWords title={row.title} detail={row.detail} />
    </Tappable>
  );
}

export function JunkScreen(): ReactElement {
  const unanswered = useUnanswered();
  const dismiss = useDismissAsJunk();
  // By id, so that what arrives after "Select all" is never dismissed unseen.
  const [picked, setPicked] = useState(new Set<string>());
  const ids = (unanswered.data ?? NONE).map(({ id }) => id).filter((id) => picked.has(id));

  function pick(some: string[], on: boolean): void {
    setPicked(new Set(on ? [...picked, ...some] : [...picked].filter((id) => !some.includes(id))));
  }

  async function askToDismiss(): Promise<void> {
    const agreed = await confirm({
      title: `Dismiss ${ids.length} as junk?`,
      message: 'They are turned down, their portions go back on sale, and they count in no report.',
      confirmLabel: 'Dismiss',
      destructive: true,
    });
    const dismissed = agreed ? await dismiss.run(ids) : undefined;
    if (dismissed === undefined) return;
    setPicked(new Set());
    const kept = ids.length - dismissed;
    toast.success(`${dismissed} dismissed`, {
      detail: kept > 0 ? `${countOf(kept, 'was', 'were')} answered meanwhile.` : undefined,
    });
  }

  return (
    <Screen
      title="Dismiss junk"
      back="/more"
      scroll={false}
      footer={
        <Button
          large
          variant="danger"
          label={ids.length > 0 ? `Dismiss ${ids.length} as junk` : 'Select what is junk'}
          loading={dismiss.pending}
          disabled={dismiss.disabled || ids.length === 0}
          onPress={askToDismiss}
        />
      }
    >
      <Loaded query={unanswered}>
        {(all) => (
          <List
            data={junkRows(all)}
            extraData={picked}
            keyExtractor={({ id }) => id}
            getItemType={({ type }) => (type === 'group' ? 'group' : 'record')}
            renderItem={({ item }) => <PickRow row={item} picked={picked} onPick={pick} />}
            contentContainerStyle={listPadding}
            ListHeaderComponent={
              <Column>
                <PausedBanner />
                <PauseControl />
                <Text variant="caption" tone="quiet">
                  Guests on your own Wi-Fi share one network, so look through a group first.
                </Text>
              </Column>
            }
            ListEmptyComponent={
              <EmptyState
                icon={ShieldCheck}
                title="Nothing is unanswered"
                message="Customers' new orders, queue numbers and requests to reserve show here."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { paddingTop: space.md },
  row: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.hairline },
  picked: { backgroundColor: colors.tint },
}));
