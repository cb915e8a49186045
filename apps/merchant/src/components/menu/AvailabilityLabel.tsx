import { daysBetween, isSoldOut, localTime, type Availability } from '@roq/domain';
import type { ReactElement } from 'react';
import { useStoreTime, useToday } from '@/api/time';
import { StateLabel } from '@/components/ui';

interface AvailabilityLabelProps {
  dish: Availability;
  /** In a service, whatever cannot be had is sold out. Only the Menu tells the reasons apart. */
  inService?: boolean;
}

/** Draws nothing for a dish that is on sale with no count. */
export function AvailabilityLabel({
  dish,
  inService,
}: AvailabilityLabelProps): ReactElement | null {
  if (dish.backOnSaleAt) return <BackLabel at={dish.backOnSaleAt} />;
  if (inService ? !dish.onSale : isSoldOut(dish))
    return <StateLabel label="Sold out" tone="late" />;
  if (!dish.onSale) return <StateLabel label="Off sale" tone="late" />;
  return dish.stock === null ? null : <StateLabel label={`${dish.stock} left`} tone="accent" />;
}

function BackLabel({ at }: { at: string }): ReactElement {
  const back = localTime(at, useStoreTime().zone);
  const days = daysBetween(useToday(), back.format('YYYY-MM-DD'));
  const soon = [back.format('HH:mm'), 'tomorrow'][days];
  return <StateLabel label={`Back ${soon ?? back.format('D MMM')}`} tone="late" />;
}
