import { choiceRule, fields, LIMITS, type Channel, type OptionGroup } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useMoney } from '@/api/store';
import {
  Button,
  Choice,
  Column,
  Row,
  SectionHeading,
  Sheet,
  Stepper,
  Text,
  TextField,
} from '@/components/ui';
import { chosenIn, stillOffered, toggleChoice } from './choices';
import type { DraftLine } from './draft';
import { reviewLine } from './review';
import type { LiveMenu } from './useLiveMenu';

interface LineSheetProps {
  line: DraftLine;
  verb: 'Add' | 'Save';
  channel: Channel;
  menu: LiveMenu;
  onDone: (line: DraftLine) => void;
  onClose: () => void;
}

/** How one dish is to be made: its options, its note and how many. */
export function LineSheet({
  line,
  verb,
  channel,
  menu,
  onDone,
  onClose,
}: LineSheetProps): ReactElement {
  const { money } = useMoney();
  const [{ qty, note, ...picked }, setLine] = useState(line);
  const [tried, setTried] = useState(false);
  const change = (part: Partial<DraftLine>): void => setLine((now) => ({ ...now, ...part }));

  const groups = (menu.items.get(line.itemId)?.optionGroupIds ?? []).flatMap(
    (id) => menu.optionGroups.get(id) ?? [],
  );
  const optionIds = stillOffered(picked.optionIds, groups);
  const edited = { ...line, qty, optionIds, note: note.trim() };
  const { priceCents, problem } = reviewLine(edited, channel, menu);
  const noteError = fields.note.safeParse(note).error?.issues[0]?.message;

  function finish(): void {
    setTried(true);
    if (!problem && !noteError) onDone({ ...edited, quotedCents: priceCents });
  }

  return (
    <Sheet
      title={line.name}
      onClose={onClose}
      dirty={note !== line.note}
      footer={
        <>
          {tried && problem && (
            <Text role="alert" variant="label" tone="late">
              {problem}
            </Text>
          )}
          <Row wrap gap="md">
            <Stepper
              label="quantity"
              value={qty}
              min={1}
              max={LIMITS.qty}
              onChange={(value) => change({ qty: value })}
            />
            <Button
              large
              grow
              label={problem ? verb : `${verb} · ${money(priceCents * qty)}`}
              onPress={finish}
            />
          </Row>
        </>
      }
    >
      {groups.map((group) => (
        <GroupChoices
          key={group.id}
          group={group}
          chosen={chosenIn(group, optionIds)}
          onToggle={(id) => change({ optionIds: toggleChoice(optionIds, group, id) })}
        />
      ))}
      <TextField
        label="Note for this dish"
        placeholder="Allergies, changes"
        value={note}
        error={noteError}
        onChangeText={(text) => change({ note: text })}
        onSubmitEditing={finish}
      />
    </Sheet>
  );
}

interface GroupChoicesProps {
  group: OptionGroup;
  chosen: string[];
  onToggle: (choiceId: string) => void;
}

function GroupChoices({ group, chosen, onToggle }: GroupChoicesProps): ReactElement {
  const { amount } = useMoney();
  const single = group.maxChoices === 1;
  const full = !single && chosen.length >= group.maxChoices;
  return (
    <Column gap="sm">
      <SectionHeading title={`${group.name} · ${choiceRule(group)}`} />
      <Row wrap role={single ? 'radiogroup' : 'group'} aria-label={group.name}>
        {group.choices.map(({ id, name, priceCents, onSale }) => {
          const selected = chosen.includes(id);
          const price = priceCents > 0 ? `+${amount(priceCents)}` : undefined;
          return (
            <Choice
              key={id}
              role={single ? 'radio' : 'checkbox'}
              label={name}
              detail={onSale ? price : 'sold out'}
              selected={selected}
              disabled={!selected && (full || !onSale)}
              onPress={() => onToggle(id)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
