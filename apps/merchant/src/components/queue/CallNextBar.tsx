import type { QueueTicket } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useCallNext } from '@/api/tickets';
import { Button, Row, Sheet, Text } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { useLargeText } from '@/theme';
import { PartySizePicker } from './PartySizePicker';
import { partyWords } from './ticketWords';

const USUAL_TABLE = 4;

/** `line` is the waiting tickets, in order. */
export function CallNextBar({ line }: { line: QueueTicket[] }): ReactElement {
  const callNext = useCallNext();
  const largeText = useLargeText();
  const [fitting, setFitting] = useState(false);
  const [seats, setSeats] = useState(USUAL_TABLE);
  const [first] = line;
  const fit = line.find(({ partySize }) => partySize <= seats);

  async function call(shown: QueueTicket | undefined, maxPartySize?: number): Promise<void> {
    if (!shown) return;
    if (!(await callNext.run({ shownId: shown.id, shownCalls: shown.calls, maxPartySize }))) return;
    haptics.success();
    setFitting(false);
  }

  return (
    <>
      <Row wrap>
        <Button
          large
          grow={largeText}
          variant="outline"
          label="Call by size"
          disabled={!first || callNext.disabled}
          onPress={() => setFitting(true)}
        />
        <Button
          large
          grow
          label={first ? `Call next · ${first.number}` : 'Call next'}
          disabled={!first || callNext.disabled}
          onPress={() => call(first)}
        />
      </Row>
      <Sheet
        open={fitting}
        title="Call by table size"
        onClose={() => setFitting(false)}
        footer={
          <Button
            large
            label={fit ? `Call No. ${fit.number}` : 'Nobody fits'}
            disabled={!fit || callNext.disabled}
            onPress={() => call(fit, seats)}
          />
        }
      >
        <PartySizePicker label="Seats" value={seats} onChange={setSeats} />
        <Text tone="quiet" aria-live="polite" numberOfLines={largeText ? 4 : 2}>
          {fit
            ? `First in line that fits: No. ${fit.number} · ${partyWords(fit)}`
            : `Every waiting party is larger than ${seats}.`}
        </Text>
      </Sheet>
    </>
  );
}
