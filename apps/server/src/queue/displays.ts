import { LIMITS, SOCKET_CLOSE, type Display } from '@roq/domain';
import { once, type Attempt } from '../db/idempotency';
import type { StoreWriter } from '../db/store-writer';
import { derivedToken } from '../secrets';

/** The token stays out of the answer that is kept for retries, so the database never holds it. */
export async function addDisplay(
  writer: StoreWriter,
  name: string,
  ownerToken: string,
  attempt: Attempt | undefined,
): Promise<Display & { token: string }> {
  const { transaction, db, store, at } = writer;
  const { id } = await once({ transaction, storeId: store.id, at }, attempt, async () => {
    await writer.requireRoom('display', LIMITS.displays, 'door displays');
    return writer.insert('display', { name, createdAt: at });
  });
  const display = await writer.find('display', id);
  const { token, tokenHash } = derivedToken('display', ownerToken, id);
  transaction.write(
    db
      .insertInto('display_tokens')
      .values({ tokenHash, storeId: store.id, displayId: id })
      .onConflict((conflict) => conflict.doNothing()),
  );
  return { ...display, token };
}

export async function revokeDisplay(writer: StoreWriter, id: string): Promise<Display> {
  const display = await writer.find('display', id);
  writer.transaction.notices.push({
    kind: 'close',
    topic: `display:${id}`,
    code: SOCKET_CLOSE.unauthorized,
  });
  return writer.remove('display', display);
}
