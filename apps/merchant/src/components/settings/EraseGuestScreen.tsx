import { countOf, formatDate, guestSearchSchema, type Guest } from '@roq/domain';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { useEraseGuest, useFindGuests } from '@/api/guests';
import {
  Button,
  confirm,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
  TapSubject,
  Text,
  TextField,
} from '@/components/ui';
import { toast } from '@/lib/toast';

function titleOf({ name, phone }: Guest): string {
  return name ?? phone ?? 'No name';
}

function detailOf({ name, phone, address, records, lastOn }: Guest): string {
  const seen = `${countOf(records, 'record')}, the last on ${formatDate(lastOn, 'D MMM YYYY')}`;
  return [name && phone, address, seen].filter(Boolean).join(' · ');
}

export function EraseGuestScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [guests, setGuests] = useState<Guest[]>();
  const [find, erase] = [useFindGuests(), useEraseGuest()];

  async function search(): Promise<void> {
    const { data, error } = guestSearchSchema.safeParse({ search: typed });
    setProblem(error?.issues[0]?.message);
    if (data) setGuests((await find.run(data.search))?.items);
  }

  async function askToErase(guest: Guest): Promise<void> {
    const agreed = await confirm({
      title: `Erase the details of ${titleOf(guest)}?`,
      message: 'Their name, phone and address leave all their past records. This cannot be undone.',
      confirmLabel: 'Erase',
      destructive: true,
    });
    const erasure = agreed ? await erase.run(guest.key) : undefined;
    if (!erasure) return;
    const { erased, stillOpen } = erasure;
    if (stillOpen === 0) setGuests((shown) => shown?.filter(({ key }) => key !== guest.key));
    const left = `${countOf(stillOpen, 'is', 'are')} still open. Erase again afterwards.`;
    toast.success(`Erased from ${countOf(erased, 'record')}`, {
      detail: stillOpen > 0 ? left : undefined,
    });
  }

  return (
    <Screen title="Erase a customer" back="/settings">
      <Text tone="quiet">
        For a customer who asks to be forgotten. Amounts, dishes and notes stay, so no total
        changes.
      </Text>
      <TextField
        label="Name, phone or address"
        value={typed}
        error={problem}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setTyped}
        onSubmitEditing={search}
      />
      <Button label="Search" loading={find.pending} disabled={find.disabled} onPress={search} />
      {guests?.length === 0 && (
        <EmptyState
          icon={UserSearch}
          title="No customer matches"
          message="Try a part of the name or number."
        />
      )}
      {guests?.length ? (
        <RowGroup>
          {guests.map((guest) => (
            <TapSubject key={guest.key} value={guest.key}>
              <ListRow
                title={titleOf(guest)}
                detail={detailOf(guest)}
                trailing={
                  <Button
                    variant="danger"
                    label="Erase"
                    accessibilityLabel={`Erase ${titleOf(guest)}`}
                    loading={erase.sending === guest.key}
                    disabled={erase.disabled}
                    onPress={() => askToErase(guest)}
                  />
                }
              />
            </TapSubject>
          ))}
        </RowGroup>
      ) : null}
    </Screen>
  );
}
