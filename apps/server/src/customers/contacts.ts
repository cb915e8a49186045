// Reads every name, phone and address in a store's records. No index can find a part of a name, so
// it goes through them all, in steps that let orders in between.
import { nameKey, plainText, type UnansweredType } from '@roq/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { letOthersIn, ROWS_PER_STEP } from '../db/steps';
import type { StoreReader } from '../db/store-reader';
import { digest } from '../secrets';

/** A reservation must have a name. */
export const ERASED_NAME = 'Erased';

export interface Contact {
  type: UnansweredType;
  id: string;
  customerId: string | null;
  name: string | null;
  phone: string | null;
  address: string | null;
  on: string;
}

/** `by` follows the store's id in one of the table's indexes. */
const COLUMNS: Record<UnansweredType, Record<'by' | 'name' | 'address', RawBuilder<string>>> = {
  order: { by: sql`date`, name: sql`"customerName"`, address: sql`"deliveryAddress"` },
  ticket: { by: sql`date`, name: sql`name`, address: sql`NULL` },
  reservation: { by: sql`at`, name: sql`nullif(name, ${ERASED_NAME})`, address: sql`NULL` },
};

export function digitsOf(phone: string | null): string {
  return plainText(phone ?? '').replace(/\D/g, '');
}

/** What staff typed has no customer, so there the same phone, or the same words, are one person. */
export function guestKeyOf({ customerId, phone, name, address }: Contact): string {
  return digest(customerId ?? (digitsOf(phone) || nameKey(`${name ?? ''}\n${address ?? ''}`)));
}

async function* contactsOfType(
  reader: StoreReader,
  type: UnansweredType,
): AsyncGenerator<Contact[]> {
  const { by, name, address } = COLUMNS[type];
  let before: string | undefined = 'infinity';
  while (before) {
    const isEarlier: RawBuilder<SqlBool> = sql`${by} < ${before}`;
    const earlier = reader.from(type as 'order').where(isEarlier);
    const last: { from: string } | undefined = await earlier
      .select(by.as('from'))
      .orderBy(by, 'desc')
      .offset(sql.lit(ROWS_PER_STEP))
      .limit(sql.lit(1))
      .executeTakeFirst();
    const rows = await earlier
      .select(['id', 'customerId', 'phone', name.as('name'), address.as('address'), by.as('on')])
      .where(sql<SqlBool>`${by} >= ${last?.from ?? '-infinity'}`)
      .where(sql<SqlBool>`coalesce(${name}, phone, ${address}) IS NOT NULL`)
      .execute();
    yield rows.map((row) => ({ ...row, type }));
    before = last?.from;
    await letOthersIn();
  }
}

export async function* contactsOf(reader: StoreReader): AsyncGenerator<Contact[]> {
  for (const type of ['order', 'ticket', 'reservation'] as const)
    yield* contactsOfType(reader, type);
}
