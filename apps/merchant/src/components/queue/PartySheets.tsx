import { routes, type QueueTicket } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useAddWalkIn, useCorrectParty, type Party } from '@/api/tickets';
import { Button, Sheet, TextField } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';
import { PartySizePicker } from './PartySizePicker';

const partyName = routes.tickets.create.body.shape.name;

interface PartyFormProps {
  title: string;
  initial: Party;
  label: (party: Party) => string;
  action: { disabled: boolean; pending: boolean };
  onSubmit: (party: Party) => void;
  onClose: () => void;
}

function PartyForm({
  title,
  initial,
  label,
  action,
  onSubmit,
  onClose,
}: PartyFormProps): ReactElement {
  const [partySize, setPartySize] = useState(initial.partySize);
  const [typed, setTyped] = useState(initial.name ?? '');
  const name = partyName.safeParse(typed);
  const party = { partySize, name: name.data || null };
  const ready = name.success && !action.disabled;
  return (
    <Sheet
      title={title}
      dirty={typed.trim() !== (initial.name ?? '')}
      onClose={onClose}
      footer={
        <Button
          large
          label={label(party)}
          disabled={!ready}
          loading={action.pending}
          onPress={() => onSubmit(party)}
        />
      }
    >
      <TextField
        label="Name (optional)"
        value={typed}
        error={name.error?.issues[0]?.message}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <PartySizePicker label="Guests" value={partySize} onChange={setPartySize} />
    </Sheet>
  );
}

export function WalkInSheet({ onClose }: { onClose: () => void }): ReactElement {
  const add = useAddWalkIn();

  async function submit(party: Party): Promise<void> {
    const ticket = await add.run(party);
    if (!ticket) return;
    const quote = ticket.quotedWaitMinutes;
    haptics.success();
    toast.success(`Their number is ${ticket.number}`, {
      detail: quote === null ? undefined : `The wait is about ${quote} min.`,
    });
    onClose();
  }

  return (
    <PartyForm
      title="Add a walk-in"
      initial={{ partySize: 2, name: null }}
      label={({ partySize }) => `Add a party of ${partySize}`}
      action={add}
      onSubmit={submit}
      onClose={onClose}
    />
  );
}

interface CorrectPartySheetProps {
  ticket: QueueTicket;
  onClose: () => void;
}

export function CorrectPartySheet({ ticket, onClose }: CorrectPartySheetProps): ReactElement {
  const correct = useCorrectParty(ticket.id);
  const [initial] = useState(ticket);

  // Only what was changed is sent, so that a colleague's correction of the other field stands.
  async function submit({ partySize, name }: Party): Promise<void> {
    const change = {
      ...(partySize !== initial.partySize && { partySize }),
      ...(name !== initial.name && { name }),
    };
    if (Object.keys(change).length === 0 || (await correct.run(change))) onClose();
  }

  return (
    <PartyForm
      title={`Correct No. ${ticket.number}`}
      initial={initial}
      label={() => 'Save'}
      action={correct}
      onSubmit={submit}
      onClose={onClose}
    />
  );
}
