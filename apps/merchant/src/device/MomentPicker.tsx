import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { makeStyles, radius, size, space, typeScale, useColors } from '@/theme';
import { fromPickerDate, toPickerDate, type MomentPickerProps } from './pickerValue';

/** iOS has a compact control that opens its own picker; Android has only the dialog. */
export function MomentPicker({
  mode,
  label,
  value,
  onChange,
  max,
}: MomentPickerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const picker = {
    mode,
    value: toPickerDate(mode, value),
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, date: Date): void => onChange(fromPickerDate(mode, date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accent}
        style={styles.compact}
      />
    );
  }

  const shown = mode === 'date' ? dayjs(value).format('ddd D MMM YYYY') : value;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      style={({ pressed }) => [styles.box, pressed && styles.dimmed]}
    >
      <Text maxFontSizeMultiplier={mode === 'time' ? 1.6 : 2} style={styles.value}>
        {shown}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  compact: { alignSelf: 'flex-start', minHeight: size.target },
  box: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  dimmed: { opacity: 0.6 },
  value: { ...typeScale.number, color: colors.text },
}));
