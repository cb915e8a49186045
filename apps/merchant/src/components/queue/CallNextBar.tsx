import { hasSeats, type QueueTicket } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useTables } from '@/api/lists';
import { useTicketLabel } from '@/api/tickets';
import { Button, Row, Sheet, Text } from '@/components/ui';
import { useLargeText } from '@/theme';
import { PartySizePicker } from './PartySizePicker';
import { partyWords } from './ticketWords';
import { useTicketActions } from './useTicketActions';

const USUAL_TABLE = 4;

interface CallNextBarProps {
  /** The waiting tickets, in order. */
  line: QueueTicket[];
  onAdd: () => void;
}

/** Once tables have seats, the room itself calls by size. */
export function CallNextBar({ line, onAdd }: CallNextBarProps): ReactElement {
  const { callNext, disabled } = useTicketActions();
  const labelOf = useTicketLabel();
  const knowsRoom = useTables(hasSeats).data;
  const largeText = useLargeText();
  const [fitting, setFitting] = useState(false);
  const [seats, setSeats] = useState(USUAL_TABLE);
  const [first] = line;
  const fit = line.find(({ partySize }) => partySize <= seats);

  async function call(shown: QueueTicket | undefined, maxPartySize?: number): Promise<void> {
    if (shown && (await callNext(shown, maxPartySize))) setFitting(false);
  }

  return (
    <>
      <Row wrap>
        {/* The header has its + too, and large text needs the room. */}
        {!(knowsRoom && largeText) && (
          <Button
            large
            grow={largeText}
            variant="outline"
            label={knowsRoom ? 'Add a walk-in' : 'Call by size'}
            disabled={disabled || !(first || knowsRoom)}
            onPress={knowsRoom ? onAdd : () => setFitting(true)}
          />
        )}
        <Button
          large
          grow
          label={first ? `Call next · ${labelOf(first)}` : 'Call next'}
          disabled={!first || disabled}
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
            label={fit ? `Call No. ${labelOf(fit)}` : 'Nobody fits'}
            disabled={!fit || disabled}
            onPress={() => call(fit, seats)}
          />
        }
      >
        <PartySizePicker label="Seats" value={seats} onChange={setSeats} />
        <Text tone="quiet" aria-live="polite" numberOfLines={largeText ? 4 : 2}>
          {fit
            ? `First in line that fits: No. ${labelOf(fit)} · ${partyWords(fit)}`
            : `Every waiting party is larger than ${seats}.`}
        </Text>
      </Sheet>
    </>
  );
}
