import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';

export function DeletedElsewhere({ what }: { what: string }): ReactElement {
  return (
    <Banner
      icon={Trash}
      tone="late"
      title={`This ${what} was deleted on another device`}
      detail="Saving adds it again."
    />
  );
}
