import { lineOrder } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useTicketsMissingSpend } from '@/api/floor';
import { useTicket } from '@/api/lists';
import { Loaded, Sheet } from '@/components/ui';
import { SpendForm } from './SpendForm';

interface SpendSheetProps {
  ticketId: string;
  /** Goes on to each of the other served parties that has no spend. */
  walk?: boolean;
  onClose: () => void;
}

/** Records, corrects or clears a served ticket's spend. Render it for as long as it is open. */
export function SpendSheet({ ticketId, walk, onClose }: SpendSheetProps): ReactElement {
  const [passed, setPassed] = useState<string[]>([]);
  const [id, setId] = useState(ticketId);
  const query = useTicket(id);
  const missing = useTicketsMissingSpend();
  const ticket = query.data;

  if (!ticket) {
    return (
      <Sheet title="Record spend" onClose={onClose}>
        <Loaded query={query}>{() => null}</Loaded>
      </Sheet>
    );
  }

  const others = walk ? missing.filter((each) => each.id !== id && !passed.includes(each.id)) : [];
  const next = others.find((each) => lineOrder(each, ticket) > 0) ?? others[0];

  function goOn(): void {
    if (!next) return onClose();
    setPassed([...passed, id]);
    setId(next.id);
  }

  return <SpendForm ticket={ticket} left={others.length} onDone={goOn} onClose={onClose} />;
}
