import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { useLeave } from '@/lib/useLeave';
import { BillWorkspace, type BillFrameProps } from './BillWorkspace';

function Frame(props: BillFrameProps): ReactElement {
  return <Screen back="/orders" {...props} />;
}

/** A party's bills, or one bill with those that belong with it. Open or closed. */
export function BillScreen(of: { sittingId?: string; billId?: string }): ReactElement {
  const leave = useLeave(() => goBack('/orders'));
  return (
    <BillWorkspace
      {...of}
      Frame={Frame}
      onShow={(id) => (id ? router.replace(`/sittings/${id}`) : leave())}
    />
  );
}
