import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { Banner, Button, Row, Text } from '@/components/ui';
import { useOffline } from '@/state/connection';
import type { SpendEntry } from './useSpendEntry';

interface SpendActionsProps {
  spend: SpendEntry;
  left: number;
  onKeepTheirs: () => void;
}

function saveLabel({ cents, recorded, setback }: SpendEntry, left: number): string {
  if (cents === null && recorded !== null) return 'Clear the spend';
  if (setback) return setback.kind === 'conflict' ? 'Save mine' : 'Try again';
  return left > 0 ? `Save and next · ${left} left` : 'Save';
}

export function SpendActions({ spend, left, onKeepTheirs }: SpendActionsProps): ReactElement {
  const { money } = useMoney();
  const offline = useOffline();
  const { setback, cents, recorded } = spend;
  const theirs = setback?.kind === 'conflict' && setback.theirs;
  const failure = setback?.kind === 'failure' && `Not saved. ${setback.why}`;
  const notice = offline ? 'Offline – changes paused.' : failure;

  return (
    <>
      {theirs && (
        <Banner
          icon={CircleAlert}
          tone="accent"
          title={`Already updated: ${theirs.spendCents === null ? 'cleared' : money(theirs.spendCents)}`}
          detail={`By ${theirs.spendHistory.at(-1)?.byEmail ?? 'another device'}`}
        />
      )}
      {notice && (
        <Text role="alert" variant="label" tone="late" align="center">
          {notice} Your amount is kept here.
        </Text>
      )}
      <Row wrap>
        {theirs && (
          <Button large grow variant="outline" label="Keep theirs" onPress={onKeepTheirs} />
        )}
        <Button
          large
          grow
          variant={cents === null && recorded !== null ? 'danger' : 'primary'}
          label={saveLabel(spend, left)}
          disabled={!spend.canSave}
          loading={spend.saving}
          onPress={spend.save}
        />
      </Row>
    </>
  );
}
