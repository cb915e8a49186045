// Android's date and time dialogs. Each replaces only its own part of the moment that it was given.
import { backsOut, phone } from './phone';

function dialog(action: string, choose: (date: Date, chosen: Date) => void) {
  async function open({ value }: { value: number }) {
    const date = new Date(value);
    phone.pickerStarts.push(new Date(value));
    if (backsOut()) return { action: 'dismissedAction' };
    choose(date, phone.picks);
    return { action, timestamp: date.setSeconds(0, 0), utcOffset: -date.getTimezoneOffset() };
  }
  return { open };
}

export const DatePicker = dialog('dateSetAction', (date, chosen) =>
  date.setFullYear(chosen.getFullYear(), chosen.getMonth(), chosen.getDate()),
);
export const TimePicker = dialog('timeSetAction', (date, chosen) =>
  date.setHours(chosen.getHours(), chosen.getMinutes()),
);
