import { Refusal } from '@roq/domain';
import { requireWithinCap } from '../accounts/daily-caps';
import type { Transaction } from '../db/transaction';
import type { Services } from '../services';
import { mayCreateStore } from '../staff/me';

/** Refuses a new store that the operator's list, or the day's caps, do not allow. */
export async function admitNewStore(
  services: Services,
  transaction: Transaction,
  { email, ip }: { email: string; ip: string },
): Promise<void> {
  if (!mayCreateStore(services.settings, email)) {
    throw new Refusal(
      'forbidden',
      'This address may not create a store here. Ask an owner to invite you.',
    );
  }
  await requireWithinCap(services, transaction, 'new stores from this account', email);
  await requireWithinCap(services, transaction, 'new stores from this network', ip);
  await requireWithinCap(services, transaction, 'new stores on this server');
}
