import type { ReactElement } from 'react';
import { useStoreTime } from '@/api/time';
import { Choice, DateField, Field, Row, TimeField } from '@/components/ui';
import { serverNow } from '@/state/clock';
import { clockOf, dueOn, inAboutAnHour, withTime } from './dueTime';

interface DueFieldProps {
  dueAt: string | null;
  error?: string;
  frozen: boolean;
  onChange: (dueAt: string | null) => void;
}

export function DueField({ dueAt, error, frozen, onChange }: DueFieldProps): ReactElement {
  const { zone } = useStoreTime();
  const due = dueAt === null ? null : { dueAt, ...clockOf(dueAt, zone) };
  return (
    <Field label="When" error={error}>
      <Row wrap role="radiogroup" aria-label="When">
        <Choice
          grow
          role="radio"
          label="As soon as possible"
          selected={!due}
          disabled={frozen}
          onPress={() => onChange(null)}
        />
        <Choice
          grow
          role="radio"
          label="Later"
          selected={due !== null}
          disabled={frozen}
          onPress={() => onChange(dueAt ?? inAboutAnHour(serverNow()))}
        />
      </Row>
      {due && (
        <Row wrap align="flex-start">
          <TimeField
            grow
            label="Due at"
            value={due.time}
            onChange={(time) => onChange(withTime(due.dueAt, time, serverNow(), zone))}
          />
          <DateField
            grow
            label="Day"
            value={due.date}
            onChange={(date) => onChange(dueOn(date, due.time, zone))}
          />
        </Row>
      )}
    </Field>
  );
}
