import type { Order } from '@roq/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useScanOrder } from '@/api/orderActions';
import { Banner, Screen } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { createSightings, whyNotPickupCode } from './codes';
import { NumberSearch } from './NumberSearch';
import { PickupSheet } from './PickupSheet';
import { Viewfinder } from './Viewfinder';

const UNKNOWN = "That code is not one of this store's orders.";
const ADVICE = 'Try again, or find the order by its number.';

export function ScanScreen(): ReactElement {
  const [found, setFound] = useState<Order[]>([]);
  const [problem, setProblem] = useState<string | null>(null);
  const [isFresh] = useState(createSightings);
  const scan = useScanOrder(({ status, message }) => {
    refuse(status === 404 || status === 422 ? UNKNOWN : message);
    return true;
  });
  const [first, ...others] = found;

  function refuse(why: string): void {
    haptics.error();
    setProblem(why);
  }

  function show(orders: Order[]): void {
    haptics.success();
    setProblem(null);
    setFound(orders);
  }

  async function onCode(code: string): Promise<void> {
    const busy = first !== undefined || scan.disabled;
    if (!isFresh(code, Date.now(), busy)) return;
    const why = whyNotPickupCode(code);
    if (why) return refuse(why);
    const order = await scan.run(code);
    if (order) show([order]);
  }

  return (
    <Screen title="Scan" back="/orders">
      <NumberSearch onFound={show} />
      <Viewfinder onCode={onCode} />
      {problem ? <Banner tone="late" icon={CircleAlert} title={problem} detail={ADVICE} /> : null}
      {first && <PickupSheet orders={[first, ...others]} onClose={() => setFound([])} />}
    </Screen>
  );
}
