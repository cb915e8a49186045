import type { Announcement } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useToday } from '@/api/time';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { useEditor } from '@/components/forms/useEditor';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoUpload } from '@/components/photos/usePhotoUpload';
import { DateField, FormField, Row, RowGroup, SwitchRow } from '@/components/ui';
import { api } from '@/sync/client';
import {
  announcementFormSchema,
  announcementValues,
  blankAnnouncement,
  describeAnnouncement,
  publishingEffect,
} from './announcementForm';

interface AnnouncementEditorProps {
  /** Left out for a new one. */
  announcement?: Announcement;
}

export function AnnouncementEditor({ announcement }: AnnouncementEditorProps): ReactElement {
  const today = useToday();
  const [resizing, setResizing] = useState(false);
  const editor = useEditor({
    ...api.announcements,
    ...usePhotoUpload(),
    saves: 'announcement',
    record: announcement,
    schema: announcementFormSchema,
    valuesOf: (saved) => (saved ? announcementValues(saved) : blankAnnouncement(today)),
    describe: describeAnnouncement,
  });
  const { control, values } = editor;
  const { setValue, trigger } = editor.form;
  const { errors } = useFormState({ control });
  const setPhoto = (photo: string | null): void => setValue('photoUrl', photo);
  const earliestEnd = values.startsOn > today ? values.startsOn : today;
  const label = values.published && !announcement?.published ? 'Save and publish' : 'Save';

  function setDate(field: 'startsOn' | 'endsOn', date: string | null): void {
    setValue(field, date);
    void trigger(['startsOn', 'endsOn']);
  }

  return (
    <EditorScreen
      editor={editor}
      title="Announcement"
      back="/announcements"
      action={{ label, loading: resizing }}
    >
      <FormField control={control} name="title" label="Title" autoFocus={!announcement} />
      <FormField control={control} name="body" label="Text" multiline />
      <PhotoField value={values.photoUrl} onChange={setPhoto} onBusy={setResizing} />
      <Row wrap align="flex-start" gap="md">
        <DateField
          grow
          label="Start date"
          value={values.startsOn}
          error={errors.startsOn?.message}
          onChange={(date) => setDate('startsOn', date)}
        />
        {values.endsOn !== null && (
          <DateField
            grow
            label="End date"
            value={values.endsOn}
            error={errors.endsOn?.message}
            onChange={(date) => setDate('endsOn', date)}
          />
        )}
      </Row>
      <RowGroup>
        <SwitchRow
          title="Has an end date"
          value={values.endsOn !== null}
          onChange={(ends) => setDate('endsOn', ends ? earliestEnd : null)}
        />
        <SwitchRow
          title="Publish"
          detail={publishingEffect(values, today, Boolean(announcement?.sentAt))}
          value={values.published}
          onChange={(published) => setValue('published', published)}
        />
      </RowGroup>
      {announcement && (
        <DeleteButton
          label="Delete announcement"
          onPress={() => editor.askToDelete(`Delete ${announcement.title}?`)}
        />
      )}
    </EditorScreen>
  );
}
