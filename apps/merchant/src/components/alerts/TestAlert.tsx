import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState, type ReactElement } from 'react';
import { useSendTestAlert } from '@/api/devices';
import { Button, Text } from '@/components/ui';
import { notifier } from '@/device/notifications';
import type { Notice } from '@/device/notificationTypes';
import { onPush } from '@/sync/events';
import { useWaking } from './useWaking';

const WAYS = { server: 'straight from the server', relay: 'through the push relay' };
type Way = keyof typeof WAYS;

function Arrival({ way, arrived }: { way: Way; arrived: boolean }): ReactElement {
  return (
    <Text role="status" align="center" tone={arrived ? 'good' : 'quiet'}>
      {arrived ? `It came ${WAYS[way]}.` : `It has not come ${WAYS[way]} yet.`}
    </Text>
  );
}

/** Tells the two ways apart, since only the relay's can wake a locked phone. */
export function TestAlert(): ReactElement {
  const send = useSendTestAlert();
  const ways: Way[] = useWaking().expected ? ['server', 'relay'] : ['server'];
  const [arrivals, setArrivals] = useState<Partial<Record<Way, boolean>>>();
  useEffect(() => {
    const note = (way: Way, { data }: Notice): void => {
      if (data.kind === 'test') setArrivals((before) => ({ ...before, [way]: true }));
    };
    const stops = [
      onPush((push) => note('server', push)),
      notifier.onRemote((notice) => note('relay', notice)),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  async function test(): Promise<void> {
    setArrivals({});
    if (!(await send.run())) setArrivals(undefined);
  }

  return (
    <>
      {arrivals && ways.map((way) => <Arrival key={way} way={way} arrived={!!arrivals[way]} />)}
      <Button
        large
        icon={BellRing}
        label="Send a test alert"
        disabled={send.disabled}
        onPress={test}
      />
    </>
  );
}
