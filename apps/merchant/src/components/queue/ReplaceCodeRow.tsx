import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useRotateQueueCode } from '@/api/tickets';
import { confirm, ListRow } from '@/components/ui';
import { toast } from '@/lib/toast';

export function ReplaceCodeRow(): ReactElement {
  const rotate = useRotateQueueCode();

  async function replaceCode(): Promise<void> {
    const agreed = await confirm({
      title: 'Replace the queue code?',
      message: 'Every printed copy stops working. Parties already in line keep their numbers.',
      confirmLabel: 'Replace',
      destructive: true,
    });
    if (agreed && (await rotate.run())) {
      toast.success('Queue code replaced', { detail: 'Print a new poster for the door.' });
    }
  }

  return (
    <ListRow
      icon={RefreshCw}
      title="Replace the code"
      disabled={rotate.disabled}
      onPress={replaceCode}
    />
  );
}
