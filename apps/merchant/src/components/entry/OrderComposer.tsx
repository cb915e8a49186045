import { portionsByItem, type MenuItem } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { useBackStep } from '@/lib/useBackStep';
import { useLeave } from '@/lib/useLeave';
import { size, space, useWidthClass } from '@/theme';
import { DishPicker } from './DishPicker';
import { addLine, lineOf, removePortion, replaceLine, type Draft, type DraftLine } from './draft';
import { DraftDetails } from './DraftDetails';
import { COUNTER, savedDraft } from './savedDrafts';
import { DraftOrder } from './DraftOrder';
import { EntryNotice } from './EntryNotice';
import { LineSheet } from './LineSheet';
import { reviewDraft } from './review';
import { SendBar } from './SendBar';
import type { OpenDraft } from './useDraft';
import type { LiveMenu } from './useLiveMenu';
import { useSendDraft } from './useSendDraft';

interface OrderComposerProps extends OpenDraft {
  menu: LiveMenu;
  tableIds: string[];
}

/** The menu and the draft: side by side on a tablet, and one at a time on a phone. */
export function OrderComposer({
  slot,
  draft,
  edit,
  menu,
  tableIds,
}: OrderComposerProps): ReactElement {
  const split = useWidthClass() !== 'compact';
  const { run, reset, pending, error: refusal } = useSendDraft(slot);
  const leave = useLeave(() => goBack('/orders'));
  const [reviewing, setReviewing] = useState(false);
  const [opened, setOpened] = useState<{ line: DraftLine; index?: number } | null>(null);

  const review = reviewDraft(draft, menu, tableIds);
  const inDoubt = draft.attempt !== null && !pending;
  const draftShown = reviewing || inDoubt;
  useBackStep(!split && reviewing && !inDoubt, () => setReviewing(false));

  // A refusal is about the draft as it was sent, so the next change dismisses it.
  function amend(change: (draft: Draft) => Draft): void {
    if (refusal && !savedDraft(slot)?.attempt) reset();
    edit(change);
  }

  function add(dish: MenuItem): void {
    const inDraft = portionsByItem(savedDraft(slot)?.lines ?? []).get(dish.id) ?? 0;
    if (inDraft >= (dish.stock ?? Infinity)) {
      haptics.warning();
      return toast.info(`${dish.name}: only ${dish.stock} left.`);
    }
    haptics.tap();
    if (dish.optionGroupIds.length > 0) setOpened({ line: lineOf(dish) });
    else amend((now) => addLine(now, lineOf(dish)));
  }

  function remove(dish: MenuItem): void {
    haptics.tap();
    amend((now) => removePortion(now, dish.id));
  }

  function keepLine(line: DraftLine): void {
    const index = opened?.index;
    amend((now) => (index === undefined ? addLine(now, line) : replaceLine(now, index, line)));
    setOpened(null);
  }

  async function sendOrder(): Promise<void> {
    if (await run(review)) leave();
    else if (savedDraft(slot)) setReviewing(true);
  }

  const notice = <EntryNotice draft={draft} sending={pending} refusal={refusal} />;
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
      draft={draft}
      review={review}
      edit={amend}
      onEditLine={(index) => setOpened({ index, line: draft.lines[index] as DraftLine })}
    >
      <DraftDetails
        draft={draft}
        errors={review.fieldErrors}
        seated={slot !== COUNTER}
        edit={amend}
      />
    </DraftOrder>
  );

  return (
    <Row grow gap="none" align="stretch">
      <View style={[styles.fill, split && styles.menuPane]}>
        {!split && notice}
        {/* Hidden rather than removed, so that it keeps its search and its place. */}
        <View style={!split && draftShown ? styles.hidden : styles.fill}>
          <DishPicker
            sections={menu.sections}
            channel={draft.channel}
            counts={portionsByItem(draft.lines)}
            onAdd={add}
            onRemove={remove}
          />
        </View>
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
          channel={draft.channel}
          menu={menu}
          onDone={keepLine}
          onClose={() => setOpened(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  menuPane: { paddingBottom: space.md },
  draftPane: { width: '46%', maxWidth: size.panel },
  sendBar: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
