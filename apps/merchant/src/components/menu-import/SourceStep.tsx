import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement, ReactNode } from 'react';
import { Button, Screen, Text, TextField } from '@/components/ui';
import { pastedForm, pickMenuFile, type MenuFile } from '@/device/menuFile';
import { toast } from '@/lib/toast';
import { useOffline } from '@/state/connection';

interface SourceStepProps {
  pasted: string;
  onPaste: (text: string) => void;
  reading: boolean;
  failure: ReactNode;
  onRead: (file: MenuFile) => void;
}

export function SourceStep({
  pasted,
  onPaste,
  reading,
  failure,
  onRead,
}: SourceStepProps): ReactElement {
  const offline = useOffline();
  const hasRows = pasted.trim() !== '';

  async function choose(): Promise<void> {
    const file = await pickMenuFile().catch(() =>
      toast.error('That file could not be opened', { detail: 'Save it to this device first.' }),
    );
    if (file) onRead(file);
  }

  return (
    <Screen
      title="Import a menu"
      back="/menu"
      footer={
        <>
          {failure}
          {hasRows ? (
            <Button
              large
              label="Check the rows"
              loading={reading}
              disabled={offline}
              onPress={() => onRead({ name: 'Pasted rows', form: () => pastedForm(pasted) })}
            />
          ) : (
            <Button
              large
              icon={FileUp}
              label="Choose a file"
              loading={reading}
              disabled={offline}
              onPress={choose}
            />
          )}
        </>
      }
    >
      <Text>
        Choose your own spreadsheet, or an export from Square, Toast or Loyverse, as CSV or .xlsx.
      </Text>
      <Text tone="quiet">
        You check everything before it goes on sale. Dishes that you already have keep their photos
        and options, and none is deleted.
      </Text>
      <TextField
        label="Or paste rows"
        hint="Copy them from a spreadsheet, or put a semicolon between each name and its price."
        placeholder={'Dish; Price\nTomato soup; 6.50'}
        multiline
        numberOfLines={6}
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChangeText={onPaste}
      />
      {hasRows && (
        <Button
          variant="text"
          icon={FileUp}
          label="Choose a file instead"
          disabled={offline || reading}
          onPress={choose}
        />
      )}
    </Screen>
  );
}
