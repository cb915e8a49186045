import { undoableStep, type BilledSitting, type OccupiedChoice, type Order } from '@roq/domain';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';
import { useOrderStep } from './orderActions';
import { useAction, type Action } from './useAction';

type SittingAction<Body> = Action<Body & { id: string }, BilledSitting>;

export function useUndoSitting(): SittingAction<{ stepNo: number }> {
  return useAction({
    send: ({ id, ...body }, once) => api.sittings.undo({ params: { id }, body, ...once }),
    saves: 'sitting',
  });
}

/** A step that is followed by the notice that offers to take it back. */
function useSittingStep<Body>(
  call: (request: { params: { id: string }; body: Body }) => Promise<BilledSitting>,
): SittingAction<Body> {
  const undo = useUndoSitting();
  return useAction({
    send: ({ id, ...body }, once) => call({ params: { id }, body: body as Body, ...once }),
    saves: 'sitting',
    onSuccess: ({ id, steps }) => {
      const step = undoableStep(steps);
      if (!step) return;
      const onPress = (): void => void undo.run({ id, stepNo: step.stepNo });
      toast.success(step.text, { action: { label: 'Undo', onPress } });
    },
  });
}

interface WalkIns {
  tableIds: string[];
  guests: number;
  occupied?: OccupiedChoice;
}

export function useSeatWalkIns(): Action<WalkIns, BilledSitting> {
  return useAction({
    send: (body, once) => api.sittings.create({ body, ...once }),
    saves: 'sitting',
  });
}

export function useMoveParty(): SittingAction<{ tableIds: string[] }> {
  return useSittingStep<{ tableIds: string[] }>(api.sittings.move);
}

export function useJoinParty(): SittingAction<{ intoSittingId: string }> {
  return useSittingStep<{ intoSittingId: string }>(api.sittings.merge);
}

export function useFreeTable(): SittingAction<{ setAside?: boolean }> {
  return useSittingStep<{ setAside?: boolean }>(api.sittings.leave);
}

/** Nobody asked for this write, so nobody is told if it fails. */
export function useNoteBillShown(): Action<string, BilledSitting> {
  return useAction({
    send: (id: string) => api.sittings.update({ params: { id }, body: { billShown: true } }),
    saves: 'sitting',
    onError: () => true,
  });
}

export function useMoveRound(): Action<{ id: string; toTableId: string }, Order> {
  return useOrderStep(({ id, ...body }, once) =>
    api.orders.move({ params: { id }, body, ...once }),
  );
}
