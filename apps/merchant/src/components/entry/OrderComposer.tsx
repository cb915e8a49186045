import { portionsByItem, type MenuItem } from '@roq/domain';
import { useIsFocused } from 'expo-router';
import { Activity, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFromNow } from '@/api/time';
import { Row } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { useBackStep } from '@/lib/useBackStep';
import { useLeave } from '@/lib/useLeave';
import { space, useWidthClass } from '@/theme';
import { lineOf } from './choices';
import { DishPicker } from './DishPicker';
import { addLine, changeLine, removePortion, type Draft, type DraftLine } from './draft';
import { DraftDetails } from './DraftDetails';
import { DraftOrder } from './DraftOrder';
import { EntryNotice } from './EntryNotice';
import { LineSheet } from './LineSheet';
import { OffMenuSheet } from './OffMenuSheet';
import { reviewDraft, reviewLine } from './review';
import { SameAgain } from './SameAgain';
import { savedDraft } from './savedDrafts';
import { SendBar } from './SendBar';
import type { Destination } from './useDestination';
import type { OpenDraft } from './useDraft';
import type { LiveMenu } from './useLiveMenu';
import { useSendDraft } from './useSendDraft';

/** What order entry was opened for. */
export type Purpose = 'counter' | 'table' | 'addition' | 'copy';

interface OrderComposerProps extends OpenDraft {
  menu: LiveMenu;
  destination: Destination;
  purpose: Purpose;
  /** Starts by asking for something that is not on the menu. */
  offMenu: boolean;
}

/** The menu and the draft: side by side on a tablet, and one at a time on a phone. */
export function OrderComposer({
  slot,
  draft,
  edit,
  menu,
  destination,
  purpose,
  offMenu,
}: OrderComposerProps): ReactElement {
  const split = useWidthClass() !== 'compact';
  const { run, reset, pending, error: refusal } = useSendDraft(slot);
  const leave = useLeave(() => goBack('/orders'));
  const [reviewing, setReviewing] = useState(purpose === 'copy' ? true : null);
  const [opened, setOpened] = useState<{ line: DraftLine; index?: number } | null>(null);
  const [namingLine, setNamingLine] = useState(offMenu);

  const { channel, dueAt } = draft;
  const overdue = useFromNow((now) => channel !== 'dine_in' && Date.parse(dueAt ?? '') < now);
  const review = reviewDraft(draft, menu, {
    adding: destination.addTo !== undefined,
    needsTable: destination.needsTable,
    overdue,
  });
  const inDoubt = draft.attempt !== null && !pending;
  // The table comes first, so that choosing it costs one tap. Out of sight, the dishes are built.
  const focused = useIsFocused();
  const draftShown = inDoubt || (reviewing ?? (focused && destination.needsTable));
  useBackStep(!split && reviewing === true && !inDoubt, () => setReviewing(false));

  // A refusal is about the draft as it was sent, so the next change dismisses it.
  function amend(change: (draft: Draft) => Draft): void {
    if (refusal && !savedDraft(slot)?.attempt) reset();
    edit(change);
  }

  function addLines(lines: DraftLine[]): void {
    haptics.tap();
    amend((now) => lines.reduce(addLine, now));
  }

  function add(dish: MenuItem): void {
    const inDraft = portionsByItem(savedDraft(slot)?.lines ?? []).get(dish.id) ?? 0;
    if (inDraft >= (dish.stock ?? Infinity)) {
      haptics.warning();
      return toast.info(`${dish.name}: only ${dish.stock} left.`);
    }
    const line = lineOf(dish, menu);
    // A required choice with no default is the guest's to make.
    if (reviewLine(line, channel, menu).problem) setOpened({ line });
    else addLines([line]);
  }

  function remove(dish: MenuItem): void {
    haptics.tap();
    amend((now) => removePortion(now, dish.id));
  }

  function keepLine(line: DraftLine): void {
    const index = opened?.index;
    amend((now) => (index === undefined ? addLine(now, line) : changeLine(now, index, line)));
    setOpened(null);
    setNamingLine(false);
  }

  async function sendOrder(): Promise<void> {
    // A copy that nobody has touched is not saved yet.
    edit((now) => now);
    if (await run({ review, addToId: destination.addTo?.id })) leave();
    else if (savedDraft(slot)) setReviewing(true);
  }

  const notice = (
    <EntryNotice draft={draft} destination={destination} sending={pending} refusal={refusal} />
  );
  const sendBar = (
    <View style={styles.sendBar}>
      <SendBar
        draft={draft}
        review={review}
        sending={pending}
        onSend={sendOrder}
        panes={split ? undefined : { draftShown, showDraft: setReviewing }}
      />
    </View>
  );
  const draftOrder = (
    <DraftOrder
      key={slot}
      draft={draft}
      review={review}
      edit={amend}
      onEditLine={(index) => setOpened({ index, line: draft.lines[index] as DraftLine })}
    >
      {purpose !== 'addition' && (
        <DraftDetails
          draft={draft}
          destination={destination}
          errors={review.fieldErrors}
          seated={purpose === 'table'}
          edit={amend}
        />
      )}
    </DraftOrder>
  );

  return (
    <Row grow gap="none" align="stretch">
      <View style={[styles.fill, split && styles.menuPane]}>
        {!split && notice}
        {/* Hidden rather than removed, so that it keeps its search and its place. */}
        <Activity mode={!split && draftShown ? 'hidden' : 'visible'}>
          <View style={styles.fill}>
            <SameAgain rounds={destination.rounds} onAdd={addLines} />
            <DishPicker
              menu={menu}
              channel={channel}
              counts={portionsByItem(draft.lines)}
              onAdd={add}
              onRemove={remove}
              onOpen={(dish) => setOpened({ line: lineOf(dish, menu) })}
              onOffMenu={() => setNamingLine(true)}
            />
          </View>
        </Activity>
        {!split && draftShown && draftOrder}
        {!split && sendBar}
      </View>
      {split && (
        <View style={styles.draftPane}>
          {notice}
          {draftOrder}
          {sendBar}
        </View>
      )}
      {opened && (
        <LineSheet
          line={opened.line}
          verb={opened.index === undefined ? 'Add' : 'Save'}
          channel={channel}
          menu={menu}
          onDone={keepLine}
          onClose={() => setOpened(null)}
        />
      )}
      {namingLine && (
        <OffMenuSheet
          menu={menu}
          prepared={!offMenu}
          onDone={keepLine}
          onClose={() => setNamingLine(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  menuPane: { paddingBottom: space.md },
  draftPane: { width: '46%', maxWidth: 420 },
  sendBar: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
