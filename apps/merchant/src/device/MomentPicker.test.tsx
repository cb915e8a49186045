import { phone } from '@test/native/phone';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MomentPicker } from './MomentPicker';

/** Opens the platform's picker, chooses `date`, and returns what the picker started on. */
async function pick(label, date) {
  if (Platform.OS === 'ios') {
    const picker = screen.getByLabelText(label);
    const shown = new Date(picker.props.date);
    await act(() => picker.props.onChange({ nativeEvent: { timestamp: date.getTime() } }));
    return shown;
  }
  phone.picks = date;
  await fireEvent.press(screen.getByRole('button', { name: label }));
  await act(async () => undefined);
  return phone.pickerStarts.at(-1);
}

test('a date goes in and comes out as a calendar day, even late in the evening', async () => {
  const onChange = jest.fn();
  await render(<MomentPicker mode="date" label="Day" value="2027-03-14" onChange={onChange} />);
  expect(await pick('Day', new Date(2027, 11, 31, 23, 30))).toEqual(new Date(2027, 2, 14, 12));
  expect(onChange).toHaveBeenCalledWith('2027-12-31');
});

test('a time goes in and comes out as HH:mm', async () => {
  const onChange = jest.fn();
  await render(<MomentPicker mode="time" label="Opens" value="02:30" onChange={onChange} />);
  const shown = await pick('Opens', new Date(2024, 0, 15, 9, 5));
  expect([shown.getHours(), shown.getMinutes()]).toEqual([2, 30]);
  expect(onChange).toHaveBeenCalledWith('09:05');
});
