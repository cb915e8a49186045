import { portionsOf } from '@roq/domain';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { Button, Row } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { useLargeText } from '@/theme';
import type { Draft } from './draft';
import type { Review } from './review';

interface SendBarProps {
  draft: Draft;
  review: Review;
  sending: boolean;
  onSend: () => void;
  /** A phone shows either the menu or the draft. Left out where both are in view. */
  panes?: { draftShown: boolean; showDraft: (shown: boolean) => void };
}

function whatIsMissing({ fieldErrors }: Review): string {
  if (fieldErrors.tableId) return 'Choose a table';
  return fieldErrors.deliveryAddress ? 'Add the address' : 'Check the order';
}

export function SendBar({ draft, review, sending, onSend, panes }: SendBarProps): ReactElement {
  const { money } = useMoney();
  const offline = useOffline();
  const largeText = useLargeText();
  const portions = portionsOf(draft.lines);

  if (draft.attempt && !sending) {
    return <Button large label="Send again" disabled={offline} onPress={onSend} />;
  }
  // Nothing is sent from the menu while the draft has something to say.
  const unread = !sending && portions > 0 && (!review.sendable || review.repriced);
  if (panes && !panes.draftShown && unread) {
    return (
      <Button
        large
        label={`${whatIsMissing(review)} · ${money(review.totalCents)}`}
        onPress={() => panes.showDraft(true)}
      />
    );
  }
  return (
    <Row wrap>
      {panes && (
        <Button
          large
          grow={largeText}
          variant="outline"
          label={panes.draftShown ? 'Add dishes' : `Review · ${portions}`}
          disabled={sending}
          onPress={() => panes.showDraft(!panes.draftShown)}
        />
      )}
      <Button
        large
        grow
        label={portions > 0 ? `Send · ${money(review.totalCents)}` : 'Send'}
        loading={sending}
        disabled={offline || !review.sendable}
        onPress={onSend}
      />
    </Row>
  );
}
