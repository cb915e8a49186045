import { fields, type Sitting } from '@roq/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { useEditor } from '@/components/forms/useEditor';
import { PartySizePicker } from '@/components/queue/PartySizePicker';
import { api } from '@/sync/client';

const schema = z.object({ guests: fields.partySize });

export function GuestsSheet(props: { sitting: Sitting; onClose: () => void }): ReactElement {
  const editor = useEditor({
    update: api.sittings.update,
    saves: 'sitting',
    record: props.sitting,
    schema,
    valuesOf: (sitting?: Sitting) => ({ guests: sitting?.guests ?? 2 }),
    describe: () => ({ guests: 'The number of guests' }),
  });
  return (
    <EditorSheet editor={editor} title="Guests" onClose={props.onClose}>
      <PartySizePicker
        label="Guests"
        value={editor.values.guests}
        onChange={(guests) => editor.form.setValue('guests', guests, { shouldDirty: true })}
      />
    </EditorSheet>
  );
}
