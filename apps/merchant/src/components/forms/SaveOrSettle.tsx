import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { ClashNotice, type ClashNoticeProps } from './ClashNotice';

interface SaveOrSettleProps<Values> extends ClashNoticeProps<Values> {
  label?: string;
  busy: boolean;
  disabled?: boolean;
  onSave: () => void;
}

/** An editor's main action. A clash takes its place, so that none is saved over unseen. */
export function SaveOrSettle<Values>({
  label = 'Save',
  busy,
  disabled,
  onSave,
  ...notice
}: SaveOrSettleProps<Values>): ReactElement {
  const offline = useOffline();
  if (!busy && notice.clashes.fields.length > 0) return <ClashNotice {...notice} />;
  return (
    <Button large label={label} loading={busy} disabled={offline || disabled} onPress={onSave} />
  );
}
