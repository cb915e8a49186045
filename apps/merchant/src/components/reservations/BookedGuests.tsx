import { formatDate } from '@roq/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReservationDay } from '@/api/reservations';
import { useToday } from '@/api/time';
import { Column, Row, StateLabel, Text } from '@/components/ui';
import { fonts, makeStyles, radius } from '@/theme';

export function BookedGuests({ day }: { day: ReservationDay }): ReactElement {
  const styles = useStyles();
  const { date, bookedGuests, capacity } = day;
  const today = useToday();
  const over = bookedGuests > capacity;
  const width = `${Math.min(100, (100 * bookedGuests) / capacity)}%` as const;
  return (
    <Column gap="sm" style={styles.header}>
      <Row wrap justify="space-between">
        <Text role="heading" aria-level={2} variant="heading">
          {'Booked guests: '}
          <Text variant="heading" tone={over ? 'late' : 'text'} style={styles.figure}>
            {`${bookedGuests}\u00a0/\u00a0${capacity}`}
          </Text>
        </Text>
        {over ? (
          <StateLabel label={`${bookedGuests - capacity} over`} tone="late" />
        ) : (
          <Text variant="eyebrow" tone="quiet">
            {date === today ? 'Today' : formatDate(date, 'ddd')}
          </Text>
        )}
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, over && styles.over, { width }]} />
      </View>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { paddingTop: 4 },
  figure: { fontFamily: fonts.monoBold, letterSpacing: -0.5 },
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.hairline },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.good },
  over: { backgroundColor: colors.late },
}));
