import { orderHeading, type Order } from '@roq/domain';
import { useRef } from 'react';
import { useAction, type Action } from '@/api/useAction';
import { haptics } from '@/device/haptics';
import { randomKey } from '@/lib/randomKey';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { requestOf } from './draft';
import { dropDraft, savedDraft, saveDraft } from './savedDrafts';
import type { Review } from './review';

/** Only these prove that no order was made: a repeat of one that was gets its first answer. */
const VERDICTS = [400, 404, 413, 422];

/** Takes the draft as it is on screen. One with an attempt repeats that attempt instead. */
export function useSendDraft(slot: string): Action<Review, Order> {
  const repeated = useRef(false);
  return useAction({
    send: (review: Review) => {
      const draft = savedDraft(slot);
      if (!draft) return Promise.reject(new Error('This order has already been sent.'));
      repeated.current = draft.attempt !== null;
      const attempt = draft.attempt ?? {
        key: randomKey(),
        body: requestOf(draft, review.totalCents),
      };
      const lines = draft.lines.map((line, index) => ({
        ...line,
        quotedCents: review.lines[index]?.priceCents ?? line.quotedCents,
      }));
      // Saved first, since the app may be closed before the answer comes.
      saveDraft(slot, { ...draft, lines, attempt });
      return api.orders.create({ body: attempt.body, idempotencyKey: attempt.key });
    },
    saves: 'order',
    onSuccess: (order) => {
      dropDraft(slot);
      // A repeat is answered with the order as it first was, and it may have been closed since.
      if (repeated.current) void queryClient.invalidateQueries({ queryKey: keys.list('order') });
      haptics.success();
      toast.success(`Order #${order.number} sent`, { detail: orderHeading(order) });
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
