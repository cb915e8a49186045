/** A time zone in which the present hour is `hour`. */
export function zoneAtHour(hour: number) {
  const behind = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}
