import { orderHeading, type Order } from '@roq/domain';
import { useRef } from 'react';
import { useUndoOrder } from '@/api/orderActions';
import { useAction, type Action } from '@/api/useAction';
import { openBillOf } from '@/components/tables/links';
import { haptics } from '@/device/haptics';
import { randomKey } from '@/lib/randomKey';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { additionOf, requestOf, type Draft } from './draft';
import { dropDraft, savedDraft, saveDraft } from './savedDrafts';
import type { Review } from './review';

/** Only these prove that no order was made: a repeat of one that was gets its first answer. */
const VERDICTS = [400, 404, 409, 413, 422];

interface Sending {
  review: Review;
  /** The order that gets the lines, in place of a new one. */
  addToId?: string;
}

function post({
  key: idempotencyKey,
  body,
  addToId: id,
}: NonNullable<Draft['attempt']>): Promise<Order> {
  return id
    ? api.orders.addLines({ params: { id }, body: additionOf(body), idempotencyKey })
    : api.orders.create({ body, idempotencyKey });
}

/** Takes the draft as it is on screen. One with an attempt repeats that attempt instead. */
export function useSendDraft(slot: string): Action<Sending, Order> {
  const repeated = useRef(false);
  const undo = useUndoOrder();
  return useAction({
    send: ({ review, addToId }: Sending) => {
      const draft = savedDraft(slot);
      if (!draft) return Promise.reject(new Error('This order has already been sent.'));
      repeated.current = draft.attempt !== null;
      const attempt = draft.attempt ?? {
        key: randomKey(),
        body: requestOf(draft, review.totalCents),
        addToId,
      };
      const lines = draft.lines.map((line, index) => ({
        ...line,
        quotedCents: review.lines[index]?.priceCents ?? line.quotedCents,
      }));
      // Saved first, since the app may be closed before the answer comes.
      saveDraft(slot, { ...draft, lines, attempt });
      return post(attempt);
    },
    saves: 'order',
    onSuccess: (order) => {
      const added = savedDraft(slot)?.attempt?.addToId;
      dropDraft(slot);
      // A repeat is answered with the order as it first was, and it may have been closed since.
      if (repeated.current) void queryClient.invalidateQueries({ queryKey: keys.list('order') });
      haptics.success();
      const detail = orderHeading(order);
      if (added) {
        const action = { label: 'Undo', onPress: () => void undo.run(order) };
        return toast.success(`Added to #${order.number}`, { detail, action });
      }
      const payFirst = { label: 'Take payment', onPress: () => openBillOf(order) };
      const action = order.sittingId === null ? payFirst : undefined;
      toast.success(`Order #${order.number} sent`, { detail, action });
    },
    onError: ({ status }) => {
      haptics.error();
      const draft = savedDraft(slot);
      if (draft && VERDICTS.includes(status)) {
        saveDraft(slot, { ...draft, attempt: null });
        // This device's menu, tables or hours were behind.
        void queryClient.invalidateQueries();
      }
      return true;
    },
  });
}
