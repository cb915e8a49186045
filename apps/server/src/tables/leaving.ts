// How a party gives up its tables.
import { formatMoney, isoOf, Refusal, SITTING_IDLES_FOR, tableLabel } from '@roq/domain';
import { sql, type SqlBool } from 'kysely';
import { Billing, type SittingBilling } from '../bills/billing';
import type { Db } from '../db/schema';
import { payBill } from '../orders/payment';
import type { Services } from '../services';
import { endSitting, withStep } from '../sittings/place';
import { relocate } from './relocate';

export function stillOwes({ writer, sitting, owedCents }: SittingBilling, advice: string): Refusal {
  const owed = formatMoney(owedCents, writer.store.currency);
  return new Refusal(
    'table_occupied',
    `${tableLabel(sitting.table)} still owes ${owed}. ${advice}`,
    {
      sittingId: sitting.id,
      owedCents,
    },
  );
}

/** A party that owes money is set aside, with no table. Any other has left. */
export async function vacate(billing: SittingBilling): Promise<void> {
  const { writer, sitting, owedCents } = billing;
  if (owedCents > 0) {
    const step = writer.step('set_aside', 'Set aside unpaid', { cents: owedCents });
    await relocate(billing, [], { steps: withStep(sitting, step) });
    return;
  }
  for (const bill of billing.openBills) payBill(billing, bill, {});
  await endSitting(writer, sitting);
  await billing.settle();
}

function idleSittings(db: Db, now: number): Promise<{ id: string; storeId: string }[]> {
  return db
    .selectFrom('sittings')
    .select(['id', 'storeId'])
    .where('endedAt', 'is', null)
    .where('lastActiveAt', '<=', isoOf(now - SITTING_IDLES_FOR))
    .where(
      sql<SqlBool>`NOT EXISTS (
        SELECT FROM bills WHERE "sittingId" = sittings.id AND state = 'open' AND "totalCents" > 0)`,
    )
    .execute();
}

export async function endIdleSittings({ database, clock }: Services): Promise<void> {
  await database.writeEach(await idleSittings(database.everyStore, clock.now()), async (writer) => {
    for (const { id } of await idleSittings(writer.db, writer.now)) {
      await vacate(await Billing.ofSitting(writer, id));
    }
  });
}
