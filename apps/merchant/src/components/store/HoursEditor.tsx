import { WEEKDAYS, type WeekdayHours } from '@roq/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Field,
  IconButton,
  Row,
  RowGroup,
  SwitchRow,
  Text,
  TimeField,
} from '@/components/ui';
import { space } from '@/theme';
import {
  isSameEveryDay,
  MONDAY_FIRST,
  spanNote,
  spansOn,
  USUAL_SPAN,
  withSecondSpan,
  withSpans,
  type Span,
} from './weeklyHours';

interface SpanListProps {
  /** "Monday", or "Every day". It goes into each control's name. */
  day: string;
  spans: Span[];
  onChange: (spans: Span[]) => void;
}

function SpanList({ day, spans, onChange }: SpanListProps): ReactElement[] {
  return spans.map((span, index) => {
    const again = index > 0 ? ' again' : '';
    const note = spanNote(span);
    const change = (part: Partial<Span>): void =>
      onChange(spans.map((each) => (each === span ? { ...span, ...part } : each)));
    return (
      <Column key={index} gap="xs" style={styles.span}>
        <Row gap="xs">
          <TimeField
            grow
            hideLabel
            label={`${day} opens${again}`}
            value={span.open}
            onChange={(open) => change({ open })}
          />
          <Text tone="quiet">–</Text>
          <TimeField
            grow
            hideLabel
            label={`${day} closes${again}`}
            value={span.close}
            onChange={(close) => change({ close })}
          />
          {spans.length === 1 ? (
            <IconButton
              plain
              icon={Plus}
              label={`${day}: add a second span`}
              onPress={() => onChange(withSecondSpan(span))}
            />
          ) : (
            <IconButton
              plain
              icon={X}
              label={`${day}: remove the span from ${span.open}`}
              onPress={() => onChange(spans.filter((each) => each !== span))}
            />
          )}
        </Row>
        {note && (
          <Text variant="caption" tone="quiet">
            {note}
          </Text>
        )}
      </Column>
    );
  });
}

interface HoursEditorProps {
  value: WeekdayHours[];
  onChange: (hours: WeekdayHours[]) => void;
  error?: string;
  label?: string;
}

export function HoursEditor({
  value,
  onChange,
  error,
  label = 'Opening hours',
}: HoursEditorProps): ReactElement {
  const [byDay, setByDay] = useState(false);
  // What the days held before they were made the same, which turning the switch off brings back.
  const [ownHours, setOwnHours] = useState<WeekdayHours[]>();
  const same = !byDay && isSameEveryDay(value);
  const firstOpenDay = MONDAY_FIRST.map((day) => spansOn(value, day)).find((spans) => spans[0]);
  const typical = firstOpenDay ?? [USUAL_SPAN];
  const set = (days: number[], spans: Span[]): void => onChange(withSpans(value, days, spans));

  function setDay(weekday: number, spans: Span[]): void {
    setByDay(true);
    set([weekday], spans);
  }

  function setSame(on: boolean): void {
    setByDay(!on);
    setOwnHours(on && !isSameEveryDay(value) ? value : undefined);
    if (on) set(MONDAY_FIRST, typical);
    else if (ownHours) onChange(ownHours);
  }

  return (
    <Field label={label} error={error} hint="Tap + for a second span, such as dinner.">
      <RowGroup>
        <View>
          <SwitchRow title="Same hours every day" value={same} onChange={setSame} />
          {same && (
            <SpanList
              day="Every day"
              spans={typical}
              onChange={(spans) => set(MONDAY_FIRST, spans)}
            />
          )}
        </View>
        {!same &&
          MONDAY_FIRST.map((weekday) => {
            const day = WEEKDAYS[weekday] ?? '';
            const spans = spansOn(value, weekday);
            return (
              <View key={weekday}>
                <SwitchRow
                  title={day}
                  detail={spans.length === 0 ? 'Closed' : undefined}
                  value={spans.length > 0}
                  onChange={(open) => setDay(weekday, open ? typical : [])}
                />
                <SpanList day={day} spans={spans} onChange={(next) => setDay(weekday, next)} />
              </View>
            );
          })}
      </RowGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  span: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.md },
});
