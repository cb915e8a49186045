import { centsEach, formatDate, tableLabel, waitedMinutes, type QueueTicket } from '@roq/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTicket } from '@/api/lists';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { useSetSpend, useTicketBill } from '@/api/tickets';
import { Steps } from '@/components/bill/Steps';
import { minutesFigure } from '@/components/report/figures';
import { SpendSheet } from '@/components/spend/SpendSheet';
import { SpendTrail } from '@/components/spend/SpendTrail';
import { openSitting } from '@/components/tables/links';
import {
  Button,
  Card,
  confirm,
  Figure,
  FittedNumber,
  IconButton,
  LeaderRow,
  Loaded,
  Row,
  Screen,
  StateLabel,
  TearLine,
  Text,
} from '@/components/ui';
import { useOffline } from '@/state/connection';
import { CalledActions } from './CalledActions';
import { PartySheet } from './PartySheet';
import { RestoreButton } from './RestoreButton';
import { SeatSheet } from './SeatSheet';
import { joinFacts, partyWords, stateOf } from './ticketWords';
import { UndoRow } from './UndoRow';
import { WaitingActions } from './WaitingActions';

function Fact({ label, value }: { label: string; value?: string | null }): ReactElement | null {
  if (!value) return null;
  return (
    <LeaderRow figure={<Text variant="number">{value}</Text>}>
      <Text tone="quiet">{label}</Text>
    </LeaderRow>
  );
}

function TicketFacts({ ticket }: { ticket: QueueTicket }): ReactElement {
  const { time } = useStoreTime();
  const { money } = useMoney();
  const bill = useTicketBill(ticket).data;
  const { takenAt, firstCalledAt, closedAt, calls, table, sittingId, spendCents, partySize } =
    ticket;
  const state = stateOf(ticket);
  return (
    <>
      <Card>
        <Row align="flex-start">
          <Text variant="heading" grow>
            {partyWords(ticket)}
          </Text>
          <StateLabel {...state} />
        </Row>
        {ticket.note !== '' && <Text>{ticket.note}</Text>}
        <Fact label="Phone" value={ticket.phone} />
        <Fact label="Date" value={formatDate(ticket.date, 'ddd D MMM YYYY')} />
        <Fact label={ticket.customerId ? 'Taken' : 'Added as a walk-in'} value={time(takenAt)} />
        <Fact
          label={calls > 1 ? `First of ${calls} calls` : 'Called'}
          value={firstCalledAt && time(firstCalledAt)}
        />
        <Fact label={state.label} value={closedAt && time(closedAt)} />
        <Fact label="Seated at" value={table && tableLabel(table)} />
        <Fact label="Ordered at the table" value={bill?.orders ? money(bill.totalCents) : null} />
        {ticket.state === 'served' && (
          <>
            <TearLine />
            <Text variant="eyebrow" tone="quiet">
              Spend
            </Text>
            {spendCents === null ? (
              <Text tone="quiet">Not recorded</Text>
            ) : (
              <Row wrap align="baseline" justify="space-between">
                <FittedNumber variant="figure">{money(spendCents)}</FittedNumber>
                <Text variant="numberSmall" tone="quiet">
                  {joinFacts(
                    `${money(centsEach(spendCents, partySize) ?? 0)} a guest`,
                    ticket.spendSource === 'bill' && 'from the bill',
                  )}
                </Text>
              </Row>
            )}
          </>
        )}
      </Card>
      <Row wrap align="stretch">
        <Figure label="Quoted wait" value={minutesFigure(ticket.quotedWaitMinutes)} />
        <Figure label="Real wait" value={minutesFigure(waitedMinutes(ticket))} />
      </Row>
      {sittingId && (
        <Button variant="outline" label="See the bill" onPress={() => openSitting(sittingId)} />
      )}
      <UndoRow ticket={ticket} />
      <Steps steps={ticket.steps} />
      <SpendTrail changes={ticket.spendHistory} />
    </>
  );
}

function ServedActions({ ticket }: { ticket: QueueTicket }): ReactElement {
  const { money } = useMoney();
  const setSpend = useSetSpend();
  const [entering, setEntering] = useState(false);
  const { id, spendCents } = ticket;

  async function clear(expectedSpendCents: number): Promise<void> {
    const agreed = await confirm({
      title: `Clear ${money(expectedSpendCents)}?`,
      message: 'The party will count as not recorded, which differs from spending nothing.',
      confirmLabel: 'Clear',
      destructive: true,
    });
    if (agreed) await setSpend.run({ id, spendCents: null, expectedSpendCents });
  }

  const button = { large: true, grow: true, disabled: setSpend.disabled };
  return (
    <Row wrap>
      {spendCents !== null && (
        <Button
          {...button}
          variant="danger"
          label="Clear spend"
          onPress={() => clear(spendCents)}
        />
      )}
      <Button
        {...button}
        variant={spendCents === null ? 'primary' : 'outline'}
        label={spendCents === null ? 'Record spend' : 'Correct spend'}
        onPress={() => setEntering(true)}
      />
      {entering && <SpendSheet ticketId={id} onClose={() => setEntering(false)} />}
    </Row>
  );
}

function SeatingActions({ ticket }: { ticket: QueueTicket }): ReactElement {
  const [seating, setSeating] = useState(false);
  return (
    <>
      <CalledActions ticket={ticket} onSeat={() => setSeating(true)} />
      {seating && <SeatSheet ticket={ticket} onClose={() => setSeating(false)} />}
    </>
  );
}

/** A ticket of any day. */
export function TicketScreen({ id }: { id: string }): ReactElement {
  const query = useTicket(id);
  const offline = useOffline();
  const [correcting, setCorrecting] = useState(false);
  const ticket = query.data;
  return (
    <Screen
      title={ticket ? `No. ${ticket.number}` : 'Ticket'}
      back="/queue"
      actions={
        <IconButton
          icon={Pencil}
          label="Correct the party"
          disabled={!ticket || offline}
          onPress={() => setCorrecting(true)}
        />
      }
      footer={
        ticket && (
          <>
            {ticket.state === 'waiting' && <WaitingActions ticket={ticket} />}
            {ticket.state === 'called' && <SeatingActions ticket={ticket} />}
            {ticket.state === 'served' && <ServedActions ticket={ticket} />}
            {ticket.state === 'skipped' && <RestoreButton large ticket={ticket} />}
          </>
        )
      }
    >
      <Loaded query={query}>{(loaded) => <TicketFacts ticket={loaded} />}</Loaded>
      {ticket && correcting && <PartySheet ticket={ticket} onClose={() => setCorrecting(false)} />}
    </Screen>
  );
}
