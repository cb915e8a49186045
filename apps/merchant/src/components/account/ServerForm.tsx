import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormField } from '@/components/ui';
import { asksForLocalNetwork, pastLocalNetworkPrompt } from '@/device/localNetwork';
import { openPermissionSettings } from '@/device/systemSettings';
import { serverAddress } from '@/lib/serverAddress';
import { chooseServer, useSession } from '@/state/session';
import { checkServer, isServerAt } from '@/sync/reachability';
import { EntryPage } from './EntryPage';

const NO_ANSWER = [
  'No server answered there. Check the address, and that this device is on its network.',
  ...(asksForLocalNetwork ? ['In Settings, Local Network must be on for this app.'] : []),
].join(' ');

const schema = z.object({
  address: serverAddress.refine((url) => pastLocalNetworkPrompt(() => isServerAt(url)), NO_ANSWER),
});

/** On a phone: where the restaurant's own server is. */
export function ServerForm({ onDone }: { onDone: () => void }): ReactElement {
  const current = useSession(({ serverUrl }) => serverUrl);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    reValidateMode: 'onSubmit',
    defaultValues: { address: current },
  });
  const connect = handleSubmit(({ address }) => {
    chooseServer(address);
    void checkServer();
    onDone();
  });

  return (
    <EntryPage
      title="Find your server"
      lead="Your restaurant's server shows its address when it starts."
    >
      <FormField
        control={control}
        name="address"
        label="Server address"
        placeholder="192.168.1.20:4000"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => connect()}
      />
      <Button large label="Connect" loading={formState.isSubmitting} onPress={connect} />
      {asksForLocalNetwork && formState.errors.address?.message === NO_ANSWER && (
        <Button variant="outline" label="Open settings" onPress={openPermissionSettings} />
      )}
      {current !== '' && <Button variant="text" label="Cancel" onPress={onDone} />}
    </EntryPage>
  );
}
