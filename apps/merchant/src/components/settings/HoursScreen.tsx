import { hoursSchema, type WeekdayHours } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useStore } from '@/api/store';
import { useUpdateStore } from '@/api/storeActions';
import { HoursEditor } from '@/components/store/HoursEditor';
import { Button, Screen, Text, useUnsavedGuard } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { useLeave } from '@/lib/useLeave';

export function HoursScreen(): ReactElement {
  const store = useStore();
  const update = useUpdateStore();
  const leave = useLeave(() => goBack('/settings'));
  const [edited, setEdited] = useState<WeekdayHours[] | null>(null);
  const release = useUnsavedGuard(edited !== null);
  const hours = edited ?? store.hours;
  const error = hoursSchema.safeParse(hours).error?.issues[0]?.message;

  async function save(): Promise<void> {
    if (!(await update.run({ hours }))) return;
    toast.success('Opening hours saved');
    release();
    leave();
  }

  return (
    <Screen
      title="Opening hours"
      back="/settings"
      footer={
        <>
          {error && (
            <Text role="alert" variant="label" tone="late">
              {error}
            </Text>
          )}
          <Button
            large
            label="Save"
            loading={update.pending}
            disabled={update.disabled || error !== undefined}
            onPress={save}
          />
        </>
      }
    >
      <HoursEditor value={hours} onChange={setEdited} />
    </Screen>
  );
}
