import type { DishPlan, ImportProblem } from '@roq/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '@/api/store';
import {
  CardRow,
  IconButton,
  List,
  listPadding,
  ListRow,
  SectionHeading,
  StateLabel,
  Text,
} from '@/components/ui';
import { space } from '@/theme';
import type { Subject } from './CorrectionSheet';
import type { ReviewRow } from './reviewRows';

interface Opens {
  onOpen: (subject: Subject) => void;
}

export function ReviewList({
  rows,
  header,
  onOpen,
}: Opens & { rows: ReviewRow[]; header: ReactElement }): ReactElement {
  return (
    <List
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      contentContainerStyle={listPadding}
      renderItem={({ item: row }) =>
        row.kind === 'heading' ? (
          <Heading row={row} onOpen={onOpen} />
        ) : (
          <CardRow first={row.first} last={row.last}>
            {row.kind === 'problem' && <ProblemRow problem={row.problem} onOpen={onOpen} />}
            {row.kind === 'change' && <ChangeRow plan={row.plan} onOpen={onOpen} />}
            {row.kind === 'dish' && (
              <DishRow plan={row.plan} skipped={row.skipped} onOpen={onOpen} />
            )}
          </CardRow>
        )
      }
    />
  );
}

function Heading({
  row: { title, count, isCategory },
  onOpen,
}: Opens & { row: ReviewRow & { kind: 'heading' } }): ReactElement {
  const action = isCategory && (
    <IconButton
      plain
      icon={Pencil}
      tone="quiet"
      label={`Rename ${title}`}
      onPress={() => onOpen({ category: title })}
    />
  );
  return (
    <View style={!action && styles.alone}>
      <SectionHeading title={title} count={count} action={action} />
    </View>
  );
}

function ProblemRow({ problem, onOpen }: Opens & { problem: ImportProblem }): ReactElement {
  const { row, message, kind, draft } = problem;
  return (
    <ListRow
      title={`Row ${row}`}
      detail={message}
      trailing={kind === 'unclear' ? <StateLabel label="Fix" tone="accent" /> : undefined}
      onPress={draft && (() => onOpen({ problem }))}
    />
  );
}

function ChangeRow({ plan, onOpen }: Opens & { plan: DishPlan }): ReactElement {
  const { money } = useMoney();
  const changes = [
    ...plan.priceChanges.map(({ size, fromCents, toCents }) => {
      const change =
        fromCents === null ? `new, ${money(toCents)}` : `${money(fromCents)} → ${money(toCents)}`;
      return size ? `${size}: ${change}` : change;
    }),
    plan.newDescription && 'New description',
    plan.goesOffSale && 'Goes off sale',
  ];
  return (
    <ListRow
      title={plan.incoming.name}
      detail={changes.filter(Boolean).join('\n')}
      onPress={() => onOpen({ dish: plan.incoming })}
    />
  );
}

function DishRow({
  plan: { incoming: dish, current },
  skipped,
  onOpen,
}: Opens & { plan: DishPlan; skipped: boolean }): ReactElement {
  const { money } = useMoney();
  const facts = [
    dish.sizes.map(({ name, priceCents }) => `${name} ${money(priceCents)}`).join(' · '),
    dish.description,
    current ? 'Already on the menu' : !dish.onSale && 'Off sale',
  ];
  return (
    <ListRow
      title={dish.name}
      tone={skipped ? 'quiet' : undefined}
      detail={facts.filter(Boolean).join('\n')}
      trailing={
        skipped ? (
          <StateLabel label="Left out" />
        ) : (
          <Text variant="numberStrong">{money(dish.priceCents)}</Text>
        )
      }
      onPress={() => onOpen({ dish })}
    />
  );
}

const styles = StyleSheet.create({ alone: { paddingVertical: space.sm } });
