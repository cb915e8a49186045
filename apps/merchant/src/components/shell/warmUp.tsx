// While nobody taps, the screens of a service are made ready one by one, so that they open at once.
import { useIsFocused } from 'expo-router';
import { Activity, startTransition, useEffect, useState, type ReactElement } from 'react';
import { OrderEntryScreen } from '@/components/entry/OrderEntryScreen';
import { PartySheet } from '@/components/queue/PartySheet';
import { TextField } from '@/components/ui';
import { SheetDrawer } from '@/components/ui/SheetDrawer';
import { whenIdle } from '@/device/idle';
import { useTapping } from '@/lib/tapGuard';

/** A tab stays mounted behind the others. The rest are drawn unseen, and dropped. */
const STEPS = ['queue', 'entry', 'sheet', 'form', 'menu', 'orders'] as const;
const BETWEEN_STEPS = 500;

type Step = (typeof STEPS)[number];

/** The steps that have begun, and the one that is under way. They wait while a screen is on top. */
export function useWarmUp(): { begun: readonly string[]; current: Step | undefined } {
  const [count, setCount] = useState(0);
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront || count > STEPS.length) return;
    let cancel: (() => void) | undefined;
    const timer = setInterval(() => {
      cancel?.();
      cancel = whenIdle(() => {
        if (!useTapping.getState()) startTransition(() => setCount(count + 1));
      });
    }, BETWEEN_STEPS);
    return () => {
      clearInterval(timer);
      cancel?.();
    };
  }, [count, inFront]);
  return { begun: STEPS.slice(0, count), current: STEPS[count - 1] };
}

function noop(): void {}

/** Runs a step's code. React draws a hidden activity last, gives way to taps, and runs no effect. */
export function Rehearsal({ step }: { step: Step | undefined }): ReactElement {
  return (
    <Activity mode="hidden">
      {step === 'entry' && (
        <>
          <OrderEntryScreen channel="dine_in" />
          <OrderEntryScreen channel="takeout" />
        </>
      )}
      {step === 'sheet' && (
        <SheetDrawer header={null} footer={null} headroom={0} draggable onDraggedAway={noop}>
          <TextField label="" value="" onChangeText={noop} />
        </SheetDrawer>
      )}
      {step === 'form' && <PartySheet onClose={noop} />}
    </Activity>
  );
}
