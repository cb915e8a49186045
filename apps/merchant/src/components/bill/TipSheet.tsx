import { amountText, parseMoney } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { Button, moneyInput, Sheet, TextField } from '@/components/ui';

interface TipSheetProps {
  given: number;
  onDone: (tipCents: number) => void;
  onClose: () => void;
}

export function TipSheet({ given, onDone, onClose }: TipSheetProps): ReactElement {
  const { currency } = useMoney();
  const first = given > 0 ? amountText(given, currency) : '';
  const [typed, setTyped] = useState(first);
  const parsed = parseMoney(typed, currency);

  function done(): void {
    if (!parsed.ok) return;
    onDone(parsed.cents ?? 0);
    onClose();
  }

  return (
    <Sheet
      title="Tip"
      dirty={typed !== first}
      onClose={onClose}
      footer={<Button large label="Done" disabled={!parsed.ok} onPress={done} />}
    >
      <TextField
        {...moneyInput(currency)}
        autoFocus
        label="The tip alone"
        hint="It is kept beside the bill, and is in no takings."
        error={parsed.ok ? undefined : parsed.message}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={done}
      />
    </Sheet>
  );
}
