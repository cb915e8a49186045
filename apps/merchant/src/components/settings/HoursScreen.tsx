import { hoursSchema } from '@roq/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useStore } from '@/api/store';
import { useUpdateStore } from '@/api/storeActions';
import { SaveOrSettle } from '@/components/forms/SaveOrSettle';
import { useLeaveEditor } from '@/components/forms/useLeaveEditor';
import { useSharedForm } from '@/components/forms/useSharedForm';
import { HoursEditor } from '@/components/store/HoursEditor';
import { weekWords } from '@/components/store/weeklyHours';
import { Screen, Text } from '@/components/ui';
import { toast } from '@/lib/toast';

const schema = z.object({ hours: hoursSchema });

export function HoursScreen(): ReactElement {
  const store = useStore();
  const update = useUpdateStore();
  // The database reorders an entry's keys, which the form would take for a change.
  const saved = store.hours.map(({ weekday, open, close }) => ({ weekday, open, close }));
  const { form, values, dirty, saving, clashes } = useSharedForm({ hours: saved }, schema);
  const { left, leave } = useLeaveEditor(dirty, '/settings');
  const error = schema.safeParse(values).error?.issues[0]?.message;

  const save = form.handleSubmit(async ({ hours }) => {
    if (!(await update.run({ hours, expected: { hours: saved } }))) return;
    toast.success('Opening hours saved');
    leave();
  });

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
          <SaveOrSettle
            clashes={clashes}
            describe={(_, { hours }) => ['The week', weekWords(hours)]}
            busy={saving || left}
            disabled={error !== undefined}
            onSave={save}
          />
        </>
      }
    >
      <HoursEditor value={values.hours} onChange={(hours) => form.setValue('hours', hours)} />
    </Screen>
  );
}
