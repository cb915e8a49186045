// The only place that knows the world's zone rules. They come from a pinned package, because those
// in Node are as old as that Node, and two servers must agree.
import { isoOf, Refusal, type Zone, type ZoneOffset } from '@roq/domain';
import moment, { type MomentZone } from 'moment-timezone';

function rulesOf(timeZone: string): MomentZone {
  const rules = moment.tz.zone(timeZone) ?? moment.tz.zone(ianaNameOf(timeZone));
  if (rules) return rules;
  throw new Refusal('invalid_request', 'timeZone: Use an IANA name, such as Europe/Paris.');
}

/** Node also takes a few nicknames, such as PST, and a store may hold one. */
function ianaNameOf(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return timeZone;
  }
}

export function zoneNamed(name: string): Zone {
  const rules = rulesOf(name);
  // The package counts minutes behind UTC. A plain minus sign would give -0.
  return (instant) => 0 - rules.utcOffset(instant);
}

/** The changes of offset from the start of `from`'s year until `to`, for a device to rebuild. */
export function zoneOffsets(name: string, from: number, to: number): ZoneOffset[] {
  const start = Date.UTC(new Date(from).getUTCFullYear(), 0);
  const changes = rulesOf(name).untils.filter((instant) => start < instant && instant <= to);
  const zone = zoneNamed(name);
  return [start, ...changes].map((instant) => ({ from: isoOf(instant), minutes: zone(instant) }));
}

/** "america/new york" gives "America/New_York". */
export function checkedZoneName(typed: string): string {
  return rulesOf(typed.replaceAll(' ', '_')).name;
}
