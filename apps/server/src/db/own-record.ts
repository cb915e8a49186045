import { notFound, type Records } from '@roq/domain';
import type { Database } from './database';
import { once, type Attempt } from './idempotency';
import { withFieldsOf } from './records';
import { RECORD_TABLES, type Customer } from './schema';
import type { StoreWriter } from './store-writer';

type Owned = 'order' | 'ticket' | 'reservation';

interface OwnCall {
  caller: Customer;
  params: { id: string };
  attempt?: Attempt;
}

/** Another customer's record is as unknown as one that does not exist. */
export async function ownRecord<Type extends Owned>(
  database: Database,
  type: Type,
  { caller, params }: OwnCall,
): Promise<Records[Type]> {
  const own = database.everyStore
    .selectFrom(RECORD_TABLES[type] as 'orders')
    .where('id', '=', params.id)
    .where('customerId', '=', caller.id);
  return (await withFieldsOf(type, own).executeTakeFirstOrThrow(() =>
    notFound(type),
  )) as Records[Type];
}

/** Hands `work` the record as it stands under its store's lock. */
export async function changeOwnRecord<Type extends Owned, Result>(
  database: Database,
  type: Type,
  call: OwnCall,
  work: (writer: StoreWriter, record: Records[Type]) => Result | Promise<Result>,
): Promise<Result> {
  const { id, storeId } = await ownRecord(database, type, call);
  return database.writeStore(storeId, (writer) =>
    once({ transaction: writer.transaction, storeId, at: writer.at }, call.attempt, async () =>
      work(writer, await writer.find(type, id)),
    ),
  );
}
