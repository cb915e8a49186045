import type { Announcement } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import {
  useAddAnnouncement,
  useChangeAnnouncement,
  useDeleteAnnouncement,
} from '@/api/announcements';
import { useToday } from '@/api/time';
import { changesTo } from '@/components/forms/changes';
import { DeletedElsewhere } from '@/components/forms/DeletedElsewhere';
import { SaveOrSettle } from '@/components/forms/SaveOrSettle';
import { useLeaveEditor } from '@/components/forms/useLeaveEditor';
import { useSharedForm } from '@/components/forms/useSharedForm';
import { PhotoField } from '@/components/photos/PhotoField';
import { saveWithPhoto } from '@/components/photos/saveWithPhoto';
import {
  Button,
  confirm,
  DateField,
  FormField,
  Row,
  RowGroup,
  Screen,
  SwitchRow,
} from '@/components/ui';
import {
  announcementFormSchema,
  announcementValues,
  blankAnnouncement,
  describeAnnouncementField,
  publishingEffect,
} from './announcementForm';

interface AnnouncementEditorProps {
  /** Left out for a new one. */
  announcement?: Announcement;
  deleted?: boolean;
}

export function AnnouncementEditor({
  announcement,
  deleted,
}: AnnouncementEditorProps): ReactElement {
  const today = useToday();
  const existing = deleted ? undefined : announcement;
  const [resizing, setResizing] = useState(false);
  const { form, values, dirty, saving, clashes } = useSharedForm(
    announcement ? announcementValues(announcement) : blankAnnouncement(today),
    announcementFormSchema,
  );
  const { control, setValue } = form;
  const { errors } = useFormState({ control });
  const setPhoto = (photo: string | null): void => setValue('photoUrl', photo);
  const earliestEnd = values.startsOn > today ? values.startsOn : today;
  const { left, leave } = useLeaveEditor(dirty, '/announcements');
  const add = useAddAnnouncement();
  const change = useChangeAnnouncement(existing?.id ?? '');
  const remove = useDeleteAnnouncement();

  const save = form.handleSubmit(async (entry) => {
    const saved = await saveWithPhoto({
      photo: entry.photoUrl,
      current: existing?.photoUrl ?? null,
      onUploaded: setPhoto,
      save: (photoUrl) => {
        if (!existing) return add.run({ ...entry, photoUrl });
        const { changes, expected } = changesTo(existing, { ...entry, photoUrl });
        return change.run({ ...changes, expected });
      },
    });
    if (saved) leave();
  });

  async function askToDelete({ id, title }: Announcement): Promise<void> {
    const question = { title: `Delete ${title}?`, confirmLabel: 'Delete', destructive: true };
    if ((await confirm(question)) && (await remove.run(id))) leave();
  }

  function setDate(field: 'startsOn' | 'endsOn', date: string | null): void {
    setValue(field, date);
    void form.trigger(['startsOn', 'endsOn']);
  }

  return (
    <Screen
      title="Announcement"
      back="/announcements"
      toolbar={deleted && !left && !remove.pending && <DeletedElsewhere what="announcement" />}
      footer={
        <SaveOrSettle
          label={values.published && !existing?.published ? 'Save and publish' : 'Save'}
          clashes={clashes}
          describe={describeAnnouncementField}
          busy={saving || resizing || left}
          onSave={save}
        />
      }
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
          detail={publishingEffect(values, today, Boolean(existing?.sentAt))}
          value={values.published}
          onChange={(published) => setValue('published', published)}
        />
      </RowGroup>
      {existing && (
        <Button
          variant="danger"
          label="Delete announcement"
          disabled={remove.disabled || saving}
          onPress={() => askToDelete(existing)}
        />
      )}
    </Screen>
  );
}
