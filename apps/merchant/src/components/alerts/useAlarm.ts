// The alarm follows from one fact, that some order is new. So there is no event to miss.
import { MINUTE, type Order } from '@roq/domain';
import { useEffect, useState } from 'react';
import { useOrdersSoFar } from '@/api/lists';
import { isNew } from '@/components/orders/board';
import { haptics } from '@/device/haptics';
import { speaker } from '@/device/sound';
import { ALARM_PERIOD } from '@/device/soundFiles';
import { usePreferences } from '@/state/preferences';

const NONE: Order[] = [];
const newOrdersOf = (orders: Order[]): Order[] => orders.filter(isNew);

interface Alarm {
  /** The new orders, oldest first. */
  waiting: Order[];
  ringing: boolean;
  /** Silences it for a minute, or until another order comes. */
  quiet: () => void;
}

export function useAlarm(): Alarm {
  const waiting = useOrdersSoFar(newOrdersOf);
  const volume = usePreferences(({ alarmVolume }) => alarmVolume);
  const [quietFor, setQuietFor] = useState(NONE);
  const ringing = waiting.some(({ id }) => !quietFor.some((known) => known.id === id));
  if (ringing && quietFor !== NONE) setQuietFor(NONE);

  useEffect(() => {
    if (quietFor === NONE) return;
    const timer = setTimeout(() => setQuietFor(NONE), MINUTE);
    return () => clearTimeout(timer);
  }, [quietFor]);

  useEffect(() => {
    if (!ringing) return;
    function ring(): void {
      speaker.ring(volume);
      haptics.warning();
    }
    ring();
    const timer = setInterval(ring, ALARM_PERIOD);
    return () => {
      clearInterval(timer);
      speaker.stopRinging();
    };
  }, [ringing, volume]);

  return { waiting, ringing, quiet: () => setQuietFor(waiting) };
}
