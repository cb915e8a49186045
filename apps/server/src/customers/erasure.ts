import { isInLine, localDate, matchesSearch, type Erasure, type Guest } from '@roq/domain';
import type { Database } from '../db/database';
import { letOthersIn } from '../db/steps';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { contactsOf, digitsOf, ERASED_NAME, guestKeyOf, type Contact } from './contacts';
import { eraseCopies, type Erased } from './copies';

const MOST_FOUND = 50;
// Bounds the memory of a search that matches everybody.
const MOST_HELD = 20 * MOST_FOUND;

const BLANKS = {
  order: { customerName: null, phone: null, deliveryAddress: null },
  ticket: { name: null, phone: null },
  reservation: { name: ERASED_NAME, phone: null },
};

function latestOf(guests: Map<string, Guest>): Guest[] {
  return [...guests.values()].sort((a, b) => b.lastOn.localeCompare(a.lastOn)).slice(0, MOST_FOUND);
}

export async function findGuests(reader: StoreReader, search: string): Promise<Guest[]> {
  const digits = /\p{L}/u.test(search) ? '' : digitsOf(search);
  const matches = ({ name, phone, address }: Contact): boolean =>
    (digits !== '' && digitsOf(phone).includes(digits)) ||
    matchesSearch(search, name, phone, address);

  let guests = new Map<string, Guest>();
  for await (const contacts of contactsOf(reader)) {
    for (const contact of contacts.filter(matches)) {
      const key = guestKeyOf(contact);
      const known = guests.get(key);
      const on =
        contact.type === 'reservation'
          ? localDate(Date.parse(contact.on), reader.zone)
          : contact.on;
      guests.set(key, {
        key,
        name: known?.name ?? contact.name,
        phone: known?.phone ?? contact.phone,
        address: known?.address ?? contact.address,
        records: (known?.records ?? 0) + 1,
        lastOn: known && known.lastOn > on ? known.lastOn : on,
      });
    }
    if (guests.size > MOST_HELD) guests = new Map(latestOf(guests).map((each) => [each.key, each]));
  }
  return latestOf(guests);
}

/** Answers false for a record that still needs its details, such as a delivery on its way. */
async function eraseFrom(writer: StoreWriter, { type, id }: Contact): Promise<boolean> {
  if (type === 'order') {
    const order = await writer.find(type, id);
    if (!order.archivedAt) return false;
    writer.update(type, order, BLANKS.order);
  } else if (type === 'ticket') {
    const ticket = await writer.find(type, id);
    if (isInLine(ticket)) return false;
    writer.update(type, ticket, BLANKS.ticket);
  } else {
    const booking = await writer.find(type, id);
    if (booking.at > writer.at && ['pending', 'accepted'].includes(booking.state)) return false;
    writer.update(type, booking, BLANKS.reservation);
  }
  return true;
}

export async function eraseGuest(
  database: Database,
  reader: StoreReader,
  key: string,
): Promise<Erasure> {
  const erased: Erased = new Map();
  let stillOpen = 0;
  for await (const contacts of contactsOf(reader)) {
    for (const contact of contacts.filter((each) => guestKeyOf(each) === key)) {
      const isErased = await database.writeStore(reader.store.id, (writer) =>
        eraseFrom(writer, contact),
      );
      if (isErased) erased.set(contact.id, BLANKS[contact.type]);
      else stillOpen++;
      await letOthersIn();
    }
  }
  await eraseCopies(database, reader, erased);
  return { erased: erased.size, stillOpen };
}
