import { amountText, type MenuItem } from '@roq/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useMoney } from '@/api/store';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { typedPrice } from '@/components/forms/typedNumbers';
import { useEditor } from '@/components/forms/useEditor';
import { FormField, moneyInput } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { api } from '@/sync/client';

interface PriceSheetProps {
  dish: MenuItem | undefined;
  onClose: () => void;
}

/** Above the list and not in it, since a row that scrolls away is reused for another dish. */
export function PriceSheet({ dish, onClose }: PriceSheetProps): ReactElement {
  const { currency } = useMoney();
  const editor = useEditor({
    update: api.menuItems.update,
    saves: 'menuItem',
    record: dish,
    schema: z.object({ priceCents: typedPrice(currency) }),
    valuesOf: (saved) => ({ priceCents: amountText(saved?.priceCents ?? 0, currency) }),
    describe: () => ({ priceCents: 'The price' }),
    onSaved: () => haptics.success(),
  });
  const name = editor.known?.name ?? '';
  return (
    <EditorSheet editor={editor} title={name} action={{ label: 'Save price' }} onClose={onClose}>
      <FormField
        {...moneyInput(currency)}
        control={editor.control}
        name="priceCents"
        label="New price"
        aria-label={`New price of ${name}`}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={editor.save}
      />
    </EditorSheet>
  );
}
