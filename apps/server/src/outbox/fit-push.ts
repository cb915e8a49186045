import { LIMITS } from '@roq/domain';

// For the ids in `data`, and what Apple's and Google's envelopes add.
const ENVELOPE_BYTES = 512;

const characters = new Intl.Segmenter();

function jsonBytes(text: string): number {
  return Buffer.byteLength(JSON.stringify(text)) - 2;
}

/** The body, shortened between whole characters if the push would be too large to deliver. */
export function fitPush(title: string, body: string): string {
  let room = LIMITS.pushBytes - ENVELOPE_BYTES - jsonBytes(title);
  if (jsonBytes(body) <= room) return body;
  room -= jsonBytes('…');
  for (const { segment, index } of characters.segment(body)) {
    room -= jsonBytes(segment);
    if (room < 0) return `${body.slice(0, index)}…`;
  }
  return body;
}
