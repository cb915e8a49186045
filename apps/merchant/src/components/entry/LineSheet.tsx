import { fields, LIMITS, type Channel } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { Button, Row, RowGroup, Sheet, Stepper, SwitchRow, Text, TextField } from '@/components/ui';
import { groupsOf, stillOffered } from './choices';
import type { DraftLine } from './draft';
import { OptionChoices } from './OptionChoices';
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

/** What a dish is, and how it is to be made: its options, its note, how many and when. */
export function LineSheet({
  line,
  verb,
  channel,
  menu,
  onDone,
  onClose,
}: LineSheetProps): ReactElement {
  const { money } = useMoney();
  const [{ qty, note, held = false, ...picked }, setLine] = useState(line);
  const [tried, setTried] = useState(false);
  const change = (part: Partial<DraftLine>): void => setLine((now) => ({ ...now, ...part }));

  const description = menu.items.get(line.itemId ?? '')?.description;
  const groups = groupsOf(line.itemId, menu);
  const optionIds = stillOffered(picked.optionIds, groups);
  const edited = { ...line, qty, held, optionIds, note: note.trim() };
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
      {description ? <Text tone="quiet">{description}</Text> : null}
      <OptionChoices
        groups={groups}
        optionIds={optionIds}
        onChange={(ids) => change({ optionIds: ids })}
      />
      <TextField
        label="Note for this dish"
        placeholder="Allergies, changes"
        value={note}
        error={noteError}
        onChangeText={(text) => change({ note: text })}
        onSubmitEditing={finish}
      />
      {channel === 'dine_in' && (
        <RowGroup>
          <SwitchRow
            title="Hold"
            detail="The kitchen waits until it is fired."
            value={held}
            onChange={(value) => change({ held: value })}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
