import {
  fields,
  isCooked,
  isCooking,
  LIMITS,
  portionsOf,
  type Order,
  type OrderLine,
} from '@roq/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { fieldsOf, useChangeLine, type LineFields } from '@/api/lineActions';
import { useMarkLines } from '@/api/orderActions';
import { useLastKnown } from '@/components/forms/useLastKnown';
import { Button, Row, Sheet, Stepper, TextField } from '@/components/ui';
import { groupsOf, stillOffered } from './choices';
import { OptionChoices } from './OptionChoices';
import { RemovalReasons } from './RemovalReasons';
import { useLiveMenu } from './useLiveMenu';

interface SentLineSheetProps {
  /** Live, so that the sheet knows when its line has become the last. */
  order: Order;
  lineNo: number;
  /** Counts and removes only the portions on this bill. */
  billId?: string;
  /** Buttons beside Remove, such as "On the house". */
  extraActions?: ReactNode;
  onClose: () => void;
}

/** Changes a line that has been sent. With the tap that opens it, any one change takes three. */
export function SentLineSheet(props: SentLineSheetProps): ReactElement | null {
  const current = props.order.lines.find(({ lineNo }) => lineNo === props.lineNo);
  const line = useLastKnown(current);
  if (!line) return null;
  const open = current && props.order.archivedAt === null;
  const basis = open ? JSON.stringify([fieldsOf(line), line.shares]) : null;
  return <LineChanges {...props} line={line} basis={basis} />;
}

function LineChanges({
  order,
  line,
  basis,
  billId,
  extraActions,
  onClose,
}: SentLineSheetProps & { line: OrderLine; basis: string | null }): ReactElement {
  const { data: menu } = useLiveMenu();
  const change = useChangeLine(order.id);
  const mark = useMarkLines();
  const [opened] = useState(line);
  const sent = fieldsOf(opened);
  const had = portionsOf(opened.shares.filter((share) => !billId || share.billId === billId));
  const [count, setCount] = useState(had);
  const [note, setNote] = useState(sent.note);
  const [picked, setPicked] = useState(sent.optionIds);

  const groups = menu ? groupsOf(line.itemId, menu) : [];
  const noteError = fields.note.safeParse(note).error?.issues[0]?.message;
  const sameOptions = String([...picked].sort()) === String([...sent.optionIds].sort());
  const edits: Partial<LineFields> = {
    ...(count > had && { qty: sent.qty + count - had }),
    ...(note.trim() !== sent.note && { note: note.trim() }),
    ...(!sameOptions && { optionIds: stillOffered(picked, groups) }),
  };
  const edited = Object.keys(edits).length > 0;

  async function saveEdits(): Promise<boolean> {
    if (!edited || count === 0) return true;
    return !noteError && Boolean(await change.run({ line: opened, change: edits }));
  }

  async function save(): Promise<void> {
    if (await saveEdits()) onClose();
  }

  async function holdOrFire(): Promise<void> {
    const state = line.state === 'held' ? 'waiting' : 'held';
    if (await mark.run({ order, lines: [line], state })) onClose();
  }

  const canHold = !isCooked(line) && (order.channel === 'dine_in' || line.state === 'held');
  const removing = count < had;
  const footer = (
    <>
      {removing && (
        <RemovalReasons
          order={order}
          line={opened}
          billId={billId}
          qty={had - count}
          cancels={isCooking(order) && portionsOf(order.lines) === had - count}
          onRemoved={save}
        />
      )}
      {/* Last, so that it stays under the thumb when the reasons appear. */}
      <Row wrap gap="md">
        <Stepper
          label="quantity"
          value={count}
          max={LIMITS.qty - sent.qty + had}
          onChange={setCount}
        />
        {!removing && (
          <Button
            large
            grow
            label="Save"
            loading={change.pending}
            disabled={!edited || change.disabled}
            onPress={save}
          />
        )}
      </Row>
    </>
  );

  return (
    <Sheet
      title={line.name}
      basis={basis}
      dirty={'note' in edits}
      footer={footer}
      onClose={onClose}
    >
      <Row wrap>
        {canHold && (
          <Button
            grow
            variant={line.state === 'held' ? 'primary' : 'outline'}
            label={line.state === 'held' ? 'Fire' : 'Hold'}
            disabled={edited || removing || mark.disabled}
            onPress={holdOrFire}
          />
        )}
        {extraActions}
        <Button
          grow
          variant="danger"
          label={had > 1 ? `Remove all ${had}` : 'Remove'}
          disabled={count === 0}
          onPress={() => setCount(0)}
        />
      </Row>
      <OptionChoices groups={groups} optionIds={picked} onChange={setPicked} />
      <TextField
        label="Note for this dish"
        placeholder="Allergies, changes"
        value={note}
        error={noteError}
        onChangeText={setNote}
        onSubmitEditing={removing ? undefined : save}
      />
    </Sheet>
  );
}
