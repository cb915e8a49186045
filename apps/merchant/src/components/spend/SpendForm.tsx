import { centsEach, type QueueTicket } from '@roq/domain';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useMoney } from '@/api/store';
import { useTicketBill, useTicketLabel } from '@/api/tickets';
import { joinFacts, partyWords, visitWords } from '@/components/queue/ticketWords';
import { Column, confirmDiscard, IconButton, Sheet, StateLabel, Text } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';
import { afterKey, entryOf, type AmountEntry } from './amountEntry';
import { AmountReadout } from './AmountReadout';
import { Keypad } from './Keypad';
import { SpendActions } from './SpendActions';
import { useSpendEntry } from './useSpendEntry';

interface SpendFormProps {
  ticket: QueueTicket;
  /** How many parties come after this one. */
  left: number;
  onDone: () => void;
  onClose: () => void;
}

export function SpendForm({ ticket, left, onDone, onClose }: SpendFormProps): ReactElement {
  const { currency, money } = useMoney();
  const bill = useTicketBill(ticket).data;
  const number = useTicketLabel()(ticket);
  const input = useRef<TextInput>(null);
  const spend = useSpendEntry(ticket, (saved) => {
    haptics.success();
    toast.success(
      saved === null
        ? `No. ${number}'s spend cleared`
        : `${money(saved)} recorded for No. ${number}`,
    );
    goOn();
  });
  const { entry, cents, problem } = spend;

  function goOn(): void {
    input.current?.focus();
    onDone();
  }

  function enter(next: AmountEntry | null): void {
    input.current?.focus();
    if (!next) return haptics.warning();
    haptics.tap();
    spend.setEntry(next);
  }

  async function passOver(): Promise<void> {
    if (!spend.dirty || (await confirmDiscard())) goOn();
  }

  function meaning(): string {
    if (cents === 0) return 'They spent nothing';
    if (!cents) return 'Not recorded';
    const each = `${money(centsEach(cents, ticket.partySize) ?? 0)} a guest`;
    const { recorded } = spend;
    return joinFacts(
      each,
      recorded !== null && recorded !== cents && `replaces ${money(recorded)}`,
    );
  }

  return (
    <Sheet
      title={spend.recorded === null ? 'Record spend' : 'Correct spend'}
      dirty={spend.dirty}
      onClose={onClose}
      accessory={
        left > 0 ? (
          <IconButton
            plain
            icon={ChevronsRight}
            tone="quiet"
            label="Next party, without saving"
            disabled={spend.saving}
            onPress={passOver}
          />
        ) : (
          <StateLabel label="Served" tone="good" />
        )
      }
      footer={<SpendActions spend={spend} left={left} onKeepTheirs={goOn} />}
    >
      <Text tone="quiet" numberOfLines={2} aria-live="polite">
        <Text variant="numberStrong">No. {number}</Text>
        {` · ${joinFacts(partyWords(ticket), visitWords(ticket))}`}
      </Text>
      <Column gap="none">
        <AmountReadout
          ref={input}
          entry={entry}
          currency={currency}
          invalid={problem !== undefined}
          onType={(text) => spend.setEntry({ text, offered: false })}
          onSubmit={spend.save}
        />
        <Text
          aria-live="polite"
          align="center"
          variant={problem ? 'caption' : 'numberSmall'}
          tone={problem ? 'late' : 'quiet'}
        >
          {problem ?? meaning()}
        </Text>
      </Column>
      {bill?.orders ? (
        <Text variant="caption" tone="quiet" align="center">
          {`Their bills come to ${money(bill.totalCents)}${spend.recorded === null ? ', which becomes their spend at checkout' : ''}. An amount typed here stands until those bills change.`}
        </Text>
      ) : null}
      <Keypad
        currency={currency}
        onKey={(key) => enter(afterKey(entry, key, currency))}
        onClear={() => enter(entryOf(null, currency))}
      />
    </Sheet>
  );
}
