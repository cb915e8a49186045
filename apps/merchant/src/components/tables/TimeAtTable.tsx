import type { ReactElement } from 'react';
import { useFromNow } from '@/api/time';
import { Text } from '@/components/ui';
import { stayLength } from './tableWords';

export function TimeAtTable({ since }: { since: string }): ReactElement {
  return (
    <Text variant="numberSmall" tone="quiet">
      {useFromNow((now) => stayLength(since, now))}
    </Text>
  );
}
