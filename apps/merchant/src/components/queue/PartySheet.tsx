import { fields, waitOfNewParty, type QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useStand } from '@/api/room';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { orNothing, typedCount } from '@/components/forms/typedNumbers';
import { useEditor } from '@/components/forms/useEditor';
import { FormField, LeaderRow, Row, Text } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';
import { GUEST_NAME, GUEST_PHONE } from './partyFields';
import { PartySizePicker } from './PartySizePicker';
import { waitWords } from './ticketWords';

const partyForm = z.object({
  partySize: fields.partySize,
  name: orNothing(fields.name),
  phone: orNothing(fields.phone),
  note: fields.note,
  quotedWaitMinutes: orNothing(typedCount(fields.quotedMinutes)),
});

function valuesOf(ticket: QueueTicket | undefined): z.input<typeof partyForm> {
  return {
    partySize: ticket?.partySize ?? 2,
    name: ticket?.name ?? '',
    phone: ticket?.phone ?? '',
    note: ticket?.note ?? '',
    quotedWaitMinutes: String(ticket?.quotedWaitMinutes ?? ''),
  };
}

function announce({ number, quotedWaitMinutes: quote }: QueueTicket): void {
  haptics.success();
  toast.success(`Their number is ${number}`, {
    detail: quote ? `The wait is about ${quote} min.` : undefined,
  });
}

interface PartySheetProps {
  /** Left out, it adds a walk-in. */
  ticket?: QueueTicket;
  onClose: () => void;
}

export function PartySheet({ ticket, onClose }: PartySheetProps): ReactElement {
  const { forecast, parties, now } = useStand();
  const estimateFor = (size: number): number | null =>
    ticket ? null : waitOfNewParty(forecast, parties, size, now);
  const editor = useEditor({
    saves: 'ticket',
    record: ticket,
    schema: partyForm,
    valuesOf,
    describe: () => ({
      partySize: 'The number of guests',
      name: 'The name',
      phone: 'The phone number',
      note: 'The note',
      quotedWaitMinutes: 'The quote',
    }),
    // The party was told what the screen showed.
    prepare: async (party) => ({
      ...party,
      quotedWaitMinutes: party.quotedWaitMinutes ?? estimateFor(party.partySize),
    }),
    create: ticket ? undefined : api.tickets.create,
    update: api.tickets.update,
    onSaved: ticket ? undefined : announce,
  });
  const { control, form, values } = editor;
  const estimate = estimateFor(values.partySize);

  return (
    <EditorSheet
      editor={editor}
      title={ticket ? `Correct No. ${ticket.number}` : 'Add a walk-in'}
      action={ticket ? undefined : { label: `Add a party of ${values.partySize}` }}
      onClose={onClose}
    >
      <PartySizePicker
        label="Guests"
        value={values.partySize}
        onChange={(size) => form.setValue('partySize', size, { shouldDirty: true })}
      />
      {estimate !== null && (
        <LeaderRow
          figure={
            <Text variant="numberLarge" tone="accent" aria-live="polite" testID="estimate">
              {waitWords(estimate)}
            </Text>
          }
        >
          <Text variant="strong">The wait</Text>
        </LeaderRow>
      )}
      <FormField control={control} {...GUEST_NAME} label="Name (optional)" />
      <Row wrap align="flex-start">
        <FormField grow control={control} {...GUEST_PHONE} />
        <FormField
          grow
          mono
          control={control}
          name="quotedWaitMinutes"
          label="Quote, in minutes"
          placeholder={estimate === null ? undefined : String(estimate)}
          inputMode="numeric"
        />
      </Row>
      <FormField control={control} name="note" label="Note (optional)" placeholder="High chair" />
    </EditorSheet>
  );
}
