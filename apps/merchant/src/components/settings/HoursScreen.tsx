import { hoursSchema, type Store } from '@roq/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useStore } from '@/api/store';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { useEditor } from '@/components/forms/useEditor';
import { HoursEditor } from '@/components/store/HoursEditor';
import { weekWords } from '@/components/store/weeklyHours';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';

const schema = z.object({ hours: hoursSchema });

export function HoursScreen(): ReactElement {
  const store = useStore();
  const editor = useEditor({
    update: api.stores.update,
    saves: 'store',
    record: store,
    schema,
    valuesOf: ({ hours }: Store = store) => ({ hours }),
    describe: ({ hours }) => ({ hours: ['The week', weekWords(hours)] }),
    onSaved: () => toast.success('Opening hours saved'),
  });
  const { form, values } = editor;
  const error = schema.safeParse(values).error?.issues[0]?.message;

  return (
    <EditorScreen
      editor={editor}
      title="Opening hours"
      back="/settings"
      error={error}
      action={{ disabled: error !== undefined }}
    >
      <HoursEditor value={values.hours} onChange={(hours) => form.setValue('hours', hours)} />
    </EditorScreen>
  );
}
