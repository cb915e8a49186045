import { LIMITS, SOCKET_CLOSE, type Display } from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { newToken } from '../secrets';

export async function addDisplay(
  writer: StoreWriter,
  name: string,
): Promise<Display & { token: string }> {
  await writer.requireRoom('display', LIMITS.displays, 'door displays');
  const display = writer.insert('display', { name, createdAt: writer.at });
  const { token, tokenHash } = newToken('display');
  writer.transaction.insert('display_tokens', {
    tokenHash,
    storeId: display.storeId,
    displayId: display.id,
  });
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
